import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';

import { useClockValue } from '../../api/ConnectionProvider';
import { Chip } from '../../components/atoms/Chip';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';
import { HOUR_MS } from '../../utils/duration';
import { getTaskState, type TaskWindow } from './taskState';

export interface TaskStateChipProps {
    task: TaskWindow;
}

const CLOSING_SOON_MS = HOUR_MS;

/** The only part of a task that re-renders as the clock ticks. */
export function TaskStateChip({ task }: TaskStateChipProps) {
    const { t, formatCountdown, formatTimeRemaining } = useTranslation();
    const { state, time, isClosingSoon } = useClockValue((now) => {
        const state = getTaskState(task, now);
        const remainingMs = Date.parse(task.closesAt) - now;
        return {
            state,
            time:
                state === 'upcoming'
                    ? formatCountdown(Date.parse(task.opensAt) - now)
                    : formatTimeRemaining(remainingMs),
            isClosingSoon: remainingMs < CLOSING_SOON_MS,
        };
    });

    if (state === 'closed') {
        return <Chip label={t('tasks.closedChip')} />;
    }
    if (state === 'upcoming') {
        return <Chip icon={Clock} color={colors.warning} label={t('tasks.upcomingChip', { time })} />;
    }
    if (isClosingSoon) {
        return <Chip icon={Timer} color={colors.primary} label={t('tasks.closingChip', { time })} />;
    }
    return <Chip color={colors.success} label={t('tasks.openChip', { time })} />;
}
