import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { receiveMail } from '../../backend/services/inbound/receiveMail.js';
import { startTestBackend } from '../support/backend.js';
import { buildRawMail } from '../support/buildMail.js';

const backend = await startTestBackend();
const RAW_MAIL = await buildRawMail({ attachments: [{ filename: 'scanner.log', content: 'E-142' }] });
const TIMEOUT_ERROR = new Error('Deadline exceeded');

/** Returns a scope on which `runWithFault(transact, operation)` runs transaction number `faultIndex`. */
async function openFaultyScope(faultIndex, runWithFault) {
  const storageKeys = new Set();
  const media = {
    async upload() {
      const storageKey = randomUUID();
      storageKeys.add(storageKey);
      return { storageKey };
    },
    remove: async (storageKey) => storageKeys.delete(storageKey),
  };
  const workspace = await backend.createWorkspace({}, { media });
  const scope = await workspace.openScope();
  let transactionIndex = -1;

  function transact(operation) {
    transactionIndex += 1;
    return transactionIndex === faultIndex
      ? runWithFault(scope.transact, operation)
      : scope.transact(operation);
  }

  async function countStoredData() {
    const [tickets, chunks] = await Promise.all([workspace.list('tickets'), workspace.list('mailChunks')]);
    return { ticketCount: tickets.length, chunkCount: chunks.length, fileCount: storageKeys.size };
  }

  return { scope: { ...scope, transact }, countStoredData };
}

const TRANSACTION_INDEXES = { chunk: 0, message: 1 };
const NOTHING_STORED = { ticketCount: 0, chunkCount: 0, fileCount: 0 };
const STORED_ONCE = { ticketCount: 1, chunkCount: 1, fileCount: 1 };

for (const [name, index] of Object.entries(TRANSACTION_INDEXES)) {
  test(`a failed ${name} transaction leaves no file or chunk`, async () => {
    const { scope, countStoredData } = await openFaultyScope(index, () => Promise.reject(TIMEOUT_ERROR));

    await assert.rejects(receiveMail(scope, RAW_MAIL), TIMEOUT_ERROR);

    assert.deepEqual(await countStoredData(), NOTHING_STORED);
  });
}

test('a commit whose response is lost keeps its files', async () => {
  const { scope, countStoredData } = await openFaultyScope(
    TRANSACTION_INDEXES.message,
    (transact, operation) => transact(operation).then(() => Promise.reject(TIMEOUT_ERROR)),
  );

  await assert.rejects(receiveMail(scope, RAW_MAIL), TIMEOUT_ERROR);

  assert.deepEqual(await countStoredData(), STORED_ONCE);
});

test('a transaction that is retried after its own commit keeps its files', async () => {
  const { scope, countStoredData } = await openFaultyScope(
    TRANSACTION_INDEXES.message,
    (transact, operation) => transact(operation).then(() => transact(operation)),
  );

  await receiveMail(scope, RAW_MAIL);

  assert.deepEqual(await countStoredData(), STORED_ONCE);
});

test('two concurrent deliveries keep one copy of the files', async () => {
  const { scope, countStoredData } = await openFaultyScope(
    TRANSACTION_INDEXES.message,
    (transact, operation) => receiveMail(scope, RAW_MAIL).then(() => transact(operation)),
  );

  await receiveMail(scope, RAW_MAIL);

  assert.deepEqual(await countStoredData(), STORED_ONCE);
});
