import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { radii, spacing } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { AverageRating } from './AverageRating';
import { Medal } from './Medal';

export interface RunnerUpProps {
    rankedPhoto: Schemas['RankedPhoto'];
    onPress(): void;
}

export function RunnerUp({ rankedPhoto: { rank, photo, avgRating }, onPress }: RunnerUpProps) {
    const { t, formatAverage } = useTranslation();
    const name = photo.isOwn ? t('common.you') : photo.authorName;

    return (
        <SpringPressable
            aria-label={t('winners.runnerUpLabel', { rank, name, average: formatAverage(avgRating) })}
            onPress={onPress}
            style={styles.runnerUp}
        >
            <View>
                <PhotoImage photo={photo} variant='thumbnail' style={styles.thumbnail} />
                <View style={styles.medal}>
                    <Medal rank={rank} size={22} />
                </View>
            </View>
            <View style={styles.texts}>
                <Text variant='label' numberOfLines={1}>
                    {name}
                </Text>
                <AverageRating size='small' average={avgRating} />
            </View>
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    runnerUp: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    thumbnail: { width: 52, height: 52, borderRadius: radii.sm },
    medal: { position: 'absolute', right: -6, bottom: -4 },
    texts: { flex: 1, gap: 2 },
});
