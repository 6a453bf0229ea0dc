import { DEMO_LOGINS, hasDemoWorkspace, seedDemoWorkspace } from '../demo/index.js';
import { createLocalServices } from '../localServices.js';
import { APP_URL, FUNCTIONS_URL, MAILBOX_URL } from '../settings.js';
import { startBackendStack } from '../stack/backendStack.js';
import { DATA_DIRECTORY } from '../stack/directories.js';
import { EMULATOR_LOG_PATH, runWithoutTriggers } from '../stack/emulators.js';
import { runWithCleanup } from '../stack/lifecycle.js';
import { runPreflightChecks } from '../stack/preflight.js';
import { startSweepTicker } from '../stack/sweepTicker.js';
import { startExpo } from '../stack/webApp.js';

async function startDemoBackend() {
  const { smtp } = await startBackendStack({ dataDirectory: DATA_DIRECTORY, keepsData: true });
  const services = createLocalServices();
  if (!(await hasDemoWorkspace(services))) {
    console.log('Creating the demo workspace...');
    await runWithoutTriggers(() => seedDemoWorkspace(services));
    smtp.mails.length = 0;
  }
  await startSweepTicker(services);
}

runWithCleanup(async () => {
  await runPreflightChecks();
  console.log('Starting the emulators and building the app...');
  await Promise.all([startDemoBackend(), startExpo()]);

  const logins = DEMO_LOGINS.map(
    ({ role, email, password }) => `  ${role.padEnd(10)} ${email.padEnd(28)} ${password}`,
  );
  console.log(`
Rovedesk is ready

  App        ${APP_URL}
  Mailbox    ${MAILBOX_URL}
  Functions  ${FUNCTIONS_URL}
  Log        ${EMULATOR_LOG_PATH}

${logins.join('\n')}

Press Ctrl-C to stop. Your data is kept; "npm run dev:reset" clears it.`);
});
