import { randomUUID } from 'node:crypto';
import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../src/api/schema';
import type { Event, Photo, Schemas } from '../../src/api/types';
import { HOUR_MS } from '../../src/utils/duration';
import { createJpeg } from './images';

type Instant = Date | string | number;

const DEFAULT_TASKS = [{ title: 'The first dance' }, { title: 'Best dance move' }, { title: 'Light and shadow' }];

export interface TestUser {
    nickname: string;
    token: string;
    /** The typed client, authenticated as this user. A status other than 2xx rejects. */
    client: Client<paths>;
}

export interface EventOptions {
    name?: string;
    /** Default: an hour before the server's time. */
    startsAt?: Instant;
    /** Default: 6 hours after `startsAt`. */
    endsAt?: Instant;
    tasks?: Schemas['TaskInput'][];
}

async function fetchOrThrow(input: Request | string, options?: RequestInit): Promise<Response> {
    const response = await fetch(input, options);
    if (!response.ok) {
        throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
    }
    return response;
}

async function getBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
    const { data } = await request;
    if (data === undefined) {
        throw new Error('The response has no body');
    }
    return data;
}

function formatInstant(instant: Instant): string {
    return new Date(instant).toISOString();
}

/** Arranges state on the real server through its HTTP API. */
export class TestApi {
    constructor(readonly baseUrl: string) {}

    /** Resolves to the server's time in milliseconds. */
    async getNow(): Promise<number> {
        const response = await fetchOrThrow(`${this.baseUrl}/health`);
        return Date.parse(response.headers.get('Server-Time') ?? '');
    }

    /** The clock runs on from `now`. An open app learns of it with its next response. */
    async setClock(now: Instant): Promise<void> {
        await fetchOrThrow(`${this.baseUrl}/dev/clock`, {
            method: 'PUT',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ now: formatInstant(now) }),
        });
    }

    async createUser(nickname: string): Promise<TestUser> {
        const { token } = await getBody(this.createApiClient().POST('/sessions', { body: { nickname } }));
        return { nickname, token, client: this.createApiClient(token) };
    }

    /** Resolves to the seed's test logins, which only the screenshots project has. */
    async getLogins(): Promise<TestUser[]> {
        const response = await fetchOrThrow(`${this.baseUrl}/dev/logins`);
        const { items }: { items: Omit<TestUser, 'client'>[] } = await response.json();
        return items.map((login) => ({ ...login, client: this.createApiClient(login.token) }));
    }

    async createEvent(host: TestUser, options: EventOptions = {}): Promise<Event> {
        const { name = 'Lena & Jonas', tasks = DEFAULT_TASKS } = options;
        const startsAt = formatInstant(options.startsAt ?? (await this.getNow()) - HOUR_MS);
        const endsAt = formatInstant(options.endsAt ?? Date.parse(startsAt) + 6 * HOUR_MS);
        return getBody(host.client.POST('/events', { body: { name, startsAt, endsAt, tasks } }));
    }

    joinEvent(user: TestUser, event: Pick<Event, 'joinCode'>): Promise<Event> {
        return getBody(user.client.POST('/events/join', { body: { code: event.joinCode } }));
    }

    /** Creates a user who has joined `event`. */
    async createGuest(nickname: string, event: Pick<Event, 'joinCode'>): Promise<TestUser> {
        const guest = await this.createUser(nickname);
        await this.joinEvent(guest, event);
        return guest;
    }

    async listEvents(user: TestUser): Promise<Event[]> {
        return (await getBody(user.client.GET('/events'))).items;
    }

    getEvent(user: TestUser, { id }: Pick<Event, 'id'>): Promise<Event> {
        return getBody(user.client.GET('/events/{eventId}', { params: { path: { eventId: id } } }));
    }

    /** Resolves to the newest 100 photos. */
    async listPhotos(user: TestUser, { id }: Pick<Event, 'id'>): Promise<Photo[]> {
        const params = { path: { eventId: id }, query: { limit: 100 } };
        return (await getBody(user.client.GET('/events/{eventId}/photos', { params }))).items;
    }

    async uploadPhoto(author: TestUser, task: { id: string }, jpeg: Buffer = createJpeg()): Promise<Photo> {
        const body = new FormData();
        body.append('uploadId', randomUUID());
        body.append('capturedAt', formatInstant(await this.getNow()));
        body.append('file', new File([new Uint8Array(jpeg)], 'photo.jpg', { type: 'image/jpeg' }));
        const headers = { Authorization: `Bearer ${author.token}` };
        const response = await fetchOrThrow(`${this.baseUrl}/tasks/${task.id}/photos`, {
            method: 'POST',
            headers,
            body,
        });
        return response.json();
    }

    ratePhoto(rater: TestUser, { id }: Pick<Photo, 'id'>, stars: number): Promise<Photo> {
        const params = { path: { photoId: id } };
        return getBody(rater.client.PUT('/photos/{photoId}/rating', { params, body: { stars } }));
    }

    /** Downloads one of the seed's photos, for screenshots that need a realistic picture. */
    async getSeedPhoto(index: number): Promise<Buffer> {
        for (const login of await this.getLogins()) {
            const event = (await this.listEvents(login)).find(({ photoCount }) => photoCount > index);
            const photo = event && (await this.listPhotos(login, event))[index];
            if (photo) {
                const response = await fetchOrThrow(this.baseUrl + photo.mediumUrl);
                return Buffer.from(await response.arrayBuffer());
            }
        }
        throw new Error(`No seeded event has a photo at index ${index}`);
    }

    private createApiClient(token?: string): Client<paths> {
        const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
        return createClient<paths>({ baseUrl: this.baseUrl, headers, fetch: (request) => fetchOrThrow(request) });
    }
}
