import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '../../services/ports';
import { trySetValue } from '../../services/trySetValue';
import type { UploadEntry } from './uploadEntry';

/** A new format gets a new key and migrates from this one, so no version of the app misreads or overwrites another's. */
export const UPLOAD_QUEUE_STORAGE_KEY = 'uploadQueue.v1';

export interface UploadState {
    /** Oldest first, and at most one per task. */
    entries: UploadEntry[];
    /** False while a full disk keeps `entries` in memory only. */
    isPersisted: boolean;
    /** From 0 to 100, for the entries that are being sent. Not persisted. */
    percentageById: Record<string, number>;
}

export interface UploadStore extends StoreApi<UploadState> {
    findEntry(id: string): UploadEntry | undefined;
    /** Writes `entries` to storage before any subscriber sees them. */
    setEntries(entries: UploadEntry[]): void;
    /** Does nothing when the entry has been removed. */
    updateEntry(id: string, transition: (entry: UploadEntry) => UploadEntry): void;
    setPercentage(id: string, percentage: number): void;
}

export function createUploadStore(storage: KeyValueStorage): UploadStore {
    const store = createStore<UploadState>(() => ({
        entries: JSON.parse(storage.get(UPLOAD_QUEUE_STORAGE_KEY) ?? '[]'),
        isPersisted: true,
        percentageById: {},
    }));

    function writeEntries(entries: UploadEntry[]): boolean {
        if (entries.length === 0) {
            // Unlike a write, this also succeeds on a full disk, where the stored entries would name deleted files.
            storage.remove(UPLOAD_QUEUE_STORAGE_KEY);
            return true;
        }
        // On a full disk, sending from memory is the photo's best chance. The next change writes again.
        return trySetValue(storage, UPLOAD_QUEUE_STORAGE_KEY, JSON.stringify(entries));
    }

    function findEntry(id: string): UploadEntry | undefined {
        return store.getState().entries.find((entry) => entry.id === id);
    }

    function setEntries(entries: UploadEntry[]) {
        store.setState({ entries, isPersisted: writeEntries(entries) });
    }

    function updateEntry(id: string, transition: (entry: UploadEntry) => UploadEntry) {
        const entry = findEntry(id);
        const nextEntry = entry && transition(entry);
        if (nextEntry && nextEntry !== entry) {
            setEntries(store.getState().entries.map((candidate) => (candidate === entry ? nextEntry : candidate)));
        }
    }

    function setPercentage(id: string, percentage: number) {
        const { percentageById } = store.getState();
        if (percentageById[id] !== percentage) {
            store.setState({ percentageById: { ...percentageById, [id]: percentage } });
        }
    }

    return { ...store, findEntry, setEntries, updateEntry, setPercentage };
}
