import Star from 'lucide-react-native/icons/star';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import type { Event, Photo } from '../../api/types';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { useRatingQueuePreview } from './ratingQueueQueries';

const PRINT_WIDTH = 40;
const PRINT_OFFSET = 14;
const PRINT_ROTATION_DEGREES = 10;
const MAX_PRINT_COUNT = 3;
/** A narrower screen needs the star's room for the text. */
const MIN_WIDTH_FOR_STAR = 360;

export interface RatePhotosCardProps {
    event: Event;
}

/** Renders nothing while there is nothing to rate. */
export function RatePhotosCard({ event }: RatePhotosCardProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isOnline = useIsOnline();
    const { width } = useWindowDimensions();
    const queue = useRatingQueuePreview(event);

    if (!queue) {
        return null;
    }
    return (
        <Card
            accent={isOnline ? colors.gold : undefined}
            onPress={isOnline ? () => navigation.navigate('RatingQueue', { eventId: event.id }) : undefined}
            style={styles.card}
        >
            <PrintStack photos={queue.items.slice(0, MAX_PRINT_COUNT)} />
            <View style={styles.texts}>
                <Text variant='heading'>{t('ratings.ratePhotos')}</Text>
                <Text variant='caption' color={colors.secondaryText}>
                    {isOnline ? t('ratings.waitingCount', { count: queue.totalCount }) : t('ratings.offlineHint')}
                </Text>
            </View>
            {isOnline && width >= MIN_WIDTH_FOR_STAR && (
                <View style={styles.star}>
                    <Star size={20} color={colors.textOnAccent} fill={colors.textOnAccent} />
                </View>
            )}
        </Card>
    );
}

function PrintStack({ photos }: { photos: Photo[] }) {
    return (
        <View style={styles.stack}>
            {photos.map((photo, index) => {
                const offset = index - (photos.length - 1) / 2;
                const transform = [
                    { translateX: offset * PRINT_OFFSET },
                    { rotate: `${offset * PRINT_ROTATION_DEGREES}deg` },
                ];
                return (
                    <View key={photo.id} style={[styles.print, { transform }]}>
                        <PhotoImage photo={photo} variant='thumbnail' style={styles.picture} />
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md + 2 },
    texts: { flex: 1 },
    stack: { width: PRINT_WIDTH + PRINT_OFFSET * 2 + 4, height: 52, alignItems: 'center', justifyContent: 'center' },
    print: { position: 'absolute', padding: 2, borderRadius: 10, backgroundColor: colors.white },
    picture: { width: PRINT_WIDTH - 4, height: 46, borderRadius: 8 },
    star: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.gold,
    },
});
