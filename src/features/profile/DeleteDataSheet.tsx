import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessage';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { Sheet } from '../../components/molecules/Sheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { useEvents } from '../events/eventQueries';
import { useUploadEntries } from '../uploads/UploadQueueProvider';
import { useDeleteUser } from './useDeleteUser';

export interface DeleteDataSheetProps {
    visible: boolean;
    onClose(): void;
}

export function DeleteDataSheet({ visible, onClose }: DeleteDataSheetProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const deletion = useDeleteUser(() => showToast(t('profile.deleteData.done')));
    const hostedEvents = useEvents().data?.filter(({ role }) => role === 'host');
    const uploadCount = useUploadEntries().length;

    return (
        <Sheet
            visible={visible}
            title={t('profile.deleteData.title')}
            description={t('profile.deleteData.description')}
            onClose={onClose}
            onClosed={deletion.reset}
        >
            <View style={styles.losses}>
                <LossRow icon={UserX} text={t('profile.deleteData.identity')} />
                <LossRow icon={ImageOff} text={t('profile.deleteData.photos')} />
                {!hostedEvents && <LossRow icon={CalendarX} text={t('profile.deleteData.anyHostedEvents')} />}
                {hostedEvents && hostedEvents.length > 0 && (
                    <LossRow
                        icon={CalendarX}
                        text={t('profile.deleteData.hostedEvents', {
                            count: hostedEvents.length,
                            names: hostedEvents.map(({ name }) => name).join(', '),
                        })}
                    />
                )}
                {uploadCount > 0 && (
                    <LossRow icon={CloudOff} text={t('profile.deleteData.uploads', { count: uploadCount })} />
                )}
            </View>
            {deletion.error && <Notice tone='error' message={getErrorMessage(deletion.error, t)} />}
            <Button
                variant='danger'
                label={t('profile.deleteData.confirm')}
                loading={deletion.isPending}
                onPress={deletion.mutate}
            />
            <Button variant='ghost' label={t('common.cancel')} onPress={onClose} />
        </Sheet>
    );
}

function LossRow({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
    return (
        <View style={styles.loss}>
            <Icon size={22} color={colors.errorText} />
            <Text style={styles.lossText}>{text}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    losses: {
        gap: spacing.md,
        marginBottom: spacing.sm,
        padding: spacing.lg,
        borderRadius: radii.md,
        backgroundColor: colors.background,
    },
    loss: { flexDirection: 'row', gap: spacing.md },
    lossText: { flex: 1 },
});
