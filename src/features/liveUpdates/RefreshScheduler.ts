import type { EventChange } from '../../services/ports';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration';

const MIN_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Every member gets a message at the same instant, so even the first refresh is spread out. */
export const MAX_FIRST_REFRESH_DELAY_MS = 1.5 * SECOND_MS;

// In a large event both times grow with the member count, which bounds the requests of all phones together: 40 a second
// after a quiet period, and about 13 a second while changes keep coming.
const FIRST_REFRESH_DELAY_PER_MEMBER_MS = 25;
const REFRESH_INTERVAL_PER_MEMBER_MS = 50;

/** Keeps the screen correct when the socket is down or a message was lost. */
export const POLL_INTERVAL_MS = MINUTE_MS;

/** The scope of Home, which shows every event. Any other scope is an event id. */
export const EVENT_LIST_SCOPE = 'eventList';

export const ALL_CHANGES: EventChange[] = ['event', 'photos', 'ratings', 'memberships', 'reports'];

type Timer = ReturnType<typeof setTimeout>;

function pickFirstDelayMs(memberCount: number): number {
    return Math.random() * Math.max(MAX_FIRST_REFRESH_DELAY_MS, memberCount * FIRST_REFRESH_DELAY_PER_MEMBER_MS);
}

function pickIntervalMs(memberCount: number): number {
    return (1 + Math.random()) * Math.max(MIN_REFRESH_INTERVAL_MS, memberCount * REFRESH_INTERVAL_PER_MEMBER_MS);
}

/** Collects changes per scope, and refreshes only the scope in front, at a bounded rate. */
export class RefreshScheduler {
    private readonly changesByScope = new Map<string, Set<EventChange>>();
    private frontScope: string | null = null;
    /** Runs during the first delay and during the interval after each refresh. */
    private refreshTimer: Timer | undefined;
    private pollTimer: Timer | undefined;

    constructor(
        private readonly refreshScope: (scope: string, changes: EventChange[]) => void,
        private readonly getMemberCount: (scope: string) => number,
    ) {}

    addChanges(scope: string, changes: EventChange[]): void {
        this.changesByScope.set(scope, new Set([...(this.changesByScope.get(scope) ?? []), ...changes]));
        if (scope === this.frontScope) {
            this.refreshTimer ??= setTimeout(() => this.refreshFront(), pickFirstDelayMs(this.getMemberCount(scope)));
        }
    }

    /** A scope that comes to the front gets its collected changes at once. Null stops all timers. */
    setFrontScope(scope: string | null): void {
        if (scope === this.frontScope) {
            return;
        }
        this.frontScope = scope;
        clearTimeout(this.refreshTimer);
        this.restartPollTimer();
        this.refreshFront();
    }

    private restartPollTimer(): void {
        const scope = this.frontScope;
        clearTimeout(this.pollTimer);
        if (scope !== null) {
            this.pollTimer = setTimeout(() => {
                this.addChanges(scope, ALL_CHANGES);
                this.restartPollTimer();
            }, POLL_INTERVAL_MS);
        }
    }

    private refreshFront(): void {
        const scope = this.frontScope;
        const changes = scope === null ? undefined : this.changesByScope.get(scope);
        this.refreshTimer = undefined;
        if (scope === null || changes === undefined) {
            return;
        }
        this.refreshTimer = setTimeout(() => this.refreshFront(), pickIntervalMs(this.getMemberCount(scope)));
        this.changesByScope.delete(scope);
        this.refreshScope(scope, [...changes]);
    }
}
