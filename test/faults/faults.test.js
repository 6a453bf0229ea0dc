import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createLocalServices } from '../../dev/localServices.js';
import { runFaults } from './runFaults.js';

const commandCount = Number(process.env.FAULT_COMMAND_COUNT ?? 90);
const seed = process.env.FAULT_SEED ?? '1';

const services = createLocalServices();
after(() => services.db.terminate());

test(`${commandCount} commands under faults are applied once and in order`, async (context) => {
  const faultCounts = await runFaults(services, { commandCount, seed });

  context.diagnostic(JSON.stringify(faultCounts));
  assert.deepEqual(Object.keys(faultCounts).sort(), [
    'cutConnection',
    'expiredToken',
    'lostRequest',
    'lostResponse',
    'repeatedTrigger',
    'restartMidSend',
    'smtp:defer',
    'smtp:hang',
  ]);
});
