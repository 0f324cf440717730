import { concurrently } from 'concurrently';
import { networkInterfaces } from 'node:os';

import { EXPO_ENVIRONMENT } from './expo';
import { waitUntilHealthy } from './health';
import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './paths';

const apiPort = process.env.PORT ?? '8000';
const metroPort = process.env.METRO_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';

function getLocalNetworkHost(): string {
    const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
    return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

function printAddresses(): void {
    const host = getLocalNetworkHost();
    console.log(`
Knipsfest is running. Ctrl-C stops it.

  Browser preview    http://localhost:${previewPort}/?api=http://localhost:${apiPort}
  API                http://${host}:${apiPort}
  Development build  http://${host}:${metroPort}
`);
}

async function main(): Promise<void> {
    const { result } = concurrently(
        [
            { name: 'server', command: 'npm run --silent dev:server', cwd: ROOT_DIRECTORY },
            {
                name: 'phone',
                command: `expo start --dev-client --port ${metroPort}`,
                cwd: ROOT_DIRECTORY,
                env: EXPO_ENVIRONMENT,
            },
            {
                name: 'preview',
                command: `expo start --port ${previewPort}`,
                cwd: PREVIEW_DIRECTORY,
                env: EXPO_ENVIRONMENT,
            },
        ],
        { prefixColors: 'auto', padPrefix: true, killOthersOn: ['success', 'failure'] },
    );
    let isRunning = true;
    const completion = result.catch(() => (process.exitCode = 1)).finally(() => (isRunning = false));

    const healthUrls = [
        `http://127.0.0.1:${apiPort}/health/database`,
        `http://localhost:${metroPort}/status`,
        `http://localhost:${previewPort}/status`,
    ];
    const healthResults = await Promise.all(healthUrls.map((url) => waitUntilHealthy(url, () => isRunning)));
    if (healthResults.every(Boolean)) {
        printAddresses();
    }
    await completion;
}

void main();
