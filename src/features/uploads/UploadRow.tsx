import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { radii, spacing } from '../../theme';
import { DiscardUploadButton } from './DiscardUploadButton';
import type { UploadEntry } from './uploadEntry';
import { UploadImage } from './UploadImage';
import { getUploadPhase } from './uploadPresentation';
import { useUploadQueue } from './UploadQueueProvider';
import { UploadStatusText } from './UploadStatusText';
import { useSaveToPhone } from './useSaveToPhone';

export interface UploadRowProps {
    entry: UploadEntry;
    onDiscard(): void;
}

/** A photo that has not arrived, with one step to take: "Retry" after a failure, "Save to phone" after a refusal. */
export function UploadRow({ entry, onDiscard }: UploadRowProps) {
    const { t } = useTranslation();
    const { photoFiles } = useServices();
    const queue = useUploadQueue();
    const phase = getUploadPhase(entry, useIsOnline());
    const { savePhoto, isSaving, isSaved, feedback } = useSaveToPhone(photoFiles.getFileUri(entry.fileName));

    return (
        <View role='group' aria-label={entry.taskTitle} style={styles.entry}>
            <View style={styles.row}>
                <UploadImage entry={entry} style={styles.image} />
                <View style={styles.content}>
                    <View style={styles.texts}>
                        <Text variant='rowTitle' numberOfLines={2}>
                            {entry.taskTitle}
                        </Text>
                        <UploadStatusText entry={entry} />
                    </View>
                    {(phase === 'failed' || phase === 'retrying') && (
                        <Button
                            variant='secondary'
                            size='small'
                            label={t('uploads.shortLabels.retry')}
                            accessibilityLabel={t('common.retry')}
                            onPress={() => queue.retryUpload(entry.id)}
                            style={styles.button}
                        />
                    )}
                    {phase === 'refused' && (
                        <Button
                            variant='secondary'
                            size='small'
                            label={t(isSaved ? 'uploads.shortLabels.saved' : 'uploads.shortLabels.save')}
                            accessibilityLabel={t(isSaved ? 'uploads.saved' : 'uploads.saveToPhone')}
                            loading={isSaving}
                            disabled={isSaved}
                            onPress={savePhoto}
                            style={styles.button}
                        />
                    )}
                </View>
                <View style={styles.discard}>
                    <DiscardUploadButton onPress={onDiscard} />
                </View>
            </View>
            {feedback}
        </View>
    );
}

const styles = StyleSheet.create({
    entry: { gap: spacing.sm, paddingVertical: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'flex-start' },
    image: { width: 56, height: 56, marginRight: spacing.md, borderRadius: radii.sm },
    // The button moves below the texts where both do not fit.
    content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.sm },
    texts: { flexGrow: 1, flexBasis: 140, gap: spacing.xs / 2 },
    button: { minWidth: 88, marginTop: spacing.xs + 2, paddingHorizontal: spacing.md },
    discard: { marginTop: spacing.xs + 2, marginRight: -spacing.md },
});
