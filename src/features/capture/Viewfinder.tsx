import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { IconButton } from '../../components/molecules/IconButton';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { isDiskFull } from '../../services/isDiskFull';
import type { CameraHandle, CameraViewProps } from '../../services/ports';
import { useServices } from '../../services/ServicesContext';
import { colors, radii, spacing, withOpacity } from '../../theme';
import { CaptureLayout } from './CaptureLayout';

export type CameraSettings = Required<Pick<CameraViewProps, 'facing' | 'flash'>>;

export interface ViewfinderProps {
    hint: string | null;
    settings: CameraSettings;
    onChangeSettings(settings: CameraSettings): void;
    onCapture(uri: string): void;
}

const NEXT_FLASH_MODES = { off: 'auto', auto: 'on', on: 'off' } as const;
const SHUTTER_SIZE = 78;

export function Viewfinder({ hint, settings, onChangeSettings, onCapture }: ViewfinderProps) {
    const { t } = useTranslation();
    const { CameraView, photoFiles } = useServices();
    const showToast = useShowToast();
    const isFocused = useIsFocused();
    const camera = useRef<CameraHandle>(null);
    const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'unavailable'>('starting');
    const { facing, flash } = settings;

    async function takePicture() {
        if (camera.current === null) {
            return;
        }
        setStatus('capturing');
        try {
            onCapture(await camera.current.takePicture());
        } catch {
            setStatus('ready');
            showToast(t(isDiskFull(photoFiles) ? 'uploads.reasons.disk_full' : 'tasks.camera.captureError'), 'error');
        }
    }

    if (status === 'unavailable') {
        return (
            <StateMessage
                icon={CameraOff}
                color={colors.warning}
                title={t('tasks.camera.unavailableTitle')}
                description={t('tasks.camera.unavailableDescription')}
            >
                <Button variant='secondary' label={t('common.retry')} onPress={() => setStatus('starting')} />
            </StateMessage>
        );
    }

    const preview = (
        <>
            {isFocused && (
                <CameraView
                    ref={camera}
                    {...settings}
                    onReady={() => setStatus('ready')}
                    onError={() => setStatus('unavailable')}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {hint !== null && (
                <View style={styles.hint}>
                    <Text variant='caption' align='center' numberOfLines={3}>
                        {hint}
                    </Text>
                </View>
            )}
        </>
    );

    return (
        <CaptureLayout picture={preview}>
            <View style={styles.controls}>
                <View>
                    <IconButton
                        variant='tinted'
                        icon={flash === 'off' ? ZapOff : Zap}
                        color={flash === 'on' ? colors.gold : colors.text}
                        label={t(`tasks.camera.flash.${flash}`)}
                        onPress={() => onChangeSettings({ facing, flash: NEXT_FLASH_MODES[flash] })}
                    />
                    <Text aria-hidden variant='chip' color={colors.secondaryText} align='center' style={styles.mode}>
                        {t(`tasks.camera.flashBadge.${flash}`)}
                    </Text>
                </View>
                <SpringPressable
                    aria-label={t('tasks.takePhoto')}
                    disabled={status !== 'ready'}
                    onPress={takePicture}
                    style={[styles.shutter, status !== 'ready' && styles.disabledShutter]}
                >
                    <View style={styles.shutterDisc} />
                </SpringPressable>
                <IconButton
                    variant='tinted'
                    icon={SwitchCamera}
                    label={t('tasks.camera.flip')}
                    disabled={status === 'capturing'}
                    onPress={() => onChangeSettings({ flash, facing: facing === 'back' ? 'front' : 'back' })}
                />
            </View>
        </CaptureLayout>
    );
}

const styles = StyleSheet.create({
    hint: {
        position: 'absolute',
        bottom: spacing.md,
        alignSelf: 'center',
        marginHorizontal: spacing.gutter,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.md,
        backgroundColor: withOpacity(colors.black, 0.7),
    },
    controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
    mode: { position: 'absolute', top: '100%', left: -spacing.md, right: -spacing.md, marginTop: 2 },
    shutter: {
        width: SHUTTER_SIZE,
        height: SHUTTER_SIZE,
        padding: spacing.xs,
        borderRadius: radii.pill,
        borderWidth: 4,
        borderColor: colors.primary,
    },
    disabledShutter: { opacity: 0.5 },
    shutterDisc: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.white },
});
