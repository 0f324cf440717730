import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveStatic from 'serve-static';

import { runExpo } from '../../scripts/expo';
import { BUILD_DIRECTORY, PREVIEW_DIRECTORY } from '../../scripts/paths';

/** Playwright's global setup: exports and serves the preview, unless `PREVIEW_URL` names a running one. */
export default async function servePreview(): Promise<(() => Promise<void>) | undefined> {
    if (process.env.PREVIEW_URL) {
        return undefined;
    }
    await mkdir(BUILD_DIRECTORY, { recursive: true });
    const outputDirectory = await mkdtemp(path.join(BUILD_DIRECTORY, 'preview-'));
    await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
        projectDirectory: PREVIEW_DIRECTORY,
    });

    const serveFile = serveStatic(outputDirectory);
    const server = createServer((request, response) =>
        serveFile(request, response, () => response.writeHead(404).end()),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

    return async () => {
        server.close();
        await rm(outputDirectory, { recursive: true });
    };
}
