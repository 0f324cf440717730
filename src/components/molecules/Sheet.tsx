import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
    KeyboardAvoidingView,
    Modal,
    Platform,
    Pressable,
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useTranslation } from '../../i18n/useTranslation';
import { colors, motion, radii, spacing, withOpacity } from '../../theme';
import { Text } from '../atoms/Text';

export interface SheetProps {
    visible: boolean;
    title: string;
    description?: string;
    /** Called for a tap outside, a drag down, Android's back button, and when another screen opens. */
    onClose(): void;
    /** Called once the sheet is gone. iOS ignores a picker, share sheet or further sheet opened before that. */
    onClosed?(): void;
    children: ReactNode;
}

const TRANSITION_MS = 220;
const CLOSING_DRAG_DISTANCE = 90;

export function Sheet({ visible, title, description, onClose, onClosed, children }: SheetProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    const [isPresented, setIsPresented] = useState(visible);
    const openFraction = useSharedValue(0);
    const dragDistance = useSharedValue(0);

    if (visible && !isPresented) {
        setIsPresented(true);
    }

    const finishClosing = useEffectEvent(() => {
        setIsPresented(false);
        // Android has no `onDismiss`, and no restriction on what opens next.
        if (Platform.OS === 'android') {
            onClosed?.();
        }
    });

    useEffect(() => {
        openFraction.set(withTiming(visible ? 1 : 0, { duration: TRANSITION_MS }));
        if (visible || !isPresented) {
            return undefined;
        }
        const timer = setTimeout(() => finishClosing(), TRANSITION_MS);
        return () => clearTimeout(timer);
    }, [visible, isPresented, openFraction]);

    // On iOS the sheet would stay above a screen that a notification or a link opens.
    const requestClose = useEffectEvent(() => onClose());
    useEffect(
        () => (visible ? navigation.addListener('blur', () => requestClose()) : undefined),
        [visible, navigation],
    );

    const dragGesture = Gesture.Pan()
        .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
        .onEnd((event) => {
            dragDistance.set(withSpring(0, motion.spring));
            if (event.translationY > CLOSING_DRAG_DISTANCE) {
                scheduleOnRN(onClose);
            }
        });
    const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
    const panelStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragDistance.get() }],
    }));

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            visible={isPresented}
            onRequestClose={onClose}
            onDismiss={onClosed}
        >
            {/* A modal is a separate native root on Android, which needs its own gesture root. */}
            <GestureHandlerRootView style={styles.fill}>
                <Animated.View style={[styles.scrim, scrimStyle]}>
                    <Pressable role='button' aria-label={t('common.close')} onPress={onClose} style={styles.fill} />
                </Animated.View>
                <KeyboardAvoidingView
                    behavior='padding'
                    style={[styles.layout, { paddingTop: insets.top + spacing.xxl * 2 }]}
                >
                    <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
                        <GestureDetector gesture={dragGesture}>
                            <View collapsable={false} style={styles.header}>
                                <View style={styles.handle} />
                                <Text role='heading' variant='title' align='center'>
                                    {title}
                                </Text>
                            </View>
                        </GestureDetector>
                        <ScrollView
                            keyboardShouldPersistTaps='handled'
                            alwaysBounceVertical={false}
                            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
                        >
                            {description !== undefined && (
                                <Text color={colors.secondaryText} align='center' style={styles.description}>
                                    {description}
                                </Text>
                            )}
                            {children}
                        </ScrollView>
                    </Animated.View>
                </KeyboardAvoidingView>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scrim: { position: 'absolute', inset: 0, backgroundColor: withOpacity(colors.black, 0.6) },
    layout: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    panel: {
        flexShrink: 1,
        backgroundColor: colors.surface,
        borderTopLeftRadius: radii.lg,
        borderTopRightRadius: radii.lg,
    },
    header: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm + 2 },
    handle: {
        alignSelf: 'center',
        width: 44,
        height: 5,
        borderRadius: radii.pill,
        backgroundColor: withOpacity(colors.white, 0.25),
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
    description: { marginBottom: spacing.sm },
});
