import { useState, type ReactElement } from 'react';

import type { Task } from '../../api/types';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { isDiskFull } from '../../services/isDiskFull';
import { useServices } from '../../services/ServicesContext';
import { PermissionSheet } from '../camera/PermissionSheet';
import { pickPhoto } from '../uploads/photoPicker';
import { getUploadTarget, useSubmitPhoto } from '../uploads/useSubmitPhoto';

export interface ChoosePhoto {
    /** Opens the library and queues the picked photo. */
    choosePhoto(task: Task): Promise<void>;
    isChoosing: boolean;
    libraryPermissionSheet: ReactElement;
}

export function useChoosePhoto(): ChoosePhoto {
    const { t } = useTranslation();
    const services = useServices();
    const showToast = useShowToast();
    const submitPhoto = useSubmitPhoto();
    const [isChoosing, setIsChoosing] = useState(false);
    const [isDenied, setIsDenied] = useState(false);

    async function choosePhoto(task: Task) {
        const target = getUploadTarget(task);
        setIsChoosing(true);
        try {
            const pick = await pickPhoto(services, target);
            setIsDenied(pick.status === 'denied');
            const result = pick.status === 'picked' ? await submitPhoto(target, pick.uri) : null;
            if (result?.isQueued === false) {
                showToast(result.errorMessage, 'error');
            }
        } catch {
            showToast(t(isDiskFull(services.photoFiles) ? 'uploads.reasons.disk_full' : 'uploads.pickError'), 'error');
        } finally {
            setIsChoosing(false);
        }
    }

    const libraryPermissionSheet = (
        <PermissionSheet
            visible={isDenied}
            title={t('tasks.libraryDeniedTitle')}
            description={t('tasks.libraryDeniedDescription')}
            onClose={() => setIsDenied(false)}
        />
    );

    return { choosePhoto, isChoosing, libraryPermissionSheet };
}
