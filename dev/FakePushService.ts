import type { PushService, Unsubscribe } from '../src/services/ports';
import { Emitter } from './Emitter';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** Returns a fixed token and fires a reminder on demand. */
export class FakePushService implements PushService {
    /** Null simulates a phone without push. */
    token: string | null = FAKE_PUSH_TOKEN;
    private readonly reminders = new Emitter<{ eventId: string }>();

    async register(): Promise<string | null> {
        return this.token;
    }

    onReminder(callback: (reminder: { eventId: string }) => void): Unsubscribe {
        return this.reminders.subscribe(callback);
    }

    fireReminder(eventId: string): void {
        this.reminders.emit({ eventId });
    }
}
