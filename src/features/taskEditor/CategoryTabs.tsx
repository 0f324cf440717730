import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, radii, spacing, withOpacity } from '../../theme';
import { getTaskAppearance } from '../tasks/taskAppearance';
import { TEMPLATE_CATEGORIES } from './suggestedMix';
import type { Template } from './taskDraft';

export interface CategoryTabsProps {
    selectedCategory: Template['category'];
    onSelect(category: Template['category']): void;
}

const MIN_WIDTH_FOR_ICONS = 360;

export function CategoryTabs({ selectedCategory, onSelect }: CategoryTabsProps) {
    const { t } = useTranslation();
    const { width } = useWindowDimensions();

    return (
        <View role='tablist' style={styles.tabs}>
            {TEMPLATE_CATEGORIES.map((category) => {
                const { icon: Icon, color } = getTaskAppearance(category);
                const isSelected = category === selectedCategory;
                const textColor = isSelected ? colors.textOnAccent : color;
                const backgroundColor = isSelected ? color : withOpacity(color, 0.1);
                return (
                    <SpringPressable
                        key={category}
                        role='tab'
                        aria-selected={isSelected}
                        onPress={() => onSelect(category)}
                        style={[styles.tab, { backgroundColor, borderColor: withOpacity(color, 0.35) }]}
                    >
                        {width >= MIN_WIDTH_FOR_ICONS && <Icon size={16} color={textColor} />}
                        <Text variant='label' color={textColor}>
                            {t(`create.tasks.categories.${category}`)}
                        </Text>
                    </SpringPressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tab: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm - 2,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: spacing.sm,
        borderRadius: radii.sm,
        borderWidth: 1,
    },
});
