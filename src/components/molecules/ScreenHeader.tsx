import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Text } from '../atoms/Text';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
    title?: string;
    titleLineCount?: number;
    /** Text, or a component that renders text and updates by itself. */
    subtitle?: ReactNode;
    leading?: 'back' | 'close';
    /** Defaults to going back. */
    onLeadingPress?(): void;
    /** One icon button. */
    trailing?: ReactNode;
}

export function ScreenHeader({
    title,
    titleLineCount = 1,
    subtitle,
    leading = 'back',
    onLeadingPress,
    trailing,
}: ScreenHeaderProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();

    return (
        <View style={styles.header}>
            <IconButton
                icon={leading === 'back' ? ChevronLeft : X}
                iconSize={24}
                label={t(`common.${leading}`)}
                onPress={onLeadingPress ?? (() => navigation.goBack())}
            />
            <View style={styles.titles}>
                {title !== undefined && (
                    <Text role='heading' variant='heading' align='center' numberOfLines={titleLineCount}>
                        {title}
                    </Text>
                )}
                {subtitle !== undefined && (
                    <Text
                        variant='caption'
                        color={colors.secondaryText}
                        align='center'
                        numberOfLines={2}
                        style={styles.subtitle}
                    >
                        {subtitle}
                    </Text>
                )}
            </View>
            <View style={styles.trailing}>{trailing}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 60,
        paddingHorizontal: spacing.sm,
        gap: spacing.xs,
    },
    titles: { flex: 1 },
    subtitle: { fontVariant: ['tabular-nums'] },
    trailing: { minWidth: MIN_TOUCH_SIZE },
});
