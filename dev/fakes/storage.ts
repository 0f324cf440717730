import type { KeyValueStorage, TokenStorage } from '../../src/services/ports';

/** The disk that the fake storage, resizer and photo files share. */
export class FakeDisk {
    isFull = false;
    availableByteCount = 8_000_000_000;

    requireFreeSpace(): void {
        if (this.isFull) {
            throw new Error('ENOSPC: no space left on device');
        }
    }
}

export class FakeKeyValueStorage implements KeyValueStorage {
    readonly values = new Map<string, string>();

    constructor(private readonly disk = new FakeDisk()) {}

    get(key: string): string | undefined {
        return this.values.get(key);
    }

    set(key: string, value: string): void {
        this.disk.requireFreeSpace();
        this.values.set(key, value);
    }

    remove(key: string): void {
        this.values.delete(key);
    }
}

export class FakeTokenStorage implements TokenStorage {
    token: string | null = null;
    /** While true, reading and writing reject, as the keychain does before the first unlock. */
    isLocked = false;

    async readToken(): Promise<string | null> {
        this.requireUnlocked();
        return this.token;
    }

    async writeToken(token: string): Promise<void> {
        this.requireUnlocked();
        this.token = token;
    }

    async deleteToken(): Promise<void> {
        this.token = null;
    }

    private requireUnlocked(): void {
        if (this.isLocked) {
            throw new Error('The keychain is locked');
        }
    }
}
