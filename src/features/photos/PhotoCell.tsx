import Crown from 'lucide-react-native/icons/crown';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../api/types';
import { Chip } from '../../components/atoms/Chip';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing, withOpacity } from '../../theme';
import { useCallerStars } from '../ratings/ratingQueries';
import { getPhotoLabel } from './photoDescription';
import { PhotoImage } from './PhotoImage';

export const GRID_COLUMN_COUNT = 3;
/** Surrounds each cell, so neighbours are twice this far apart. */
export const CELL_PADDING = 1;

export interface PhotoCellProps {
    photo: Photo;
    isWinner: boolean;
    onPress(photoId: string): void;
}

export const PhotoCell = memo(function PhotoCell({ photo, isWinner, onPress }: PhotoCellProps) {
    const { t } = useTranslation();
    const stars = useCallerStars(photo);
    const labelParts = [
        getPhotoLabel(photo, t),
        isWinner && t('photos.winner'),
        stars !== null && t('ratings.starCount', { count: stars }),
    ];

    return (
        <SpringPressable
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={() => onPress(photo.id)}
            style={styles.cell}
        >
            <PhotoImage photo={photo} variant='thumbnail' style={styles.image} />
            {isWinner && (
                <View style={styles.crown}>
                    <Crown size={15} color={colors.textOnAccent} strokeWidth={2.4} />
                </View>
            )}
            <View style={styles.badge}>
                {photo.isOwn && <Chip variant='overlay' color={colors.text} label={t('common.you')} />}
                {stars !== null && <Chip variant='overlay' color={colors.gold} icon={Star} label={String(stars)} />}
            </View>
        </SpringPressable>
    );
});

const BADGE_INSET = spacing.sm - CELL_PADDING;

const styles = StyleSheet.create({
    cell: { aspectRatio: 1, padding: CELL_PADDING },
    image: { flex: 1 },
    crown: {
        position: 'absolute',
        top: BADGE_INSET,
        left: BADGE_INSET,
        padding: spacing.sm - 2,
        borderRadius: radii.pill,
        backgroundColor: colors.gold,
        boxShadow: `0 2px 8px ${withOpacity(colors.black, 0.45)}`,
    },
    badge: { position: 'absolute', bottom: BADGE_INSET, left: BADGE_INSET },
});
