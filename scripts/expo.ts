import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps Expo's commands from contacting its servers. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export interface ExpoOptions {
    projectDirectory: string;
    environment?: Record<string, string>;
}

/** Resolves to the command's standard output. Rejects with its error output when it fails. */
export async function runExpo(args: string[], { projectDirectory, environment }: ExpoOptions): Promise<string> {
    const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
        cwd: projectDirectory,
        env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
        maxBuffer: Infinity,
    });
    return stdout;
}
