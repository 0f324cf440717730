import Crown from 'lucide-react-native/icons/crown';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import type { Event, Photo } from '../../api/types';
import { Chip } from '../../components/atoms/Chip';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { useEventStatus } from '../events/eventStatus';
import { isWinningPhoto } from '../photos/photoDescription';
import { usePhoto } from '../photos/photoQueries';
import { useCallerStars, useRatePhoto } from './ratingQueries';
import { STAR_TARGET_SIZE, StarRating } from './StarRating';

export interface RatingPanelProps {
    event: Event;
    photo: Photo;
    onRate?(): void;
}

/** Has the same height in each of its forms, so that the photo above it stays in place while paging. */
export function RatingPanel({ event, photo, onRate }: RatingPanelProps) {
    const hasEnded = useEventStatus(event) === 'ended';

    if (hasEnded) {
        return <FinalRating key={photo.id} event={event} photo={photo} />;
    }
    return photo.isOwn ? (
        <OwnPhotoRating event={event} photo={photo} />
    ) : (
        <EditableRating key={photo.id} event={event} photo={photo} onRate={onRate} />
    );
}

function EditableRating({ event, photo, onRate }: RatingPanelProps) {
    const { t, formatWeekdayTime } = useTranslation();
    const isOnline = useIsOnline();
    const stars = useCallerStars(photo);
    const ratePhoto = useRatePhoto(photo);
    const hint =
        stars === null ? t('ratings.unratedHint') : t('ratings.ratedHint', { time: formatWeekdayTime(event.endsAt) });

    function handleChange(nextStars: number) {
        if (nextStars !== stars) {
            ratePhoto(nextStars);
        }
        onRate?.();
    }

    return (
        <PanelLayout hint={isOnline ? hint : t('ratings.offlineHint')}>
            <StarRating stars={stars} disabled={!isOnline} onChange={handleChange} />
        </PanelLayout>
    );
}

function OwnPhotoRating({ event, photo }: RatingPanelProps) {
    const { t } = useTranslation();
    // A new rating refreshes the event, but not the photo lists.
    const { ratingCount } = event.tasks.find(({ ownPhoto }) => ownPhoto?.id === photo.id)?.ownPhoto ?? photo;

    return (
        <PanelLayout hint={t('ratings.ownPhotoHint')}>
            <Star size={22} color={colors.gold} />
            <Text variant='heading'>
                {ratingCount === 0 ? t('ratings.noRatings') : t('common.ratingCount', { count: ratingCount })}
            </Text>
        </PanelLayout>
    );
}

function FinalRating({ event, photo }: RatingPanelProps) {
    const { t, formatAverage } = useTranslation();
    // A page that was loaded before the end has no averages.
    const { data: refetchedPhoto } = usePhoto(event.id, photo.id, { enabled: photo.avgRating === null });
    const { avgRating, ratingCount, callerStars } = photo.avgRating === null ? (refetchedPhoto ?? photo) : photo;
    const hint = callerStars === null ? t('ratings.lockedHint') : t('ratings.lockedRatedHint', { count: callerStars });

    return (
        <PanelLayout hint={hint}>
            {avgRating !== null && (
                <View
                    accessible
                    role='img'
                    aria-label={t('ratings.averageLabel', { average: formatAverage(avgRating) })}
                    style={styles.average}
                >
                    <Star size={26} color={colors.gold} fill={colors.gold} />
                    <Text variant='display' color={colors.gold}>
                        {formatAverage(avgRating)}
                    </Text>
                </View>
            )}
            <View style={styles.result}>
                {isWinningPhoto(event.tasks, photo) && (
                    <Chip variant='solid' color={colors.gold} icon={Crown} label={t('photos.winner')} />
                )}
                <Text variant={avgRating === null ? 'heading' : 'body'} color={colors.secondaryText}>
                    {ratingCount === 0 ? t('ratings.notRated') : t('common.ratingCount', { count: ratingCount })}
                </Text>
            </View>
        </PanelLayout>
    );
}

function PanelLayout({ hint, children }: { hint: string; children: ReactNode }) {
    return (
        <View style={styles.panel}>
            <View style={styles.content}>{children}</View>
            <Text variant='caption' color={colors.secondaryText} align='center'>
                {hint}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: spacing.xs },
    content: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'center',
        columnGap: spacing.sm + 2,
        minHeight: STAR_TARGET_SIZE,
    },
    result: { alignItems: 'flex-start', gap: spacing.xs / 2 },
    average: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
