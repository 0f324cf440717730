import { useState } from 'react';

import type { TaskDraft } from './taskDraft';

export interface TaskSheetRequest {
    action: 'add' | 'edit' | 'delete';
    task: TaskDraft;
    /** Differs for each opening. As the sheet's `key`, it discards the input of the previous one. */
    key: number;
}

export function useTaskSheet() {
    // Kept after closing, so that the sheet keeps its content while it slides out.
    const [request, setRequest] = useState<TaskSheetRequest | null>(null);
    const [isVisible, setIsVisible] = useState(false);

    function openSheet(action: TaskSheetRequest['action'], task: TaskDraft) {
        setRequest((previousRequest) => ({ action, task, key: (previousRequest?.key ?? 0) + 1 }));
        setIsVisible(true);
    }

    return { request, isVisible, openSheet, closeSheet: () => setIsVisible(false) };
}
