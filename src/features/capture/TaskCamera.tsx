import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Task } from '../../api/types';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { TaskStateChip } from '../tasks/TaskStateChip';
import { CaptureReview } from './CaptureReview';
import { Viewfinder, type CameraSettings } from './Viewfinder';

export interface TaskCameraProps {
    task: Task;
}

export function TaskCamera({ task }: TaskCameraProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    const [settings, setSettings] = useState<CameraSettings>({ facing: 'back', flash: 'auto' });
    const [capturedUri, setCapturedUri] = useState<string | null>(null);
    const [discardStep, setDiscardStep] = useState<'none' | 'asking' | 'confirmed'>('none');

    useEffect(() => {
        if (capturedUri === null || !isFocused) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            setDiscardStep('asking');
            return true;
        });
        return () => subscription.remove();
    }, [capturedUri, isFocused]);

    return (
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <ScreenHeader
                leading='close'
                title={task.title}
                titleLineCount={2}
                onLeadingPress={capturedUri === null ? undefined : () => setDiscardStep('asking')}
            />
            <View style={styles.state}>
                <TaskStateChip task={task} />
            </View>
            {capturedUri === null ? (
                <Viewfinder
                    hint={task.hint}
                    settings={settings}
                    onChangeSettings={setSettings}
                    onCapture={setCapturedUri}
                />
            ) : (
                <CaptureReview
                    task={task}
                    uri={capturedUri}
                    onRetake={() => setCapturedUri(null)}
                    onQueued={() => navigation.goBack()}
                />
            )}
            <ConfirmSheet
                visible={discardStep === 'asking'}
                title={t('uploads.discardTitle')}
                description={t('tasks.camera.discardDescription')}
                confirmLabel={t('uploads.discardConfirm')}
                onConfirm={() => setDiscardStep('confirmed')}
                onClose={() => setDiscardStep('none')}
                onClosed={() => discardStep === 'confirmed' && navigation.goBack()}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.black },
    state: { alignItems: 'center', marginBottom: spacing.md, pointerEvents: 'none' },
});
