import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PORTS, PROJECT_ID } from '../project.js';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS, FUNCTIONS_URL, HOST } from '../settings.js';
import { relayAuthMail } from './authMail.js';
import { DATA_DIRECTORY, DEV_DIRECTORY, ROOT_DIRECTORY } from './directories.js';
import { startProcess } from './lifecycle.js';

export const EMULATOR_LOG_PATH = path.join(DATA_DIRECTORY, 'emulators.log');

const HTTP_FUNCTIONS = ['api', 'vault', 'unregisterDevice', 'inboundMail', 'radarWebhook', 'clientPages'];

function writeEnvironmentFile(fileName, values) {
  const lines = Object.entries(values).map(([name, value]) => `${name}='${value}'\n`);
  return writeFile(path.join(DEV_DIRECTORY, 'functions', fileName), lines.join(''));
}

// The CLI reports "ready" even when the functions failed to load, and each function starts on first use.
async function warmFunctions() {
  const request = { method: 'POST', headers: { 'content-type': 'application/json' }, body: '{"data":{}}' };
  const [apiResponse] = await Promise.all(
    HTTP_FUNCTIONS.map((name) => fetch(`${FUNCTIONS_URL}/${name}`, request)),
  );
  if (apiResponse.status !== 401) {
    throw new Error(
      `The functions did not load (api answered ${apiResponse.status}): see ${EMULATOR_LOG_PATH}`,
    );
  }
}

/** Starts Auth, Firestore and Functions. With `exportDirectory`, their data lasts between runs. */
export async function startEmulators({ exportDirectory }) {
  await writeEnvironmentFile('.env.local', FUNCTION_PARAMETERS);
  await writeEnvironmentFile('.secret.local', FUNCTION_SECRETS);
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const log = createWriteStream(EMULATOR_LOG_PATH);

  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--config',
    'firebase.dev.json',
    '--project',
    PROJECT_ID,
  ];
  if (exportDirectory) args.push('--export-on-exit', exportDirectory);
  if (exportDirectory && existsSync(exportDirectory)) args.push('--import', exportDirectory);

  function handleLine(line) {
    log.write(`${line}\n`);
    relayAuthMail(line).catch(console.error);
  }

  await startProcess({
    command: 'firebase',
    args,
    cwd: ROOT_DIRECTORY,
    readyPattern: /All emulators ready/,
    onLine: handleLine,
  });
  await warmFunctions();
}

/** Runs `operation` with triggers off. The emulator starts a process for each concurrent trigger. */
export async function runWithoutTriggers(operation) {
  const callHub = (action) => fetch(`http://${HOST}:${PORTS.hub}/functions/${action}`, { method: 'PUT' });
  await callHub('disableBackgroundTriggers');
  try {
    return await operation();
  } finally {
    await callHub('enableBackgroundTriggers');
    await warmFunctions();
  }
}
