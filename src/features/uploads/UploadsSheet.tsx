import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { Sheet } from '../../components/molecules/Sheet';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { UploadActions } from './UploadActions';
import type { UploadEntry } from './uploadEntry';
import { UploadImage } from './UploadImage';
import { useIsUploadQueuePersisted, useUploadQueue } from './UploadQueueProvider';
import { UploadStatusText } from './UploadStatusText';

export interface UploadsSheetProps {
    visible: boolean;
    entries: UploadEntry[];
    onClose(): void;
}

/** Lists the photos that have not arrived. The confirmation of a discard takes the list's place in the same sheet. */
export function UploadsSheet({ visible, entries, onClose }: UploadsSheetProps) {
    const { t } = useTranslation();
    const queue = useUploadQueue();
    const isPersisted = useIsUploadQueuePersisted();
    const [discardId, setDiscardId] = useState<string | null>(null);
    const entryToDiscard = entries.find(({ id }) => id === discardId);
    const isEmpty = entries.length === 0;

    if (entryToDiscard) {
        return (
            <Sheet
                visible={visible}
                title={t('uploads.discardTitle')}
                description={t('uploads.discardDescription')}
                onClose={() => setDiscardId(null)}
            >
                <UploadImage entry={entryToDiscard} style={styles.discardImage} />
                <Button
                    variant='danger'
                    label={t('uploads.discardConfirm')}
                    onPress={() => queue.discardUpload(entryToDiscard.id)}
                />
                <Button variant='ghost' label={t('common.cancel')} onPress={() => setDiscardId(null)} />
            </Sheet>
        );
    }

    return (
        <Sheet
            visible={visible}
            title={t('uploads.title')}
            description={isEmpty || !isPersisted ? undefined : t('uploads.description')}
            onClose={onClose}
        >
            {!isEmpty && !isPersisted && <Notice tone='error' message={t('uploads.notPersisted')} />}
            {entries.map((entry) => (
                <View key={entry.id} role='group' aria-label={entry.taskTitle} style={styles.entry}>
                    <View style={styles.summary}>
                        <UploadImage entry={entry} style={styles.image} />
                        <View style={styles.texts}>
                            <Text variant='rowTitle' numberOfLines={2}>
                                {entry.taskTitle}
                            </Text>
                            <UploadStatusText entry={entry} />
                        </View>
                    </View>
                    <UploadActions entry={entry} onDiscard={() => setDiscardId(entry.id)} />
                </View>
            ))}
            {isEmpty && (
                <StateMessage
                    icon={CloudCheck}
                    color={colors.success}
                    title={t('uploads.emptyTitle')}
                    description={t('uploads.emptyDescription')}
                />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    entry: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.insetSurface },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    image: { alignSelf: 'flex-start', width: 60, height: 60, borderRadius: radii.sm },
    texts: { flex: 1, gap: spacing.xs / 2 },
    discardImage: { alignSelf: 'center', width: 120, height: 120, marginBottom: spacing.sm, borderRadius: radii.md },
});
