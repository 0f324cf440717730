import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/atoms/Text';
import { Notice } from '../../components/molecules/Notice';
import { Sheet } from '../../components/molecules/Sheet';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { UploadActions } from './UploadActions';
import type { UploadEntry } from './uploadEntry';
import { UploadImage } from './UploadImage';
import { useIsUploadQueuePersisted } from './UploadQueueProvider';
import { UploadStatusText } from './UploadStatusText';

export interface UploadsSheetProps {
    visible: boolean;
    entries: UploadEntry[];
    onClose(): void;
}

export function UploadsSheet({ visible, entries, onClose }: UploadsSheetProps) {
    const { t } = useTranslation();
    const isPersisted = useIsUploadQueuePersisted();
    const isEmpty = entries.length === 0;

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
                    <UploadActions entry={entry} />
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
    entry: { gap: spacing.md, padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.insetSurface },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    image: { alignSelf: 'flex-start', width: 60, height: 60, borderRadius: radii.sm },
    texts: { flex: 1, gap: spacing.xs / 2 },
});
