export interface ApiAddressSources {
    /** `API_BASE_URL` at build time. */
    configuredUrl?: string;
    /** The host and port of the Metro server that the bundle came from. A release build has none. */
    metroHost?: string;
    devServerPort: string;
}

/** Without a configured address, a development build talks to the dev server on Metro's machine. */
export function resolveApiBaseUrl({ configuredUrl, metroHost, devServerPort }: ApiAddressSources): string {
    if (metroHost === undefined && !configuredUrl?.startsWith('https://')) {
        throw new Error(`API_BASE_URL (${configuredUrl}) must start with https:// in a release build`);
    }
    if (configuredUrl) {
        return configuredUrl.replace(/\/+$/, '');
    }
    return `http://${new URL(`http://${metroHost}`).hostname}:${devServerPort}`;
}
