import assert from 'node:assert/strict';
import { test } from 'node:test';
import '../../dev/environment.js';
import { settings } from '../../backend/config/settings.js';
import * as functions from '../../backend/index.js';
import { apiRoutes } from '../../backend/routes/index.js';
import { vaultRoutes } from '../../backend/routes/vault.routes.js';

test('each function declares only the secrets that it uses', () => {
  const secretsByFunction = Object.entries(functions).map(([name, { __endpoint: endpoint }]) => [
    name,
    Array.from(endpoint.secretEnvironmentVariables ?? [], ({ key }) => key),
  ]);
  assert.deepEqual(Object.fromEntries(secretsByFunction), {
    api: [],
    clientPages: [],
    inboundMail: [],
    jobRunner: ['SMTP_CREDENTIALS'],
    radarWebhook: [],
    sweep: ['SMTP_CREDENTIALS'],
    unregisterDevice: [],
    vault: ['VAULT_KEY_RING'],
  });
});

test('command names are unique', () => {
  const names = [...apiRoutes, ...vaultRoutes].map(({ command }) => command.name);
  assert.deepEqual(names, [...new Set(names)]);
});

test('each command is routed by the function that it names', () => {
  assert.deepEqual(
    apiRoutes.filter(({ command }) => command.endpoint !== 'api'),
    [],
  );
  assert.deepEqual(
    vaultRoutes.filter(({ command }) => command.endpoint !== 'vault'),
    [],
  );
});

test('no vault command can enter the outbox', () => {
  assert.deepEqual(
    vaultRoutes.filter(({ command }) => command.mode === 'queued'),
    [],
  );
});

test('missing configuration is named', () => {
  assert.throws(settings.getSmtp, /Missing configuration: SMTP_HOST/);
});

test('a malformed secret is named without being quoted', () => {
  process.env.VAULT_KEY_RING = '{"keys": hunter2';
  assert.throws(settings.getVaultKeyRing, { message: 'Invalid configuration: VAULT_KEY_RING is not JSON' });
});
