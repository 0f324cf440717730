import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { NARROW_COLUMN_MAX_FONT_SCALE, Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import type { EventTab } from '../../navigation/types';
import { colors, MIN_TOUCH_SIZE, radii, spacing, withOpacity } from '../../theme';

export const EVENT_TABS: EventTab[] = ['tasks', 'gallery', 'winners'];

const TAB_ICONS = { tasks: ListChecks, gallery: Images, winners: Trophy };

/** In a narrower tab the longest label needs the icon's space. */
const MIN_TAB_WIDTH_WITH_ICON = 100;

export interface EventTabBarProps {
    selectedIndex: number;
    /** The pager's fractional page index, which the indicator follows. */
    position: SharedValue<number>;
    onSelect(index: number): void;
}

export function EventTabBar({ selectedIndex, position, onSelect }: EventTabBarProps) {
    const { t } = useTranslation();
    const { fontScale } = useWindowDimensions();
    const [tabWidth, setTabWidth] = useState(0);
    const indicatorStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * tabWidth }] }));

    return (
        <View style={styles.bar}>
            <View
                role='tablist'
                style={styles.tabs}
                onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / EVENT_TABS.length)}
            >
                <Animated.View style={[styles.indicator, { width: tabWidth }, indicatorStyle]} />
                {EVENT_TABS.map((tab, index) => {
                    const Icon = TAB_ICONS[tab];
                    const color = index === selectedIndex ? colors.text : colors.secondaryText;
                    return (
                        <SpringPressable
                            key={tab}
                            role='tab'
                            aria-selected={index === selectedIndex}
                            onPress={() => onSelect(index)}
                            style={styles.tab}
                        >
                            {tabWidth >= MIN_TAB_WIDTH_WITH_ICON * fontScale && <Icon size={17} color={color} />}
                            <Text
                                variant='label'
                                color={color}
                                numberOfLines={1}
                                maxFontSizeMultiplier={NARROW_COLUMN_MAX_FONT_SCALE}
                            >
                                {t(`event.tabs.${tab}`)}
                            </Text>
                        </SpringPressable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        marginHorizontal: spacing.gutter,
        marginBottom: spacing.xs,
        padding: 3,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: withOpacity(colors.insetSurface, 0.7),
    },
    tabs: { flexDirection: 'row' },
    indicator: {
        position: 'absolute',
        height: '100%',
        borderRadius: radii.sm,
        backgroundColor: colors.selectedSurface,
    },
    tab: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm - 2,
        minHeight: MIN_TOUCH_SIZE,
    },
});
