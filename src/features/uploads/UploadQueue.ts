import { AppState, type AppStateStatus } from 'react-native';

import type { ServerClock } from '../../api/serverClock';
import type { Event, Photo } from '../../api/types';
import type { AppServices, Unsubscribe } from '../../services/ports';
import { resizeEntryFile } from './resizeEntryFile';
import { sendEntry, type SendDependencies } from './sendEntry';
import {
    applyTask,
    getNextRetryAt,
    markDiscardedWithUser,
    markFailed,
    markInterrupted,
    markRefused,
    markResized,
    markUploading,
    restartEntry,
    resumeEntry,
    scheduleRetry,
    selectNextEntry,
    selectQueuedEntries,
} from './transitions';
import { createEntry, type UploadEntry, type UploadTarget } from './uploadEntry';
import { createUploadStore, type UploadStore } from './uploadStore';

export interface UploadQueueOptions extends SendDependencies {
    services: Pick<AppServices, 'apiBaseUrl' | 'createUuid' | 'keyValueStorage' | 'photoFiles' | 'imageResizer'>;
    serverClock: ServerClock;
    /** Must not reject. The entry and the file at `fileUri` are deleted once the promise resolves. */
    onAcknowledged(photo: Photo, fileUri: string): Promise<void>;
    onRefused(entry: UploadEntry): void;
}

/** Runs the effects of the upload queue. How an entry changes is decided in `transitions.ts`. */
export class UploadQueue {
    readonly store: UploadStore;
    private readonly requestsById = new Map<string, AbortController>();
    private readonly acknowledgedIds = new Set<string>();
    private isRunning = false;
    private isResizing = false;
    private appStateChangeCount = 0;
    private retryTimer: ReturnType<typeof setTimeout> | undefined;

    constructor(private readonly options: UploadQueueOptions) {
        this.store = createUploadStore(options.services.keyValueStorage);
    }

    /** Works through the entries until the returned function is called. */
    startProcessing(): Unsubscribe {
        const appStateSubscription = AppState.addEventListener('change', (state) => this.handleAppState(state));
        const unsubscribeFromConnectivity = this.options.connectivity.store.subscribe(
            ({ isOnline }) => isOnline && this.updateAllEntries(restartEntry),
        );
        this.isRunning = true;
        this.updateAllEntries(resumeEntry);

        return () => {
            this.isRunning = false;
            appStateSubscription.remove();
            unsubscribeFromConnectivity();
            clearTimeout(this.retryTimer);
            [...this.requestsById.keys()].forEach((id) => this.cancelRequest(id));
        };
    }

    /** Takes over the file at `uri` and replaces the task's earlier entry. On rejection, both are untouched. */
    async enqueueUpload(target: UploadTarget, uri: string): Promise<void> {
        const { services, serverClock } = this.options;
        const id = services.createUuid();
        const capturedAt = new Date(serverClock.getNow()).toISOString();
        // The photo library identifies a format by its extension.
        const fileName = `${id}-source${/\.\w+$/.exec(uri)?.[0] ?? '.jpg'}`;

        await services.photoFiles.persistFile(uri, fileName);
        const entry = createEntry(target, { id, capturedAt, fileName });
        this.replaceEntries(({ taskId }) => taskId === target.taskId, [entry]);
    }

    retryUpload(id: string): void {
        this.store.updateEntry(id, restartEntry);
        this.processEntries();
    }

    discardUpload(id: string): void {
        this.replaceEntries((entry) => entry.id === id, []);
    }

    /** Precedes the request that deletes the user: if its reply is lost, only a later 401 tells that it succeeded. */
    prepareUserDeletion(): void {
        this.updateAllEntries(markDiscardedWithUser);
    }

    completeUserDeletion(): void {
        this.replaceEntries((entry) => entry.isDiscardedWithUser === true, []);
    }

    /** Brings the entries in line with `event` as the server returned it. */
    applyEvent(event: Event): void {
        for (const entry of this.entries) {
            const task = event.tasks.find(({ id }) => id === entry.taskId);
            if (task?.ownPhoto?.uploadId === entry.id) {
                // The reply was lost, or the system finished the upload after the process had ended.
                void this.acknowledgeEntry(entry, task.ownPhoto);
            } else if (task) {
                this.store.updateEntry(entry.id, (current) => applyTask(current, task));
            }
        }
        this.processEntries();
    }

    private get entries(): UploadEntry[] {
        return this.store.getState().entries;
    }

    private handleAppState(appState: AppStateStatus): void {
        this.appStateChangeCount += 1;
        if (appState === 'active') {
            this.updateAllEntries(restartEntry);
        } else if (appState === 'background') {
            // A suspended app starts nothing. iOS finishes the requests that it has been given, also after an outage.
            selectQueuedEntries(this.entries).forEach((entry) => void this.uploadEntry(entry));
        }
    }

