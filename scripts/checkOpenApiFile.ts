import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, PYTHON_SCRIPT_PATH, SERVER_DIRECTORY } from './paths';

const committedPath = path.join(SERVER_DIRECTORY, 'openapi.json');
const generatedPath = path.join(BUILD_DIRECTORY, 'openapi.json');

mkdirSync(BUILD_DIRECTORY, { recursive: true });
const { status } = spawnSync(PYTHON_SCRIPT_PATH, ['-m', 'dev.write_openapi', generatedPath], { stdio: 'inherit' });

if (status !== 0) {
    process.exitCode = 1;
} else if (!readFileSync(committedPath).equals(readFileSync(generatedPath))) {
    console.error("server/openapi.json differs from the server's routes. Run: npm run generate:api");
    process.exitCode = 1;
}
