export type Unsubscribe = () => void;

export interface NetworkStatus {
    /** Calls `listener` with the current state, which may be asynchronous, and then on every change. */
    subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface HttpTransport {
    /** Resolves for every HTTP status. Rejects when no response arrives or `request.signal` aborts. */
    fetch(request: Request): Promise<Response>;
}

export type EventChange = 'event' | 'photos' | 'ratings' | 'memberships' | 'reports';

export type LiveMessage =
    | { type: 'event_changed'; eventId: string; changes: EventChange[]; removedPhotoIds: string[] }
    | { type: 'access_revoked'; eventId: string }
    | { type: 'event_deleted'; eventId: string };

export interface LiveUpdateListener {
    onMessage(message: LiveMessage): void;
    /** Called when a connection follows a disconnect or a failed attempt: messages may have been lost. */
    onReconnect(): void;
}

export interface LiveUpdates {
    /** Keeps a socket open, reconnecting as needed, until the returned function is called. */
    connect(token: string, listener: LiveUpdateListener): Unsubscribe;
}
