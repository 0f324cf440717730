import { useSheetItem } from '../../utils/useSheetItem';
import type { TaskDraft } from './taskDraft';

export interface TaskSheetRequest {
    action: 'add' | 'edit' | 'delete';
    task: TaskDraft;
}

export function useTaskSheet() {
    const { item, key, visible, open, close } = useSheetItem<TaskSheetRequest>();
    return {
        request: item && { ...item, key },
        isVisible: visible,
        openSheet: (action: TaskSheetRequest['action'], task: TaskDraft) => open({ action, task }),
        closeSheet: close,
    };
}
