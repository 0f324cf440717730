import type {
    HttpTransport,
    LiveMessage,
    LiveUpdateListener,
    LiveUpdates,
    NetworkStatus,
    Unsubscribe,
} from '../../src/services/ports';
import { Emitter } from '../Emitter';
import type { InMemoryServer } from '../InMemoryServer';

/** One phone's connection. For a connection on which nothing passes, set a mode on the server instead. */
export class FakeNetworkStatus implements NetworkStatus {
    isConnected = true;
    readonly changes = new Emitter<boolean>();

    subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
        listener(this.isConnected);
        return this.changes.subscribe(listener);
    }

    setConnected(isConnected: boolean): void {
        this.isConnected = isConnected;
        this.changes.emit(isConnected);
    }

    requireConnection(): void {
        if (!this.isConnected) {
            throw new TypeError('Network request failed');
        }
    }
}

export class FakeHttpTransport implements HttpTransport {
    constructor(
        private readonly server: HttpTransport,
        private readonly network: FakeNetworkStatus,
    ) {}

    async fetch(request: Request): Promise<Response> {
        this.network.requireConnection();
        const response = await this.server.fetch(request);
        this.network.requireConnection();
        return response;
    }
}

export class FakeLiveUpdates implements LiveUpdates {
    /** While true, messages are lost although HTTP works. */
    isSocketDown = false;
    private readonly listeners = new Set<LiveUpdateListener>();

    constructor(
        private readonly server: InMemoryServer,
        private readonly network: FakeNetworkStatus,
    ) {
        network.changes.subscribe(() => this.reportReconnect());
    }

    get connectionCount(): number {
        return this.listeners.size;
    }

    connect(token: string, listener: LiveUpdateListener): Unsubscribe {
        this.listeners.add(listener);
        const unsubscribe = this.server.subscribe(token, (message) => this.sendMessage(message, [listener]));
        return () => {
            this.listeners.delete(listener);
            unsubscribe();
        };
    }

    sendMessage(message: LiveMessage, listeners = [...this.listeners]): void {
        if (this.isReceiving()) {
            listeners.forEach((listener) => listener.onMessage(message));
        }
    }

    reportReconnect(): void {
        if (this.isReceiving()) {
            this.listeners.forEach((listener) => listener.onReconnect());
        }
    }

    private isReceiving(): boolean {
        return this.network.isConnected && !this.isSocketDown;
    }
}
