import { existsSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from './paths';

/** Returns the interpreter of the server's virtual environment. Throws when the environment is missing. */
export function getPythonPath(): string {
    const pythonPath = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
    if (!existsSync(pythonPath)) {
        throw new Error(`${pythonPath} does not exist. Install the server's packages: poetry -C server install`);
    }
    return pythonPath;
}
