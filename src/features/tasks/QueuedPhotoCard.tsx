import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { UploadActions } from '../uploads/UploadActions';
import { isUploadPending, type UploadEntry } from '../uploads/uploadEntry';
import { UploadImage } from '../uploads/UploadImage';
import { getUploadPhase, isProgressing, PHASE_APPEARANCES } from '../uploads/uploadPresentation';
import { UploadStatusText } from '../uploads/UploadStatusText';
import { OWN_PHOTO_ASPECT_RATIO } from './OwnPhotoCard';
import { PhotoCardAction } from './PhotoCardAction';

export interface QueuedPhotoCardProps {
    entry: UploadEntry;
    /** Whether the server holds an earlier photo of the member for this task. */
    isReplacement: boolean;
    isEditable: boolean;
    onReplace(): void;
    onDiscard(): void;
}

/** The member's photo while it is still on the phone. */
export function QueuedPhotoCard({ entry, isReplacement, isEditable, onReplace, onDiscard }: QueuedPhotoCardProps) {
    const { t } = useTranslation();
    const phase = getUploadPhase(entry, useIsOnline());
    const accent = PHASE_APPEARANCES[phase].color;

    // As tall as `OwnPhotoCard`, so that nothing moves when the photo arrives.
    if (isProgressing(phase)) {
        return (
            <Card accent={accent} style={styles.card}>
                <UploadImage entry={entry} style={[styles.image, { aspectRatio: OWN_PHOTO_ASPECT_RATIO }]} />
                <View style={styles.progressBar}>
                    <View style={styles.progress}>
                        <UploadStatusText entry={entry} />
                    </View>
                    <IconButton
                        icon={Trash2}
                        iconSize={19}
                        color={colors.secondaryText}
                        label={t('uploads.discard')}
                        onPress={onDiscard}
                    />
                </View>
            </Card>
        );
    }

    return (
        <Card accent={accent} style={styles.card}>
            <UploadImage entry={entry} style={styles.image} />
            <View style={styles.details}>
                <UploadStatusText entry={entry} />
                {isReplacement && isUploadPending(entry) && (
                    <Text variant='caption' color={colors.secondaryText}>
                        {t('tasks.replacesOwnPhoto')}
                    </Text>
                )}
                <UploadActions key={entry.id} entry={entry} onDiscard={onDiscard} />
            </View>
            {isEditable && (
                <View style={styles.actions}>
                    <PhotoCardAction
                        icon={RefreshCw}
                        color={colors.secondary}
                        label={t('tasks.replace')}
                        onPress={onReplace}
                    />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    image: { aspectRatio: 1.5, borderTopLeftRadius: radii.lg - 1, borderTopRightRadius: radii.lg - 1 },
    progressBar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: 52,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
    },
    progress: { flex: 1 },
    details: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
    actions: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
});
