import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import { Button } from '../../components/molecules/Button';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';
import type { UploadEntry } from './uploadEntry';
import { getUploadPhase } from './uploadPresentation';
import { useUploadQueue } from './UploadQueueProvider';
import { useSaveToPhone } from './useSaveToPhone';

export interface UploadActionsProps {
    entry: UploadEntry;
    /** Asks for the confirmation. */
    onDiscard(): void;
}

/** "Retry", "Save to phone" and "Discard". Only a step that the guest should take is outlined. */
export function UploadActions({ entry, onDiscard }: UploadActionsProps) {
    const { t } = useTranslation();
    const { photoFiles } = useServices();
    const queue = useUploadQueue();
    const phase = getUploadPhase(entry, useIsOnline());
    const { savePhoto, isSaving, isSaved, feedback } = useSaveToPhone(photoFiles.getFileUri(entry.fileName));

    return (
        <>
            <View style={styles.actions}>
                {(phase === 'failed' || phase === 'retrying') && (
                    <Button
                        variant='secondary'
                        size='small'
                        label={t('common.retry')}
                        onPress={() => queue.retryUpload(entry.id)}
                        style={styles.action}
                    />
                )}
                <Button
                    variant={phase === 'refused' ? 'secondary' : 'ghost'}
                    size='small'
                    icon={isSaved ? Check : undefined}
                    label={t(isSaved ? 'uploads.saved' : 'uploads.saveToPhone')}
                    loading={isSaving}
                    disabled={isSaved}
                    onPress={savePhoto}
                    style={styles.action}
                />
                <Button
                    variant='ghost'
                    size='small'
                    label={t('uploads.discard')}
                    onPress={onDiscard}
                    style={styles.action}
                />
            </View>
            {feedback}
        </>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap' },
    action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
