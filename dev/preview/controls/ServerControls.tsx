import { format } from 'date-fns/format';
import { useEffect, useState } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/duration';
import { clearAppData, tokenStorage } from '../services/storage';

const RETRY_DELAY_MS = 2_000;

const CLOCK_STEPS = [
    { label: '+10 min', durationMs: 10 * MINUTE_MS },
    { label: '+1 hour', durationMs: HOUR_MS },
    { label: '+1 day', durationMs: DAY_MS },
    { label: '+30 days', durationMs: 30 * DAY_MS },
];

interface TestLogin {
    nickname: string;
    description: string;
    token: string;
}

interface ServerState {
    logins: TestLogin[];
    /** The server's clock minus the browser's. */
    clockOffsetMs: number;
}

async function fetchServerState(apiBaseUrl: string): Promise<ServerState> {
    const response = await fetch(`${apiBaseUrl}/dev/logins`);
    if (!response.ok) {
        throw new Error(`GET /dev/logins failed with status ${response.status}`);
    }
    const serverTime = Date.parse(response.headers.get('Server-Time') ?? '');
    const { items }: { items: TestLogin[] } = await response.json();
    return { logins: items, clockOffsetMs: serverTime - Date.now() };
}

async function setServerClockOffset(apiBaseUrl: string, clockOffsetMs: number): Promise<void> {
    await fetch(`${apiBaseUrl}/dev/clock`, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ now: new Date(Date.now() + clockOffsetMs).toISOString() }),
    });
}

export interface ServerControlsProps {
    apiBaseUrl: string;
    onRestart(): void;
}

export function ServerControls({ apiBaseUrl, onRestart }: ServerControlsProps) {
    const [serverState, setServerState] = useState<ServerState | null>(null);
    const [browserNow, setBrowserNow] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => setBrowserNow(Date.now()), 1_000);
        return () => clearInterval(timer);
    }, []);

    useEffect(() => {
        let retryTimer: ReturnType<typeof setTimeout>;

        // The server may still be migrating and seeding when the page opens.
        function loadServerState(): void {
            fetchServerState(apiBaseUrl).then(setServerState, () => {
                retryTimer = setTimeout(loadServerState, RETRY_DELAY_MS);
            });
        }

        loadServerState();
        return () => clearTimeout(retryTimer);
    }, [apiBaseUrl]);

    async function switchUser(token: string | null): Promise<void> {
        await clearAppData();
        if (token !== null) {
            await tokenStorage.writeToken(token);
        }
        onRestart();
    }

    async function changeClockOffset(clockOffsetMs: number): Promise<void> {
        await setServerClockOffset(apiBaseUrl, clockOffsetMs);
        setServerState(await fetchServerState(apiBaseUrl));
        onRestart();
    }

    if (serverState === null) {
        return (
            <section>
                <p role='status'>Waiting for {apiBaseUrl}. Test logins and the clock work only on localhost.</p>
            </section>
        );
    }
    const { logins, clockOffsetMs } = serverState;
    return (
        <>
            <section>
                <h2>Test logins</h2>
                {logins.map(({ nickname, description, token }) => (
                    <button key={token} className='wide' onClick={() => switchUser(token)}>
                        {nickname} <small>{description}</small>
                    </button>
                ))}
                <button className='wide' onClick={() => switchUser(null)}>
                    New user <small>A fresh install that opens at Welcome</small>
                </button>
            </section>
            <section>
                <h2>Server clock: {format(browserNow + clockOffsetMs, 'EEE d MMM, HH:mm')}</h2>
                {CLOCK_STEPS.map(({ label, durationMs }) => (
                    <button key={label} onClick={() => changeClockOffset(clockOffsetMs + durationMs)}>
                        {label}
                    </button>
                ))}
                <button onClick={() => changeClockOffset(0)}>Real time</button>
                <p>Winners stay final and purged photos stay deleted when the clock goes back.</p>
            </section>
        </>
    );
}
