import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';

import type { Event, Task } from '../../api/types';
import { Button } from '../../components/molecules/Button';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { useEventStatus } from '../events/eventStatus';
import { getTaskAppearance } from '../tasks/taskAppearance';
import { useTaskState } from '../tasks/taskState';

const EVENT_MESSAGE_KEYS = {
    upcoming: { title: 'photos.empty.title', description: 'photos.empty.upcoming' },
    live: { title: 'photos.empty.title', description: 'photos.empty.live' },
    ended: { title: 'photos.empty.endedTitle', description: 'photos.empty.ended' },
} as const;

const TASK_DESCRIPTION_KEYS = {
    upcoming: 'photos.empty.taskUpcoming',
    open: 'photos.empty.taskOpen',
    closed: 'photos.empty.taskClosed',
} as const;

export interface EmptyGalleryProps {
    event: Event;
}

export function EmptyGallery({ event }: EmptyGalleryProps) {
    const { t } = useTranslation();
    const status = useEventStatus(event);
    const keys = EVENT_MESSAGE_KEYS[status === 'purged' ? 'ended' : status];

    return <StateMessage icon={Images} title={t(keys.title)} description={t(keys.description)} />;
}

export interface EmptyTaskFilterProps {
    task: Task;
    onShowAll(): void;
}

export function EmptyTaskFilter({ task, onShowAll }: EmptyTaskFilterProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const state = useTaskState(task);

    return (
        <StateMessage
            {...getTaskAppearance(task.category)}
            title={t(state === 'closed' ? 'photos.empty.endedTitle' : 'photos.empty.taskTitle')}
            description={t(TASK_DESCRIPTION_KEYS[state])}
        >
            {state === 'open' && (
                <Button
                    icon={Camera}
                    label={t('photos.empty.openTask')}
                    onPress={() => navigation.navigate('TaskDetail', { eventId: task.eventId, taskId: task.id })}
                />
            )}
            <Button variant='ghost' label={t('photos.empty.showAll')} onPress={onShowAll} />
        </StateMessage>
    );
}
