import { rm } from 'node:fs/promises';
import { PORTS } from '../project.js';
import { DATA_DIRECTORY } from '../stack/directories.js';
import { isPortInUse } from '../stack/preflight.js';

if (await isPortInUse(PORTS.hub)) {
  console.error('Stop "npm run dev" first: it saves its data when it exits.');
  process.exit(1);
}

await rm(DATA_DIRECTORY, { recursive: true, force: true });
console.log('Local data cleared. The next "npm run dev" creates a fresh demo workspace.');
