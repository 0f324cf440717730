import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessage';
import type { Event, Photo } from '../../api/types';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../../components/molecules/MenuSheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { HideMemberSheet } from '../moderation/HideMemberSheet';
import { ReportSheet } from '../moderation/ReportSheet';
import { getPhotoLabel, getTaskTitle, isWinningPhoto } from '../photos/photoDescription';
import { useDeletePhoto } from '../photos/photoQueries';

export function hasPhotoMenu(event: Event, photo: Photo): boolean {
    return event.role === 'host' || !photo.isOwn;
}

export interface PhotoMenuProps {
    event: Event;
    /** The photo that the menu was opened for, whichever photo the viewer shows by now. */
    photo: Photo;
    visible: boolean;
    onClose(): void;
    /** Called after the user has removed, reported or hidden the photo. */
    onPhotoHidden(): void;
}

export function PhotoMenu({ event, photo, visible, onClose, onPhotoHidden }: PhotoMenuProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const deletePhoto = useDeletePhoto(event.id);
    const [openSheet, setOpenSheet] = useState<'report' | 'hide' | 'remove' | null>(null);
    const author = photo.authorName;

    function closeSheet() {
        setOpenSheet(null);
    }

    function openRemoveSheet() {
        deletePhoto.reset();
        setOpenSheet('remove');
    }

    function finishRemoval() {
        closeSheet();
        showToast(t('photos.viewer.removed'));
        onPhotoHidden();
    }

    const memberItems: MenuItem[] = [
        { icon: Flag, title: t('photos.viewer.report'), onSelect: () => setOpenSheet('report') },
        { icon: EyeOff, title: t('photos.viewer.hideMember', { author }), onSelect: () => setOpenSheet('hide') },
    ];
    const hostItems: MenuItem[] = [
        { icon: Trash2, title: t('photos.viewer.remove'), destructive: true, onSelect: openRemoveSheet },
    ];
    const items = [...(photo.isOwn ? [] : memberItems), ...(event.role === 'host' ? hostItems : [])];
    const removeDescriptionKey = isWinningPhoto(event.tasks, photo)
        ? 'photos.viewer.removeWinnerDescription'
        : 'photos.viewer.removeDescription';

    return (
        <>
            <MenuSheet
                visible={visible}
                title={getPhotoLabel(photo, t)}
                description={getTaskTitle(event, photo)}
                items={items}
                onClose={onClose}
            />
            <ReportSheet photo={photo} visible={openSheet === 'report'} onClose={closeSheet} onDone={onPhotoHidden} />
            <HideMemberSheet photo={photo} visible={openSheet === 'hide'} onClose={closeSheet} onDone={onPhotoHidden} />
            <ConfirmSheet
                visible={openSheet === 'remove'}
                title={t('photos.viewer.removeTitle')}
                description={t(removeDescriptionKey, { author })}
                confirmLabel={t('photos.viewer.remove')}
                loading={deletePhoto.isPending}
                errorMessage={deletePhoto.error ? getErrorMessage(deletePhoto.error, t) : undefined}
                onConfirm={() => deletePhoto.mutate(photo.id, { onSuccess: finishRemoval })}
                onClose={closeSheet}
            />
        </>
    );
}
