import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing, withOpacity } from '../../theme';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { FadeInView } from '../atoms/FadeInView';
import { Text } from '../atoms/Text';

type ToastTone = 'success' | 'error';
type ShowToast = (message: string, tone?: ToastTone) => void;

const DURATIONS_MS: Record<ToastTone, number> = { success: 2500, error: 5000 };

const [ToastContext, useShowToast] = createRequiredContext<ShowToast>('ToastContext');

export { useShowToast };

/** Shows the result of an action. An open sheet covers it, so sheets show their errors inline. */
export function ToastProvider({ children }: { children: ReactNode }) {
    const insets = useSafeAreaInsets();
    const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);

    const showToast = useCallback<ShowToast>((message, tone = 'success') => {
        setToast({ message, tone });
        AccessibilityInfo.announceForAccessibility(message);
    }, []);

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={showToast}>
            {children}
            {toast && (
                <View style={[styles.layer, { top: insets.top + 68 }]}>
                    <FadeInView key={toast.message} style={styles.toast}>
                        {toast.tone === 'success' ? (
                            <CircleCheck size={20} color={colors.success} />
                        ) : (
                            <CircleAlert size={20} color={colors.errorText} />
                        )}
                        <Text variant='label' style={styles.message}>
                            {toast.message}
                        </Text>
                    </FadeInView>
                </View>
            )}
        </ToastContext>
    );
}

const styles = StyleSheet.create({
    layer: {
        position: 'absolute',
        left: spacing.gutter,
        right: spacing.gutter,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        maxWidth: '100%',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radii.md,
        backgroundColor: colors.selectedSurface,
        boxShadow: `0 8px 24px ${withOpacity(colors.black, 0.5)}`,
    },
    message: { flexShrink: 1 },
});
