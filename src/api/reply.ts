import type { HttpTransport } from '../services/ports';
import { NetworkError } from './errors';

export interface Reply {
    status: number;
    headers: Headers;
    body: string;
}

/** Returns the reply's `Server-Time` in milliseconds, or null when the reply is not from the API. */
export function getServerTime(reply: Reply): number | null {
    const serverTime = Date.parse(reply.headers.get('Server-Time') ?? '');
    return Number.isNaN(serverTime) ? null : serverTime;
}

/** Reads a whole reply within `timeoutMs`, or rejects with a `NetworkError`. */
export async function fetchReply(transport: HttpTransport, request: Request, timeoutMs: number): Promise<Reply> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
        const response = await transport.fetch(new Request(request, { signal: controller.signal }));
        return { status: response.status, headers: response.headers, body: await response.text() };
    } catch (cause) {
        throw new NetworkError(`${request.method} ${request.url} received no reply`, { cause });
    } finally {
        clearTimeout(timer);
    }
}
