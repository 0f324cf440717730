import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';

import { Button } from '../components/molecules/Button';
import { Screen } from '../components/molecules/Screen';
import { ScreenBody } from '../components/molecules/ScreenBody';
import { ScreenFooter } from '../components/molecules/ScreenFooter';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { StateMessage } from '../components/molecules/StateMessage';
import { useCameraPermission } from '../features/camera/useCameraPermission';
import { ScannerViewfinder } from '../features/invitations/ScannerViewfinder';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';
import { useServices } from '../services/ServicesContext';
import { colors } from '../theme';

export function ScannerScreen({ navigation }: RouteProps<'Scanner'>) {
    const { t } = useTranslation();
    const { systemSettings } = useServices();
    const { status, request: requestPermission } = useCameraPermission();
    const [hasCameraError, setHasCameraError] = useState(false);

    useEffect(() => void requestPermission(), [requestPermission]);

    if (status === 'granted' && !hasCameraError) {
        return (
            <ScannerViewfinder
                onCodeScanned={(code) => navigation.popTo('Join', { code })}
                onCameraError={() => setHasCameraError(true)}
                onEnterCode={navigation.goBack}
            />
        );
    }

    const explanationsByStatus = {
        undetermined: {
            icon: Camera,
            color: colors.secondary,
            title: t('join.scanner.requestTitle'),
            description: t('join.scanner.requestDescription'),
            action: { label: t('join.scanner.allowCamera'), onPress: requestPermission },
        },
        denied: {
            icon: CameraOff,
            color: colors.warning,
            title: t('join.scanner.deniedTitle'),
            description: t('join.scanner.deniedDescription'),
            action: { label: t('common.openSettings'), onPress: () => systemSettings.openSettings() },
        },
        granted: {
            icon: CameraOff,
            color: colors.warning,
            title: t('join.scanner.unavailableTitle'),
            description: t('join.scanner.unavailableDescription'),
            action: { label: t('common.retry'), onPress: () => setHasCameraError(false) },
        },
    };
    if (status === null) {
        return <Screen>{null}</Screen>;
    }
    const { action, ...message } = explanationsByStatus[status];

    return (
        <Screen>
            <ScreenHeader leading='close' title={t('join.scanQr')} />
            <ScreenBody hasFooter>
                <StateMessage {...message} />
            </ScreenBody>
            <ScreenFooter>
                <Button {...action} />
                <Button variant='secondary' label={t('join.scanner.enterCode')} onPress={navigation.goBack} />
            </ScreenFooter>
        </Screen>
    );
}
