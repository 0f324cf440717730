import { useState, type ReactElement } from 'react';

import type { Task } from '../../api/types';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { PermissionSheet } from '../camera/PermissionSheet';

export interface OpenCamera {
    /** Asks for the permission, then opens the camera or explains the denial. */
    openCamera(task: Task): Promise<void>;
    cameraPermissionSheet: ReactElement;
}

export function useOpenCamera(): OpenCamera {
    const { t } = useTranslation();
    const { cameraPermission } = useServices();
    const navigation = useAppNavigation();
    const [isDenied, setIsDenied] = useState(false);

    async function openCamera(task: Task) {
        if ((await cameraPermission.request()) === 'granted') {
            navigation.navigate('Camera', { eventId: task.eventId, taskId: task.id });
        } else {
            setIsDenied(true);
        }
    }

    const cameraPermissionSheet = (
        <PermissionSheet
            visible={isDenied}
            title={t('tasks.cameraDeniedTitle')}
            description={t('tasks.cameraDeniedDescription')}
            onClose={() => setIsDenied(false)}
        />
    );

    return { openCamera, cameraPermissionSheet };
}
