import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Upload from 'lucide-react-native/icons/upload';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { colors, radii, spacing } from '../../theme';
import { DiscardUploadButton } from '../uploads/DiscardUploadButton';
import { isUploadPending, type UploadEntry } from '../uploads/uploadEntry';
import { UploadImage } from '../uploads/UploadImage';
import { getUploadPhase, isProgressing, PHASE_APPEARANCES } from '../uploads/uploadPresentation';
import { useUploadQueue } from '../uploads/UploadQueueProvider';
import { UploadStatusText } from '../uploads/UploadStatusText';
import { useSaveToPhone } from '../uploads/useSaveToPhone';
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
    const { photoFiles } = useServices();
    const queue = useUploadQueue();
    const phase = getUploadPhase(entry, useIsOnline());
    const accent = PHASE_APPEARANCES[phase].color;
    const { savePhoto, isSaving, isSaved, feedback } = useSaveToPhone(photoFiles.getFileUri(entry.fileName));

    // As tall as `OwnPhotoCard`, so that nothing moves when the photo arrives.
    if (isProgressing(phase)) {
        return (
            <Card accent={accent} style={styles.card}>
                <UploadImage entry={entry} style={[styles.image, { aspectRatio: OWN_PHOTO_ASPECT_RATIO }]} />
                <View style={styles.statusBar}>
                    <View style={styles.status}>
                        <UploadStatusText entry={entry} />
                    </View>
                    <DiscardUploadButton onPress={onDiscard} />
                </View>
            </Card>
        );
    }

    return (
        <>
            <Card accent={accent} style={styles.card}>
                <UploadImage entry={entry} style={styles.image} />
                <View style={[styles.statusBar, styles.explainedStatusBar]}>
                    <View style={styles.status}>
                        <UploadStatusText entry={entry} />
                        {isReplacement && isUploadPending(entry) && (
                            <Text variant='caption' color={colors.secondaryText}>
                                {t('tasks.replacesOwnPhoto')}
                            </Text>
                        )}
                    </View>
                    <DiscardUploadButton onPress={onDiscard} />
                </View>
                <View style={styles.actions}>
                    {phase === 'failed' || phase === 'retrying' ? (
                        <PhotoCardAction
                            icon={Upload}
                            color={colors.secondary}
                            label={t('uploads.shortLabels.retry')}
                            accessibilityLabel={t('common.retry')}
                            onPress={() => queue.retryUpload(entry.id)}
                        />
                    ) : (
                        <PhotoCardAction
                            icon={isSaved ? Check : Download}
                            color={isSaved ? colors.success : colors.secondary}
                            label={t(isSaved ? 'uploads.shortLabels.saved' : 'uploads.shortLabels.save')}
                            accessibilityLabel={t(isSaved ? 'uploads.saved' : 'uploads.saveToPhone')}
                            disabled={isSaving || isSaved}
                            onPress={savePhoto}
                        />
                    )}
                    {isEditable && (
                        <>
                            <View style={styles.divider} />
                            <PhotoCardAction
                                icon={RefreshCw}
                                color={colors.secondary}
                                label={t('tasks.replace')}
                                onPress={onReplace}
                            />
                        </>
                    )}
                </View>
            </Card>
            {feedback}
        </>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    image: { aspectRatio: 1.5, borderTopLeftRadius: radii.lg - 1, borderTopRightRadius: radii.lg - 1 },
    statusBar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: 52,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
    },
    explainedStatusBar: { paddingVertical: spacing.md },
    status: { flex: 1 },
    actions: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
    divider: { width: 1, backgroundColor: colors.border },
});
