import type { HttpTransport, LiveMessage, Unsubscribe } from '../../src/services/ports/network';
import { requireMembership } from './access';
import { parseBody } from './FieldReader';
import * as fixtures from './fixtures';
import { createCaptivePortalResponse, createNetworkError, createRefusal, type ServerMode, waitForDelay } from './modes';
import { deleteEvent, endMembership, removePhoto } from './mutations';
import { finalizeDueEvents } from './ranking';
import type { EventRecord, MembershipRecord, PhotoRecord, Schemas, UserRecord } from './records';
import { type ParsedRequest, routeRequest } from './router';
import { serializeEvent } from './serializers';
import { Store } from './Store';
import { formatInstant, type Instant, toEpochMs } from './time';

export type LoggedRequest = ParsedRequest;

const ANY_REQUEST = /./;

/**
 * The API in memory, for tests. It ignores the request's host, and has no image processing, signing or rate limits.
 * A `requestPattern` is matched against the method and the path, as in "POST /events/join".
 */
export class InMemoryServer implements HttpTransport {
    /** Every request in order of arrival, including those that a mode kept from being applied. */
    readonly requests: LoggedRequest[] = [];
    private readonly store = new Store();
    private mode: ServerMode = { type: 'normal' };
    private modePattern = ANY_REQUEST;
    private droppedReplyPattern: RegExp | null = null;
    private delayedReply: { requestPattern: RegExp; delayMs: number } | null = null;

    async fetch(request: Request): Promise<Response> {
        const { pathname: path, searchParams } = new URL(request.url);
        const requestLine = `${request.method} ${path}`;
        const mode: ServerMode = this.modePattern.test(requestLine) ? this.mode : { type: 'normal' };
        const token = request.headers.get('Authorization')?.replace(/^Bearer /, '') ?? null;
        const parsedRequest = { method: request.method, path, searchParams, token, body: await parseBody(request) };
        this.requests.push(parsedRequest);

        if (request.signal.aborted) throw request.signal.reason;
        if (mode.type === 'unreachable') throw createNetworkError();
        if (mode.type === 'captivePortal') return createCaptivePortalResponse(mode.status);
        if (mode.type === 'slow') await waitForDelay(request.signal, mode.delayMs);

        const response = mode.type === 'refusing' ? createRefusal(mode) : await routeRequest(this.store, parsedRequest);
        if (this.droppedReplyPattern?.test(requestLine)) {
            this.droppedReplyPattern = null;
            throw createNetworkError();
        }
        response.headers.set('Server-Time', formatInstant(this.store.now));
        if (this.delayedReply?.requestPattern.test(requestLine)) {
            const { delayMs } = this.delayedReply;
            this.delayedReply = null;
            await waitForDelay(request.signal, delayMs);
        }
        return response;
    }

    /** Calls `listener` with the user's live updates, synchronously and uncoalesced. They are lost while unreachable. */
    subscribe(token: string, listener: (message: LiveMessage) => void): Unsubscribe {
        return this.store.subscribe({
            token,
            listener: (message) => {
                const isUnreachable = this.mode.type === 'unreachable' && this.modePattern === ANY_REQUEST;
                if (!isUnreachable) listener(message);
            },
        });
    }

    /** The clock runs on from `now`, following `Date.now()`, so Jest's fake timers drive it. */
    setClock(now: Instant): void {
        this.store.clockOffsetMs = toEpochMs(now) - Date.now();
    }

    getNow(): Date {
        return new Date(this.store.now);
    }

    /** Replaces the previous mode. Requests that do not match `requestPattern` are answered normally. */
    setMode(mode: ServerMode, requestPattern = ANY_REQUEST): void {
        this.mode = mode;
        this.modePattern = requestPattern;
    }

    /** Applies the next request that matches `requestPattern`, then rejects it with a network error. */
    dropNextReply(requestPattern = ANY_REQUEST): void {
        this.droppedReplyPattern = requestPattern;
    }

    /** Applies the next request that matches `requestPattern` at once, and delivers its reply after `delayMs`. */
    delayNextReply(requestPattern: RegExp, delayMs: number): void {
        this.delayedReply = { requestPattern, delayMs };
    }

    findRequests(requestPattern: RegExp): LoggedRequest[] {
        return this.requests.filter(({ method, path }) => requestPattern.test(`${method} ${path}`));
    }

    // The methods below arrange and inspect state. They check no rule, ignore the mode and send live updates.
    // Winners are fixed by the first request after `endsAt`, so add an ended event's photos and ratings before it.

    createUser(options: fixtures.UserOptions = {}): UserRecord {
        return fixtures.createUser(this.store, options);
    }

    createEvent(options: fixtures.EventOptions = {}): EventRecord {
        return fixtures.createEvent(this.store, options);
    }

    /** Returns the user's membership, creating it if needed. `user` defaults to a new guest. */
    addMember(event: EventRecord, user?: UserRecord): MembershipRecord {
        return fixtures.addMember(this.store, event, user);
    }

    addPhoto(options: fixtures.PhotoOptions): PhotoRecord {
        return fixtures.addPhoto(this.store, options);
    }

    addRating(options: fixtures.RatingOptions): void {
        fixtures.addRating(this.store, options);
    }

    addReport(options: fixtures.ReportOptions): void {
        fixtures.addReport(this.store, options);
    }

    removeMember(event: EventRecord, user: UserRecord): void {
        finalizeDueEvents(this.store);
        endMembership(this.store, requireMembership(event, user), 'removed');
    }

    removePhoto(photo: PhotoRecord): void {
        finalizeDueEvents(this.store);
        removePhoto(this.store, photo);
    }

    deleteEvent(event: EventRecord): void {
        deleteEvent(this.store, event);
    }

    getUsers(): UserRecord[] {
        return [...this.store.users];
    }

    getEvents(): EventRecord[] {
        return this.store.existingEvents;
    }

    /** Returns the body that `GET /events/{eventId}` gives `user`. */
    getEventResponse(event: EventRecord, user: UserRecord): Schemas['Event'] {
        finalizeDueEvents(this.store);
        return serializeEvent(requireMembership(event, user), this.store.now);
    }
}
