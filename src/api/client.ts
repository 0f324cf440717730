import createClient, { type Client } from 'openapi-fetch';

import type { AppServices } from '../services/ports';
import type { Connectivity } from './connectivity';
import { ApiError, NetworkError } from './errors';
import { fetchReply, getServerTime, type Reply } from './reply';
import type { paths } from './schema';
import type { ServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiOptions {
    services: Pick<AppServices, 'apiBaseUrl' | 'httpTransport'>;
    serverClock: ServerClock;
    connectivity: Connectivity;
    token: string | null;
    onUnauthorized(): void;
}

/** Every request rejects with an `ApiError` or a `NetworkError` unless it succeeds. */
export interface Api extends Client<paths> {
    /** For transfers that do not go through the typed client. */
    authorizationHeaders: Record<string, string>;
    /** Applies the client's handling to the reply of such a transfer, which started at the phone's time `sentAt`. */
    checkReply(reply: Reply, sentAt: number): void;
}

export function createApi({ services, serverClock, connectivity, token, onUnauthorized }: ApiOptions): Api {
    const authorizationHeaders: Record<string, string> = token === null ? {} : { Authorization: `Bearer ${token}` };

    function checkReply(reply: Reply, sentAt: number) {
        const serverTime = getServerTime(reply);
        if (serverTime === null) {
            throw new NetworkError(`Reply with status ${reply.status} has no Server-Time header`);
        }
        serverClock.addSample({ serverTime, sentAt, receivedAt: Date.now() });
        connectivity.reportReply();
        if (reply.status === 401 && token !== null) {
            onUnauthorized();
        }
        if (reply.status >= 400) {
            throw new ApiError(reply.status, JSON.parse(reply.body));
        }
    }

    async function sendRequest(request: Request): Promise<Response> {
        const sentAt = Date.now();
        try {
            const reply = await fetchReply(services.httpTransport, request, REQUEST_TIMEOUT_MS);
            checkReply(reply, sentAt);
            return new Response(reply.body || null, { status: reply.status });
        } catch (error) {
            if (error instanceof NetworkError) {
                void connectivity.probeApi();
            }
            throw error;
        }
    }

    const client = createClient<paths>({
        baseUrl: services.apiBaseUrl,
        headers: authorizationHeaders,
        fetch: sendRequest,
    });
    return { ...client, authorizationHeaders, checkReply };
}

/** Resolves to the body of a request that has one. */
export async function getData<Data>(request: Promise<{ data?: Data; response: Response }>): Promise<Data> {
    const { data, response } = await request;
    if (data === undefined) {
        throw new Error(`Reply with status ${response.status} has no body`);
    }
    return data;
}

/** Follows `nextCursor` to the end of a list. */
export async function fetchAllPages<Item>(
    fetchPage: (cursor: string | undefined) => Promise<{ items: Item[]; nextCursor?: string | null }>,
): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
        const page = await fetchPage(cursor);
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return items;
}

export const MAX_PAGE_SIZE = 100;