    private updateAllEntries(transition: (entry: UploadEntry) => UploadEntry): void {
        if (this.entries.length > 0) {
            this.store.setEntries(this.entries.map(transition));
            this.processEntries();
        }
    }

    private replaceEntries(isReplaced: (entry: UploadEntry) => boolean, newEntries: UploadEntry[]): void {
        const replacedEntries = this.entries.filter(isReplaced);
        this.store.setEntries([...this.entries.filter((entry) => !isReplaced(entry)), ...newEntries]);
        for (const { id, fileName } of replacedEntries) {
            this.cancelRequest(id);
            this.deleteFile(fileName);
        }
        this.processEntries();
    }

    private cancelRequest(id: string): void {
        this.requestsById.get(id)?.abort();
        this.requestsById.delete(id);
    }

    private deleteFile(fileName: string): void {
        // A file that cannot be deleted costs only space, and must not hold up the queue.
        this.options.services.photoFiles.deleteFile(fileName).catch(() => undefined);
    }

    /** Starts whatever is due: one resize and one request at a time. */
    private processEntries(): void {
        clearTimeout(this.retryTimer);
        if (!this.isRunning) {
            return;
        }
        const preparingEntry = this.entries.find(({ status }) => status === 'preparing');
        if (preparingEntry && !this.isResizing) {
            void this.resizeEntry(preparingEntry);
        }
        if (this.requestsById.size > 0 || !this.options.connectivity.store.getState().isOnline) {
            return;
        }
        const now = Date.now();
        const nextEntry = selectNextEntry(this.entries, now);
        const retryAt = getNextRetryAt(this.entries);
        if (nextEntry) {
            void this.uploadEntry(nextEntry);
        } else if (retryAt !== null) {
            this.retryTimer = setTimeout(() => this.processEntries(), retryAt - now);
        }
    }

    private async resizeEntry(entry: UploadEntry): Promise<void> {
        this.isResizing = true;
        const result = await resizeEntryFile(this.options.services, entry);
        this.isResizing = false;
        if (!this.isRunning) {
            return;
        }
        if (result.type === 'resized') {
            this.store.updateEntry(entry.id, (current) => markResized(current, result.fileName));
            if (!this.store.findEntry(entry.id)) {
                this.deleteFile(result.fileName);
            } else if (this.store.getState().isPersisted) {
                // Until the write succeeds, the stored entry names the source file.
                this.deleteFile(entry.fileName);
            }
        } else if (result.type === 'tooLarge') {
            this.store.updateEntry(entry.id, (current) => markRefused(current, 'payload_too_large'));
        } else {
            this.store.updateEntry(entry.id, (current) => markFailed(current, result.errorCode));
        }
        this.processEntries();
    }

    private async uploadEntry(entry: UploadEntry): Promise<void> {
        const { id } = entry;
        const { appStateChangeCount } = this;
        const controller = new AbortController();
        this.requestsById.set(id, controller);
        this.store.setPercentage(id, 0);
        this.store.updateEntry(id, markUploading);

        const result = await sendEntry(this.options, entry, {
            controller,
            onProgress: (fraction) => this.store.setPercentage(id, Math.floor(fraction * 100)),
        });
        const isCancelled = this.requestsById.get(id) !== controller;
        // A 401 ends the session, and the queue of the next session resumes the entry.
        if (isCancelled || result.type === 'unauthorized') {
            return;
        }
        if (result.type === 'acknowledged') {
            return this.acknowledgeEntry(entry, result.photo);
        }

        this.requestsById.delete(id);
        if (result.type === 'refused') {
            this.store.updateEntry(id, (current) => markRefused(current, result.errorCode));
            this.options.onRefused(entry);
        } else if (result.type === 'offline' || appStateChangeCount !== this.appStateChangeCount) {
            this.store.updateEntry(id, markInterrupted);
        } else {
            this.store.updateEntry(id, (current) => scheduleRetry(current, result.errorCode, Date.now()));
        }
        this.processEntries();
    }

    private async acknowledgeEntry({ id, fileName }: UploadEntry, photo: Photo): Promise<void> {
        // The upload's reply and a refetch of the event can both report the photo.
        if (this.acknowledgedIds.has(id)) {
            return;
        }
        this.acknowledgedIds.add(id);
        this.cancelRequest(id);
        this.store.updateEntry(id, markUploading);
        await this.options.onAcknowledged(photo, this.options.services.photoFiles.getFileUri(fileName));
        if (this.isRunning) {
            this.discardUpload(id);
        }
    }
}
