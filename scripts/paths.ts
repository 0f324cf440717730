import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_SCRIPT_PATH = path.join(ROOT_DIRECTORY, 'scripts', 'python.sh');
