import type { Unsubscribe } from './network';

/** `denied` means that the system no longer asks, and only its settings can grant the permission. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permission {
    getStatus(): Promise<PermissionStatus>;
    request(): Promise<PermissionStatus>;
}

export interface Sharing {
    shareFile(uri: string, mimeType: 'image/jpeg' | 'application/zip'): Promise<void>;
    shareText(text: string): Promise<void>;
    copyText(text: string): Promise<void>;
}

export interface Printing {
    /** Renders `html` to an A4 PDF and opens the print dialog. Resolves also when the user cancels. */
    printHtml(html: string): Promise<void>;
}

export interface SystemSettings {
    openSettings(): Promise<void>;
    /** The user's preferred language codes, such as `de`, most preferred first. */
    getLanguageCodes(): string[];
    /** Prevents the automatic screen lock until the returned function is called. */
    keepScreenAwake(): Unsubscribe;
}

export interface Links {
    getInitialUrl(): Promise<string | null>;
    subscribe(listener: (url: string) => void): Unsubscribe;
    openWebPage(url: string): Promise<void>;
}
