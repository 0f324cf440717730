import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { NARROW_COLUMN_MAX_FONT_SCALE, Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { useEventStatistics } from './settingsQueries';

export interface StatisticTilesProps {
    event: Event;
}

export function StatisticTiles({ event }: StatisticTilesProps) {
    const { t, formatNumber } = useTranslation();
    const { data: statistics } = useEventStatistics(event.id);
    const tiles = [
        { name: 'guests', count: event.memberCount, color: colors.secondary },
        { name: 'photos', count: statistics?.photoCount ?? event.photoCount, color: colors.primary },
        { name: 'ratings', count: statistics?.ratingCount, color: colors.gold },
    ] as const;

    return (
        <View style={styles.tiles}>
            {tiles.map(({ name, count, color }) => (
                <Card key={name} variant='row' style={styles.tile}>
                    <View accessible style={styles.texts}>
                        <Text
                            variant='title'
                            color={color}
                            align='center'
                            numberOfLines={1}
                            maxFontSizeMultiplier={NARROW_COLUMN_MAX_FONT_SCALE}
                        >
                            {count === undefined ? '–' : formatNumber(count)}
                        </Text>
                        <Text
                            variant='caption'
                            color={colors.secondaryText}
                            align='center'
                            numberOfLines={1}
                            maxFontSizeMultiplier={NARROW_COLUMN_MAX_FONT_SCALE}
                        >
                            {t(`settings.statistics.${name}`, { count: count ?? 0 })}
                        </Text>
                    </View>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tile: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
    // Keeps the tiles equally wide, unless a long label needs more room.
    texts: { minWidth: 64 },
});
