import { StyleSheet } from 'react-native';

import { Button } from '../../components/molecules/Button';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { radii, spacing } from '../../theme';
import { SaveToPhoneButton } from './SaveToPhoneButton';
import type { UploadEntry } from './uploadEntry';
import { UploadImage } from './UploadImage';
import { useUploadQueue } from './UploadQueueProvider';

export interface DiscardUploadChoicesProps {
    entry: UploadEntry;
    onCancel(): void;
}

/** The content of a sheet that confirms a discard. It offers to save the photo first. */
export function DiscardUploadChoices({ entry, onCancel }: DiscardUploadChoicesProps) {
    const { t } = useTranslation();
    const { photoFiles } = useServices();
    const queue = useUploadQueue();

    return (
        <>
            <UploadImage entry={entry} style={styles.image} />
            <SaveToPhoneButton uri={photoFiles.getFileUri(entry.fileName)} />
            <Button
                variant='danger'
                label={t('uploads.discardConfirm')}
                onPress={() => queue.discardUpload(entry.id)}
            />
            <Button variant='ghost' label={t('common.cancel')} onPress={onCancel} />
        </>
    );
}

const styles = StyleSheet.create({
    image: { alignSelf: 'center', width: 96, height: 96, marginBottom: spacing.xs, borderRadius: radii.md },
});
