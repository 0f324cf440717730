import { type ErrorCode, HttpError } from './errors';

const DEFAULT_DELAY_MS = 2000;

const DEFAULT_ERROR_CODES = {
    401: 'invalid_token',
    403: 'access_denied',
    404: 'event_not_found',
    409: 'task_closed',
    413: 'payload_too_large',
    429: 'rate_limited',
    500: 'internal_error',
    503: 'service_unavailable',
} as const;

export type ServerMode =
    | { type: 'normal' }
    /** Applies and answers each request after `delayMs` (default 2000). */
    | { type: 'slow'; delayMs?: number }
    /** Rejects as `fetch` does without a network. */
    | { type: 'unreachable' }
    /** Answers with the API's error body and applies nothing. */
    | { type: 'refusing'; status: keyof typeof DEFAULT_ERROR_CODES; errorCode?: ErrorCode }
    /** Answers with an HTML page and no `Server-Time` header. `status` defaults to 200. */
    | { type: 'captivePortal'; status?: number };

export function createNetworkError(): TypeError {
    return new TypeError('Network request failed');
}

export function createCaptivePortalResponse(status = 200): Response {
    return new Response('<!doctype html><title>Sign in to the Wi-Fi</title>', {
        status,
        headers: { 'Content-Type': 'text/html' },
    });
}

export function createRefusal({ status, errorCode }: Extract<ServerMode, { type: 'refusing' }>): Response {
    return new HttpError(errorCode ?? DEFAULT_ERROR_CODES[status], {}, status).toResponse();
}

/** Resolves after `delayMs`, or rejects as soon as `signal` aborts. */
export function waitForDelay(signal: AbortSignal, delayMs = DEFAULT_DELAY_MS): Promise<void> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
            signal.removeEventListener('abort', handleAbort);
            resolve();
        }, delayMs);

        function handleAbort() {
            clearTimeout(timer);
            reject(signal.reason);
        }

        signal.addEventListener('abort', handleAbort);
    });
}
