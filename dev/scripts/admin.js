import { runAdminCommand } from '@rovedesk/backend/scripts/runAdminCommand.js';
import { createLocalServices } from '../localServices.js';
import { PORTS } from '../project.js';
import { isPortInUse } from '../stack/preflight.js';

async function connectToEmulators() {
  if (!(await isPortInUse(PORTS.firestore))) throw new Error('Start "npm run dev" first.');
  return createLocalServices();
}

process.exit(await runAdminCommand(process.argv.slice(2), connectToEmulators));
