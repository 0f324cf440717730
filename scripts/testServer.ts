import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from './paths';
import { getPythonPath } from './python';

const DEFAULT_TEST_DATABASE_URL = 'postgresql://localhost:5432/postgres';
const POLL_INTERVAL_MS = 200;

/** Covers the migrations and the seed, which draws its photos. */
export const STARTUP_TIMEOUT_MS = 240_000;

export interface TestServer {
    /** Has no trailing slash. */
    baseUrl: string;
    /** Stops the process, and deletes its database and storage directory. */
    stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

function createDatabaseUrl(): string {
    const url = new URL(process.env.TEST_DATABASE_URL ?? DEFAULT_TEST_DATABASE_URL);
    url.pathname = `/knipsfest_test_${randomBytes(6).toString('hex')}`;
    return url.href;
}

function isRunning(child: ChildProcess): boolean {
    return child.exitCode === null && child.signalCode === null;
}

async function waitUntilHealthy(baseUrl: string, child: ChildProcess): Promise<boolean> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (isRunning(child) && Date.now() < deadline) {
        const response = await fetch(`${baseUrl}/health/database`).catch(() => null);
        if (response?.ok) {
            return true;
        }
        await sleep(POLL_INTERVAL_MS);
    }
    return false;
}

/** Starts the server's dev entry on a free port, with a new database and a new storage directory. */
export async function startTestServer({ seed = false }: { seed?: boolean } = {}): Promise<TestServer> {
    const pythonPath = getPythonPath();
    const port = await findFreePort();
    const baseUrl = `http://127.0.0.1:${port}`;
    const storageDirectory = await mkdtemp(path.join(tmpdir(), 'knipsfest-storage-'));
    const processOptions = {
        cwd: SERVER_DIRECTORY,
        env: {
            ...process.env,
            DATABASE_URL: createDatabaseUrl(),
            PORT: String(port),
            STORAGE_DIRECTORY: storageDirectory,
            SEED: seed ? '1' : '0',
        },
    };

    const child = spawn(pythonPath, ['-m', 'dev'], processOptions);
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    child.stderr.on('data', (chunk) => (output += chunk));

    async function stop(): Promise<void> {
        if (isRunning(child)) {
            // The data is discarded, so there is nothing for a graceful shutdown to save.
            child.kill('SIGKILL');
            await once(child, 'exit');
        }
        await rm(storageDirectory, { recursive: true });
        await promisify(execFile)(pythonPath, ['-m', 'dev.drop_database'], processOptions);
    }

    if (!(await waitUntilHealthy(baseUrl, child))) {
        // Dropping the database fails too when PostgreSQL is unreachable; `output` already has that cause.
        await stop().catch(() => undefined);
        throw new Error(`The test server did not start. TEST_DATABASE_URL selects PostgreSQL. Output:\n${output}`);
    }
    return { baseUrl, stop };
}
