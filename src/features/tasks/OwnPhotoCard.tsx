import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../api/types';
import { Chip } from '../../components/atoms/Chip';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, radii, spacing } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { PhotoCardAction } from './PhotoCardAction';

export const OWN_PHOTO_ASPECT_RATIO = 1.15;

export interface OwnPhotoCardProps {
    photo: Photo;
    /** Makes the card glow. A winning photo always glows gold. */
    accent: string | undefined;
    isEditable: boolean;
    onReplace(): void;
    onDelete(): void;
}

export function OwnPhotoCard({ photo, accent, isEditable, onReplace, onDelete }: OwnPhotoCardProps) {
    const { t, formatAverage } = useTranslation();
    const navigation = useAppNavigation();
    const ratingCount = t('common.ratingCount', { count: photo.ratingCount });

    function openPhoto() {
        navigation.navigate('Viewer', { eventId: photo.eventId, photoId: photo.id, source: { type: 'single' } });
    }

    return (
        <Card accent={photo.isWinner ? colors.gold : accent} style={styles.card}>
            <View style={styles.content}>
                <SpringPressable aria-label={t('tasks.openOwnPhoto')} onPress={openPhoto}>
                    <PhotoImage photo={photo} variant='medium' style={styles.image} />
                </SpringPressable>
                <View style={styles.chips}>
                    {photo.isWinner ? (
                        <Chip variant='solid' icon={Crown} color={colors.gold} label={t('tasks.winner')} />
                    ) : (
                        <Chip variant='solid' icon={Check} color={colors.success} label={t('tasks.ownPhoto')} />
                    )}
                    <Chip
                        variant='overlay'
                        icon={Star}
                        color={colors.text}
                        label={photo.avgRating ? `${formatAverage(photo.avgRating)} · ${ratingCount}` : ratingCount}
                    />
                </View>
                {isEditable && (
                    <View style={styles.actions}>
                        <PhotoCardAction
                            icon={RefreshCw}
                            color={colors.secondary}
                            label={t('tasks.replace')}
                            onPress={onReplace}
                        />
                        <View style={styles.divider} />
                        <PhotoCardAction
                            icon={Trash2}
                            color={colors.errorText}
                            label={t('common.delete')}
                            onPress={onDelete}
                        />
                    </View>
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    // Clipped here, because clipping the card would also cut off its glow.
    content: { borderRadius: radii.lg - 1, overflow: 'hidden' },
    image: { aspectRatio: OWN_PHOTO_ASPECT_RATIO },
    chips: {
        position: 'absolute',
        top: spacing.md,
        left: spacing.md,
        right: spacing.md,
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.sm,
        pointerEvents: 'none',
    },
    actions: { flexDirection: 'row' },
    divider: { width: 1, backgroundColor: colors.border },
});
