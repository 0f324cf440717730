import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';

export interface AverageRatingProps {
    average: number;
    ratingCount?: number;
    size?: 'regular' | 'small';
}

export function AverageRating({ average, ratingCount, size = 'regular' }: AverageRatingProps) {
    const { t, formatAverage } = useTranslation();
    const isSmall = size === 'small';

    return (
        <View style={styles.row}>
            <Star size={isSmall ? 13 : 19} color={colors.gold} fill={colors.gold} />
            <Text variant={isSmall ? 'chip' : 'heading'} color={colors.gold}>
                {formatAverage(average)}
            </Text>
            {ratingCount !== undefined && (
                <Text variant='caption' style={styles.count}>
                    {t('common.ratingCount', { count: ratingCount })}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    count: { marginLeft: spacing.xs },
});
