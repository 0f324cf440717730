import type { EventChange, LiveMessage, Unsubscribe } from '../../src/services/ports/network';
import type { EventRecord, UserRecord } from './records';

const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const JOIN_CODE_LENGTH = 6;

interface Subscription {
    token: string;
    listener(message: LiveMessage): void;
}

/** The server's whole state: records, clock and live update subscriptions. */
export class Store {
    readonly users = new Set<UserRecord>();
    /** Includes deleted events, which answer `event_deleted`. */
    readonly events: EventRecord[] = [];
    clockOffsetMs = 0;
    private readonly subscriptions = new Set<Subscription>();
    private idCount = 0;

    get now(): number {
        return Date.now() + this.clockOffsetMs;
    }

    get existingEvents(): EventRecord[] {
        return this.events.filter((event) => !event.isDeleted);
    }

    /** Returns sequential UUIDs, so that a test sees the same ids in every run. */
    createId(): string {
        this.idCount += 1;
        return `00000000-0000-4000-9000-${String(this.idCount).padStart(12, '0')}`;
    }

    createJoinCode(): string {
        function pickCharacter(): string {
            return JOIN_CODE_ALPHABET.charAt(Math.floor(Math.random() * JOIN_CODE_ALPHABET.length));
        }

        return Array.from({ length: JOIN_CODE_LENGTH }, pickCharacter).join('');
    }

    subscribe(subscription: Subscription): Unsubscribe {
        this.subscriptions.add(subscription);
        return () => this.subscriptions.delete(subscription);
    }

    sendToUser(user: UserRecord, message: LiveMessage): void {
        for (const { token, listener } of this.subscriptions) {
            if (token === user.token) listener(message);
        }
    }

    sendToMembers(event: EventRecord, message: LiveMessage): void {
        for (const membership of event.memberships) {
            if (!membership.isRemoved) this.sendToUser(membership.user, message);
        }
    }

    publishChanges(event: EventRecord, changes: EventChange[], removedPhotoIds: string[] = []): void {
        this.sendToMembers(event, { type: 'event_changed', eventId: event.id, changes, removedPhotoIds });
    }
}
