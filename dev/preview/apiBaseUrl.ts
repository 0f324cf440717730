const STORAGE_KEY = 'preview.apiBaseUrl';
const DEFAULT_PORT = 8000;

/** Reads `?api=` and remembers it. A build-time variable would go stale in Metro's cache. */
export function resolveApiBaseUrl(): string {
    const requestedUrl = new URLSearchParams(location.search).get('api');
    if (requestedUrl) {
        localStorage.setItem(STORAGE_KEY, new URL(requestedUrl).origin);
    }
    return localStorage.getItem(STORAGE_KEY) ?? `http://${location.hostname}:${DEFAULT_PORT}`;
}
