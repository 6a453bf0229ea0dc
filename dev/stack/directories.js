import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');
