import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Images from 'lucide-react-native/icons/images';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import type { Event } from '../../api/types';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { colors, radii, spacing } from '../../theme';
import { useIsShortScreen } from '../../theme/useIsShortScreen';
import { PermissionSheet } from '../camera/PermissionSheet';
import { PhotoImage } from '../photos/PhotoImage';
import { ArchiveProgress } from './ArchiveProgress';
import { LibrarySaveStatus } from './LibrarySaveStatus';
import { countSelectedPhotos, type PhotoSelection } from './photoSelection';
import { SelectionPicker } from './SelectionPicker';
import { useArchiveDownload } from './useArchiveDownload';
import { useFailureMessage } from './useFailureMessage';
import { useLibrarySave } from './useLibrarySave';

export interface DownloadFlowProps {
    event: Event;
    onDone(): void;
}

export function DownloadFlow({ event, onDone }: DownloadFlowProps) {
    const { t, formatLongDate } = useTranslation();
    const { photoLibrary, systemSettings } = useServices();
    const isShortScreen = useIsShortScreen();
    const isOnline = useIsOnline();
    const getFailureMessage = useFailureMessage();
    const librarySave = useLibrarySave(event);
    const archive = useArchiveDownload(event);
    const [selection, setSelection] = useState<PhotoSelection>('all');
    const [isPermissionSheetVisible, setIsPermissionSheetVisible] = useState(false);
    const isDownloading = librarySave.state?.status === 'saving' || archive.status === 'downloading';

    // The automatic screen lock suspends the app, which ends a download that takes minutes.
    useEffect(() => (isDownloading ? systemSettings.keepScreenAwake() : undefined), [isDownloading, systemSettings]);

    async function saveToLibrary() {
        if (await photoLibrary.requestPermission()) {
            await librarySave.startSaving(selection);
        } else {
            setIsPermissionSheetVisible(true);
        }
    }

    if (librarySave.state) {
        return (
            <LibrarySaveStatus
                state={librarySave.state}
                expectedCount={countSelectedPhotos(event, selection)}
                onCancel={librarySave.cancelSaving}
                onResume={() => librarySave.startSaving(selection)}
                onRepeat={() => librarySave.startSaving(selection, { isRepeat: true })}
                onDone={onDone}
            />
        );
    }
    if (archive.status === 'downloading') {
        return <ArchiveProgress megabyteCount={archive.megabyteCount} onCancel={archive.cancelDownload} />;
    }
    if (event.photoCount === 0) {
        return (
            <StateMessage
                icon={Images}
                title={t('downloads.emptyTitle')}
                description={t('downloads.emptyDescription')}
            />
        );
    }
    return (
        <>
            <ScreenBody hasFooter>
                <View style={styles.introduction}>
                    {event.coverPhoto && !isShortScreen && (
                        <PhotoImage photo={event.coverPhoto} variant='thumbnail' style={styles.cover} />
                    )}
                    {!isShortScreen && (
                        <Text role='heading' variant='title' align='center'>
                            {t('downloads.heading')}
                        </Text>
                    )}
                    <Text color={colors.secondaryText} align='center'>
                        {t('downloads.deletionDate', { date: formatLongDate(event.purgeAt) })}
                    </Text>
                </View>
                <SelectionPicker event={event} value={selection} onChange={setSelection} />
                <Text variant='caption' color={colors.secondaryText} align='center'>
                    {t('downloads.archiveHint')}
                </Text>
            </ScreenBody>
            <ScreenFooter>
                {!isOnline && <Notice tone='warning' icon={WifiOff} message={t('downloads.offline')} />}
                {isOnline && archive.status === 'failed' && (
                    <Notice tone='error' message={getFailureMessage('downloads.archiveFailed')} />
                )}
                <Button
                    icon={Download}
                    label={t('downloads.saveToPhone')}
                    disabled={!isOnline}
                    onPress={saveToLibrary}
                />
                <Button
                    variant='secondary'
                    icon={FolderArchive}
                    label={t('downloads.downloadArchive')}
                    disabled={!isOnline}
                    onPress={() => archive.startDownload(selection)}
                />
            </ScreenFooter>
            <PermissionSheet
                visible={isPermissionSheetVisible}
                title={t('downloads.permissionTitle')}
                description={t('downloads.permissionDescription')}
                onClose={() => setIsPermissionSheetVisible(false)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    introduction: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
    cover: {
        width: 104,
        height: 104,
        marginVertical: spacing.sm,
        borderRadius: radii.sm,
        borderWidth: 5,
        borderColor: colors.white,
        transform: [{ rotate: '-5deg' }],
    },
});
