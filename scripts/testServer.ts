import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { waitUntilHealthy } from './health';
import { PYTHON_SCRIPT_PATH } from './paths';

const DEFAULT_TEST_DATABASE_URL = 'postgresql://localhost:5432/postgres';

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

/** Starts the server's dev entry on a free port, with a new database and a new storage directory. */
export async function startTestServer({ seed = false }: { seed?: boolean } = {}): Promise<TestServer> {
    const port = await findFreePort();
    const baseUrl = `http://127.0.0.1:${port}`;
    const storageDirectory = await mkdtemp(path.join(tmpdir(), 'knipsfest-storage-'));
    const processOptions = {
        env: {
            ...process.env,
            DATABASE_URL: createDatabaseUrl(),
            LISTEN_ADDRESS: '127.0.0.1',
            PORT: String(port),
            STORAGE_DIRECTORY: storageDirectory,
            SEED: seed ? '1' : '0',
        },
    };

    const child = spawn(PYTHON_SCRIPT_PATH, ['-m', 'dev'], processOptions);
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    child.stderr.on('data', (chunk) => (output += chunk));

    async function stopServer(): Promise<void> {
        if (isRunning(child)) {
            // The data is discarded, so there is nothing for a graceful shutdown to save.
            child.kill('SIGKILL');
            await once(child, 'exit');
        }
        await rm(storageDirectory, { recursive: true });
        await promisify(execFile)(PYTHON_SCRIPT_PATH, ['-m', 'dev.drop_database'], processOptions);
    }

    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    if (!(await waitUntilHealthy(`${baseUrl}/health/database`, () => isRunning(child) && Date.now() < deadline))) {
        // Dropping the database fails too when PostgreSQL is unreachable; `output` already has that cause.
        await stopServer().catch(() => undefined);
        throw new Error(`The test server did not start. TEST_DATABASE_URL selects PostgreSQL. Output:\n${output}`);
    }
    return { baseUrl, stop: stopServer };
}
