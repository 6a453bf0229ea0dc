// Usage: node withStack.js COMMAND [ARGUMENT...]
// Runs COMMAND against empty emulators and a production web build, then stops them.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startBackendStack } from '../stack/backendStack.js';
import { addCleanup, runCommand, runWithCleanup, shutDown } from '../stack/lifecycle.js';
import { runPreflightChecks } from '../stack/preflight.js';
import { serveProductionBuild } from '../stack/webApp.js';

runWithCleanup(async () => {
  const [command, ...args] = process.argv.slice(2);
  await runPreflightChecks();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'rovedesk-'));
  addCleanup(() => rm(dataDirectory, { recursive: true }));

  await Promise.all([startBackendStack({ dataDirectory, keepsData: false }), serveProductionBuild()]);
  await shutDown(await runCommand(command, args));
});
