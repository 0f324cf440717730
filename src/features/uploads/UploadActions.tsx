import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import { Button } from '../../components/molecules/Button';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { colors, spacing } from '../../theme';
import type { UploadEntry } from './uploadEntry';
import { getUploadPhase } from './uploadPresentation';
import { useUploadQueue } from './UploadQueueProvider';
import { useSaveToPhone } from './useSaveToPhone';

export interface UploadActionsProps {
    entry: UploadEntry;
}

/** "Retry", "Save to phone" and "Discard". The next step has a labelled button, and the others have icons. */
export function UploadActions({ entry }: UploadActionsProps) {
    const { t } = useTranslation();
    const { photoFiles } = useServices();
    const queue = useUploadQueue();
    const phase = getUploadPhase(entry, useIsOnline());
    const { save, isSaving, isSaved, feedback } = useSaveToPhone(photoFiles.getFileUri(entry.fileName));
    const [isConfirmVisible, setIsConfirmVisible] = useState(false);
    const isDiscardConfirmed = useRef(false);

    const saveProps = {
        icon: isSaved ? Check : Download,
        label: t(isSaved ? 'uploads.saved' : 'uploads.saveToPhone'),
        loading: isSaving,
        disabled: isSaved,
        onPress: save,
    };

    function confirmDiscard() {
        isDiscardConfirmed.current = true;
        setIsConfirmVisible(false);
    }

    // Discarding unmounts this component, so it waits until the sheet has gone.
    function discardIfConfirmed() {
        if (isDiscardConfirmed.current) {
            queue.discard(entry.id);
        }
    }

    return (
        <>
            <View style={styles.actions}>
                {phase === 'failed' || phase === 'retrying' ? (
                    <>
                        <Button
                            variant='secondary'
                            size='small'
                            icon={RotateCw}
                            label={t('common.retry')}
                            onPress={() => queue.retry(entry.id)}
                            style={styles.mainAction}
                        />
                        <IconButton variant='tinted' iconSize={19} color={colors.secondary} {...saveProps} />
                    </>
                ) : (
                    <Button variant='secondary' size='small' style={styles.mainAction} {...saveProps} />
                )}
                <IconButton
                    variant='tinted'
                    icon={Trash2}
                    iconSize={19}
                    color={colors.errorText}
                    label={t('uploads.discard')}
                    onPress={() => setIsConfirmVisible(true)}
                />
            </View>
            {feedback}
            <ConfirmSheet
                visible={isConfirmVisible}
                title={t('uploads.discardTitle')}
                description={t(isSaved ? 'uploads.discardSavedDescription' : 'uploads.discardDescription')}
                confirmLabel={t('uploads.discardConfirm')}
                onConfirm={confirmDiscard}
                onClose={() => setIsConfirmVisible(false)}
                onClosed={discardIfConfirmed}
            />
        </>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    mainAction: { flex: 1, paddingHorizontal: spacing.sm },
});
