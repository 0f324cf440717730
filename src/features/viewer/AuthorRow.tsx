import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import type { Event, Photo } from '../../api/types';
import { Avatar } from '../../components/atoms/Avatar';
import { Text } from '../../components/atoms/Text';
import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { PermissionSheet } from '../camera/PermissionSheet';
import { useSavePhoto, useSharePhoto } from './photoExport';

export interface AuthorRowProps {
    event: Event;
    photo: Photo;
}

/** Who sent a photo and when, with Share and Download. */
export function AuthorRow({ event, photo }: AuthorRowProps) {
    const { t, formatDateTime } = useTranslation();
    const uploadTime = useClockValue((now) => formatDateTime(photo.uploadedAt, now));
    const sharePhoto = useSharePhoto(event);
    const savePhoto = useSavePhoto(event);

    return (
        <View style={styles.row}>
            <Avatar name={photo.authorName} size={38} />
            <View style={styles.texts}>
                <Text variant='rowTitle' numberOfLines={1}>
                    {photo.authorName}
                </Text>
                <Text variant='caption' color={colors.secondaryText} numberOfLines={1}>
                    {photo.isOwn ? `${t('common.you')} · ${uploadTime}` : uploadTime}
                </Text>
            </View>
            <IconButton
                variant='tinted'
                icon={Share}
                iconSize={20}
                label={t('photos.viewer.share')}
                loading={sharePhoto.isPending}
                onPress={() => sharePhoto.mutate(photo)}
            />
            <IconButton
                variant='tinted'
                icon={Download}
                iconSize={20}
                label={t('photos.viewer.download')}
                loading={savePhoto.isPending && savePhoto.variables.id === photo.id}
                onPress={() => savePhoto.mutate(photo)}
            />
            <PermissionSheet
                visible={savePhoto.data === 'denied'}
                title={t('photos.viewer.libraryDeniedTitle')}
                description={t('photos.viewer.libraryDeniedDescription')}
                onClose={savePhoto.reset}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
    texts: { flex: 1 },
});
