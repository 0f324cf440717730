import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessage';
import { Avatar } from '../../components/atoms/Avatar';
import { Chip } from '../../components/atoms/Chip';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { Card } from '../../components/molecules/Card';
import { ListRow } from '../../components/molecules/ListRow';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { useKeepPhoto, type ReportedPhoto } from './moderationQueries';

/** A taller photo is narrowed, never cropped: the reason for the report may be at its edge. */
const MIN_FRAME_ASPECT_RATIO = 1;

export interface ReportedPhotoCardProps {
    report: ReportedPhoto;
    taskTitle?: string;
    onRemove(): void;
}

export function ReportedPhotoCard({ report, taskTitle, onRemove }: ReportedPhotoCardProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const { photo, reasons, reportCount } = report;
    const keep = useKeepPhoto(photo);
    const name = photo.authorName;
    const aspectRatio = photo.width / photo.height;

    function keepPhoto() {
        keep.mutate(undefined, {
            onSuccess: () => showToast(t('moderation.reportedPhotos.kept')),
            onError: (error) => showToast(getErrorMessage(error, t), 'error'),
        });
    }

    return (
        <Card style={styles.card}>
            <View
                accessible
                role='img'
                aria-label={t('moderation.reportedPhotos.photoLabel', { name })}
                style={[styles.frame, { aspectRatio: Math.max(aspectRatio, MIN_FRAME_ASPECT_RATIO) }]}
            >
                <PhotoImage photo={photo} variant='medium' style={[styles.photo, { aspectRatio }]} />
            </View>
            <ListRow
                leading={<Avatar name={name} />}
                title={name}
                subtitle={taskTitle}
                hasDivider={false}
                trailing={
                    <Text variant='caption' color={colors.secondaryText}>
                        {t('moderation.reportedPhotos.reportCount', { count: reportCount })}
                    </Text>
                }
            />
            <View style={styles.wrappingRow}>
                {reasons.map((reason) => (
                    <Chip key={reason} icon={Flag} color={colors.warning} label={t(`moderation.reasons.${reason}`)} />
                ))}
            </View>
            <View style={[styles.wrappingRow, styles.actions]}>
                <Button
                    variant='secondary'
                    size='small'
                    icon={Check}
                    label={t('moderation.reportedPhotos.keep')}
                    accessibilityLabel={t('moderation.reportedPhotos.keepLabel', { name })}
                    loading={keep.isPending}
                    onPress={keepPhoto}
                    style={styles.action}
                />
                <Button
                    variant='danger'
                    size='small'
                    icon={Trash2}
                    label={t('moderation.reportedPhotos.remove')}
                    accessibilityLabel={t('moderation.reportedPhotos.removeLabel', { name })}
                    onPress={onRemove}
                    style={styles.action}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs, padding: spacing.md },
    frame: { alignItems: 'center', overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.insetSurface },
    photo: { height: '100%' },
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    actions: { marginTop: spacing.md },
    action: { flexGrow: 1 },
});
