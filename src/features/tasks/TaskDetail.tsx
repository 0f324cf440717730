import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Event, Photo, Task } from '../../api/types';
import { Button } from '../../components/molecules/Button';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { TaskPhotoGrid } from '../photos/TaskPhotoGrid';
import { DiscardUploadSheet } from '../uploads/DiscardUploadSheet';
import { useTaskUploadEntry } from '../uploads/UploadQueueProvider';
import { DeletePhotoSheet } from './DeletePhotoSheet';
import { OwnPhotoCard } from './OwnPhotoCard';
import { QueuedPhotoCard } from './QueuedPhotoCard';
import { ReplacePhotoSheet } from './ReplacePhotoSheet';
import { getTaskAppearance } from './taskAppearance';
import { useTaskState } from './taskState';
import { TaskSummary } from './TaskSummary';
import { useChoosePhoto } from './useChoosePhoto';
import { useOpenCamera } from './useOpenCamera';

export interface TaskDetailProps {
    event: Event;
    task: Task;
}

export function TaskDetail({ event, task }: TaskDetailProps) {
    const { t } = useTranslation();
    const state = useTaskState(task);
    const entry = useTaskUploadEntry(task.id);
    const { choosePhoto, isChoosing, libraryPermissionSheet } = useChoosePhoto();
    const { openCamera, cameraPermissionSheet } = useOpenCamera(choosePhoto);
    const [isReplacing, setIsReplacing] = useState(false);
    const [photoToDelete, setPhotoToDelete] = useState<Photo | null>(null);
    const [discardId, setDiscardId] = useState<string | null>(null);

    const isOpen = state === 'open';
    const hasPhoto = entry !== undefined || task.ownPhoto !== null;
    const hasFooter = isOpen && !hasPhoto;

    if (state === 'upcoming' && !hasPhoto) {
        return (
            <ScreenBody>
                <TaskSummary task={task} variant='card' />
                <StateMessage
                    icon={Lock}
                    color={colors.warning}
                    title={t('tasks.upcomingTitle')}
                    description={t('tasks.upcomingDescription')}
                />
            </ScreenBody>
        );
    }

    const header = (
        <View style={styles.header}>
            <TaskSummary task={task} variant={hasPhoto ? 'compact' : 'card'} />
            {entry && (
                <QueuedPhotoCard
                    key={entry.id}
                    entry={entry}
                    isReplacement={task.ownPhoto !== null}
                    isEditable={isOpen}
                    onReplace={() => setIsReplacing(true)}
                    onDiscard={() => setDiscardId(entry.id)}
                />
            )}
            {task.ownPhoto && (!entry || entry.status === 'refused') && (
                <OwnPhotoCard
                    photo={task.ownPhoto}
                    accent={isOpen ? getTaskAppearance(task.category).color : undefined}
                    isEditable={isOpen && !entry}
                    onReplace={() => setIsReplacing(true)}
                    onDelete={() => setPhotoToDelete(task.ownPhoto)}
                />
            )}
        </View>
    );

    return (
        <>
            <TaskPhotoGrid event={event} task={task} header={header} hasFooter={hasFooter} />
            {hasFooter && (
                <ScreenFooter>
                    <Button icon={Camera} label={t('tasks.takePhoto')} onPress={() => openCamera(task)} />
                    <Button
                        variant='secondary'
                        icon={ImageIcon}
                        label={t('tasks.chooseFromLibrary')}
                        loading={isChoosing}
                        onPress={() => choosePhoto(task)}
                    />
                </ScreenFooter>
            )}
            <ReplacePhotoSheet
                visible={isReplacing}
                ownPhoto={task.ownPhoto}
                hasQueuedPhoto={entry !== undefined}
                onTakePhoto={() => openCamera(task)}
                onChoosePhoto={() => choosePhoto(task)}
                onClose={() => setIsReplacing(false)}
            />
            <DeletePhotoSheet eventId={event.id} photo={photoToDelete} onClose={() => setPhotoToDelete(null)} />
            <DiscardUploadSheet
                entry={entry?.id === discardId ? entry : undefined}
                onClose={() => setDiscardId(null)}
            />
            {cameraPermissionSheet}
            {libraryPermissionSheet}
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
