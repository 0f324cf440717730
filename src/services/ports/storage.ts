/** Synchronous storage that survives restarts. `set` throws when the disk is full. */
export interface KeyValueStorage {
    get(key: string): string | undefined;
    set(key: string, value: string): void;
    remove(key: string): void;
}

/** Holds the session token, which is the user's only identity. */
export interface TokenStorage {
    /** Resolves to null when no token is stored. Rejects when the keychain cannot be read. */
    readToken(): Promise<string | null>;
    writeToken(token: string): Promise<void>;
    deleteToken(): Promise<void>;
}
