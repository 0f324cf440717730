import { useEffect, useState, type ReactNode } from 'react';

import { useConnection } from '../../api/ConnectionProvider';
import { useServices } from '../../services/ServicesContext';
import { trySetValue } from '../../services/trySetValue';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { useSession } from '../session/SessionProvider';
import type { TaskDraft } from '../taskEditor/taskDraft';
import { getDefaultEventWindow, type EventDetails } from './eventDetails';

const DRAFT_STORAGE_KEY = 'eventDraft';

export interface EventDraft extends EventDetails {
    /** Becomes the event's id, so that sending the draft again after a lost reply creates no second event. */
    id: string;
    tasks: TaskDraft[];
    hasChanges: boolean;
}

export interface EventDraftState {
    draft: EventDraft;
    updateDraft(changes: Partial<Pick<EventDraft, 'name' | 'window' | 'tasks'>>): void;
    /** Starts over with a new id and with default times from the current time. */
    resetDraft(): void;
}

const [EventDraftContext, useEventDraft] = createRequiredContext<EventDraftState>('EventDraftContext');

export { useEventDraft };

/** Holds the event that is being created. The draft survives both steps and a restart, but not the session. */
export function EventDraftProvider({ children }: { children: ReactNode }) {
    const { keyValueStorage, createUuid } = useServices();
    const { serverClock } = useConnection();
    const { token } = useSession();

    function createDraft(): EventDraft {
        const window = getDefaultEventWindow(serverClock.getNow());
        return { id: createUuid(), name: '', window, tasks: [], hasChanges: false };
    }

    const [draft, setDraft] = useState<EventDraft>(() => {
        const storedDraft = keyValueStorage.get(DRAFT_STORAGE_KEY);
        return storedDraft === undefined ? createDraft() : JSON.parse(storedDraft);
    });

    useEffect(() => {
        if (token === null || !draft.hasChanges) {
            keyValueStorage.remove(DRAFT_STORAGE_KEY);
            return;
        }
        // On a full disk, the draft in memory is enough to create the event.
        trySetValue(keyValueStorage, DRAFT_STORAGE_KEY, JSON.stringify(draft));
    }, [draft, token, keyValueStorage]);

    const state: EventDraftState = {
        draft,
        updateDraft: (changes) => setDraft((currentDraft) => ({ ...currentDraft, ...changes, hasChanges: true })),
        resetDraft: () => setDraft(createDraft()),
    };

    return <EventDraftContext value={state}>{children}</EventDraftContext>;
}
