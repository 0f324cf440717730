import ImageIcon from 'lucide-react-native/icons/image';
import { useCallback, useState, type ReactElement } from 'react';

import type { Task } from '../../api/types';
import { Button } from '../../components/molecules/Button';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { PermissionSheet } from '../camera/PermissionSheet';

export interface OpenCamera {
    /** Asks for the permission, then opens the camera or explains the denial. */
    openCamera(task: Task): Promise<void>;
    cameraPermissionSheet: ReactElement;
}

/** After a denial the guest is offered the library instead, which `choosePhoto` opens. */
export function useOpenCamera(choosePhoto: (task: Task) => void): OpenCamera {
    const { t } = useTranslation();
    const { cameraPermission } = useServices();
    const navigation = useAppNavigation();
    const [denial, setDenial] = useState<{ task: Task; step: 'explaining' | 'choosing' } | null>(null);

    const openCamera = useCallback(
        async (task: Task) => {
            if ((await cameraPermission.request()) === 'granted') {
                navigation.navigate('Camera', { eventId: task.eventId, taskId: task.id });
            } else {
                setDenial({ task, step: 'explaining' });
            }
        },
        [cameraPermission, navigation],
    );

    // iOS cannot present the photo picker while the sheet is still on screen.
    function openLibraryIfChosen() {
        if (denial?.step === 'choosing') {
            setDenial(null);
            choosePhoto(denial.task);
        }
    }

    const cameraPermissionSheet = (
        <PermissionSheet
            visible={denial?.step === 'explaining'}
            title={t('tasks.cameraDeniedTitle')}
            description={t('tasks.cameraDeniedDescription')}
            alternative={
                <Button
                    variant='secondary'
                    icon={ImageIcon}
                    label={t('tasks.chooseFromLibrary')}
                    onPress={() => setDenial(denial && { ...denial, step: 'choosing' })}
                />
            }
            onClose={() => setDenial(null)}
            onClosed={openLibraryIfChosen}
        />
    );

    return { openCamera, cameraPermissionSheet };
}
