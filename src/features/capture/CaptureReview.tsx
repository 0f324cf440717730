import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../api/types';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import { spacing } from '../../theme';
import { useTaskState } from '../tasks/taskState';
import { SaveToPhoneButton } from '../uploads/SaveToPhoneButton';
import { getUploadTarget, useSubmitPhoto } from '../uploads/useSubmitPhoto';
import { CaptureLayout } from './CaptureLayout';

export interface CaptureReviewProps {
    task: Task;
    uri: string;
    onRetake(): void;
    onQueued(): void;
}

const BACKDROP_BLUR_RADIUS = 40;

/** Shows a capture before it is sent. One that cannot be queued stays here, where it can be saved. */
export function CaptureReview({ task, uri, onRetake, onQueued }: CaptureReviewProps) {
    const { t } = useTranslation();
    const isClosed = useTaskState(task) === 'closed';
    const submitPhoto = useSubmitPhoto();
    const [isSubmitting, setIsSubmitting] = useState(false);
    const [submitError, setSubmitError] = useState<string | null>(null);
    const errorMessage = isClosed && !isSubmitting ? t('errors.task_closed') : submitError;

    async function submitCapture() {
        setIsSubmitting(true);
        const result = await submitPhoto(getUploadTarget(task), uri);
        if (result.isQueued) {
            onQueued();
        } else {
            setSubmitError(result.errorMessage);
            setIsSubmitting(false);
        }
    }

    const picture = (
        <>
            <View aria-hidden style={styles.backdrop}>
                <Image
                    source={{ uri }}
                    blurRadius={BACKDROP_BLUR_RADIUS}
                    cachePolicy='none'
                    style={StyleSheet.absoluteFill}
                />
            </View>
            <Image
                source={{ uri }}
                contentFit='contain'
                cachePolicy='none'
                accessible
                accessibilityLabel={t('tasks.camera.review')}
                style={StyleSheet.absoluteFill}
            />
        </>
    );

    return (
        <CaptureLayout picture={picture}>
            {errorMessage !== null && (
                <>
                    <Notice tone='error' message={errorMessage} />
                    <SaveToPhoneButton uri={uri} size='small' />
                </>
            )}
            {!isClosed && (
                <View style={styles.actions}>
                    <Button
                        variant='secondary'
                        label={t('tasks.camera.retake')}
                        disabled={isSubmitting}
                        onPress={onRetake}
                        style={styles.action}
                    />
                    <Button
                        label={t('tasks.camera.usePhoto')}
                        loading={isSubmitting}
                        onPress={submitCapture}
                        style={styles.action}
                    />
                </View>
            )}
        </CaptureLayout>
    );
}

const styles = StyleSheet.create({
    // Fills the frame around a landscape photo.
    backdrop: { position: 'absolute', inset: 0, opacity: 0.45 },
    actions: { flexDirection: 'row', gap: spacing.md },
    action: { flex: 1 },
});
