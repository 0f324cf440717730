import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { components } from '../../../src/api/schema';
import type { Unsubscribe } from '../../../src/services/ports/network';
import { ApiClient, type Reply } from './ApiClient';
import { GREY_JPEG } from './jpeg';
import type { Target } from './targets';

type Schemas = components['schemas'];

const HOUR_MS = 3_600_000;
const TEST_SPACING_MS = 1000 * HOUR_MS;
const MESSAGE_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 20;

/** The hours at which the default event ends and is purged. It starts at hour 0. */
export const END_HOUR = 6;
export const PURGE_HOUR = END_HOUR + 720;

interface UploadOptions {
    uploadId?: string;
    capturedAt?: string;
    content?: Uint8Array<ArrayBuffer>;
}

function requireSuccess<Body>({ status, body }: Reply<Body>): Body {
    if (status >= 300) throw new Error(`an arranging request returned ${status}: ${JSON.stringify(body)}`);
    return body;
}

/** Arranges a test's data through the API alone. Times are hours from the test's own origin. */
export class Scenario {
    private originMs = Date.parse('2030-01-01T12:00:00Z');
    private readonly subscriptions: Unsubscribe[] = [];

    constructor(private readonly target: Target) {}

    get anonymous(): ApiClient {
        return new ApiClient(this.target);
    }

    /** Sets the clock to a new hour 0. It never moves back, so a running job cannot act on a later test's events. */
    async startTest(): Promise<void> {
        this.originMs += TEST_SPACING_MS;
        await this.setClock(0);
    }

    getInstant(hour: number): string {
        return new Date(this.originMs + hour * HOUR_MS).toISOString();
    }

    setClock(hour: number): Promise<void> {
        return this.target.setClock(new Date(this.getInstant(hour)));
    }

    createClient(token: string): ApiClient {
        return new ApiClient(this.target, token);
    }

    async createUser(nickname = 'Jil'): Promise<ApiClient> {
        const session = requireSuccess(await this.anonymous.post<Schemas['Session']>('/sessions', { nickname }));
        return this.createClient(session.token);
    }

    buildEventInput(overrides: object = {}): object {
        const tasks = [{ title: 'Cake time' }, { title: 'Group hug' }];
        return {
            name: 'Wedding',
            startsAt: this.getInstant(0),
            endsAt: this.getInstant(END_HOUR),
            tasks,
            ...overrides,
        };
    }

    /** Creates an event with the host "Lena" and the guest "Jil". It is live unless `overrides` move its start. */
    async createEvent(overrides: object = {}) {
        const host = await this.createUser('Lena');
        const event = requireSuccess(await host.post<Schemas['Event']>('/events', this.buildEventInput(overrides)));
        const { guest, membershipId } = await this.addGuest(event, 'Jil');
        return { host, guest, guestMembershipId: membershipId, event, task: event.tasks[0] };
    }

    async addGuest(event: Schemas['Event'], nickname = 'Guest') {
        const guest = await this.createUser(nickname);
        const reply = await guest.post<Schemas['Event']>('/events/join', { code: event.joinCode });
        return { guest, membershipId: requireSuccess(reply).membershipId };
    }

    async sendUpload(author: ApiClient, task: Schemas['Task'], options: UploadOptions = {}) {
        const form = new FormData();
        form.append('file', new Blob([options.content ?? GREY_JPEG], { type: 'image/jpeg' }), 'photo.jpg');
        form.append('uploadId', options.uploadId ?? randomUUID());
        form.append('capturedAt', options.capturedAt ?? (await this.getServerTime()));
        return author.post<Schemas['Photo']>(`/tasks/${task.id}/photos`, form);
    }

    async addPhoto(author: ApiClient, task: Schemas['Task'], options: UploadOptions = {}): Promise<Schemas['Photo']> {
        return requireSuccess(await this.sendUpload(author, task, options));
    }

    /** Adds a new guest's photo to the event's first task, with one new guest's rating for each of `stars`. */
    async addRatedPhoto(event: Schemas['Event'], stars: number[]): Promise<Schemas['Photo']> {
        const [task] = event.tasks;
        if (!task) throw new Error(`event ${event.id} has no task`);
        const photo = await this.addPhoto((await this.addGuest(event)).guest, task);
        for (const starCount of stars) {
            const { guest } = await this.addGuest(event);
            requireSuccess(await guest.put(`/photos/${photo.id}/rating`, { stars: starCount }));
        }
        return photo;
    }

    /** Records the user's live updates from now on. The result waits until one of them equals `expectedMessage`. */
    async recordMessages({ token = '' }: ApiClient): Promise<(expectedMessage: object) => Promise<void>> {
        const messages: object[] = [];
        this.subscriptions.push(await this.target.subscribe(token, (message) => messages.push(message)));
        return async (expectedMessage) => {
            const deadline = Date.now() + MESSAGE_TIMEOUT_MS;
            const matcher = expect.arrayContaining([expectedMessage]);
            while (!matcher.asymmetricMatch(messages) && Date.now() < deadline) await sleep(POLL_INTERVAL_MS);
            expect(messages).toContainEqual(expectedMessage);
        };
    }

    closeSubscriptions(): void {
        this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    }

    private async getServerTime(): Promise<string> {
        return (await this.anonymous.get('/health')).headers.get('Server-Time') ?? '';
    }
}
