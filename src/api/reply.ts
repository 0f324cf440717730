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

/** On Android, Expo's `text()` resolves with the bytes received so far when the connection drops or is aborted. */
async function readCompleteBody(response: Response): Promise<string> {
    const body = await response.text();
    if (response.status !== 204 && response.headers.get('Content-Type')?.startsWith('application/json')) {
        // Throws for a truncated body.
        JSON.parse(body);
    }
    return body;
}

/** Reads a whole reply within `timeoutMs`, or rejects with a `NetworkError`. */
export async function fetchReply(transport: HttpTransport, request: Request, timeoutMs: number): Promise<Reply> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
        const response = await transport.fetch(new Request(request, { signal: controller.signal }));
        return { status: response.status, headers: response.headers, body: await readCompleteBody(response) };
    } catch (cause) {
        throw new NetworkError(`${request.method} ${request.url} received no reply`, { cause });
    } finally {
        clearTimeout(timer);
    }
}
