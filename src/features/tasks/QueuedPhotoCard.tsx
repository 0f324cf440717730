import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { UploadActions } from '../uploads/UploadActions';
import { isUploadPending, type UploadEntry } from '../uploads/uploadEntry';
import { UploadImage } from '../uploads/UploadImage';
import { UploadStatusText } from '../uploads/UploadStatusText';
import { PhotoCardAction } from './PhotoCardAction';

export interface QueuedPhotoCardProps {
    entry: UploadEntry;
    /** Whether the server holds an earlier photo of the member for this task. */
    isReplacement: boolean;
    isEditable: boolean;
    onReplace(): void;
}

/** The member's photo while it is still on the phone. */
export function QueuedPhotoCard({ entry, isReplacement, isEditable, onReplace }: QueuedPhotoCardProps) {
    const { t } = useTranslation();
    const hasFailed = entry.status === 'failed' || entry.status === 'refused';

    return (
        <Card accent={hasFailed ? colors.error : colors.warning} style={styles.card}>
            <UploadImage entry={entry} style={styles.image} />
            <View style={styles.details}>
                <UploadStatusText entry={entry} />
                {isReplacement && isUploadPending(entry) && (
                    <Text variant='caption' color={colors.secondaryText}>
                        {t('tasks.replacesOwnPhoto')}
                    </Text>
                )}
                <UploadActions key={entry.id} entry={entry} />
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
    details: { gap: spacing.md, padding: spacing.lg },
    actions: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
});
