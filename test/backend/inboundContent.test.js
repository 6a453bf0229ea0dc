import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { handleInboundMail, MAX_MAIL_BYTES } from '../../backend/controllers/inboundMail.controller.js';
import { inboundMailCommands } from '../../backend/domain/commands/inboundMail.js';
import { extractText } from '../../backend/domain/mailHtml.js';
import {
  MAX_LISTED_ATTACHMENT_COUNT,
  storeAttachments,
  UPLOAD_TIMEOUT_MS,
} from '../../backend/services/inbound/storeAttachments.js';
import { buildInboundRequest } from '../../dev/inboundRequest.js';
import { startTestBackend } from '../support/backend.js';
import { buildRawMail } from '../support/buildMail.js';
import { deliverMail, getDeliveredMessage } from '../support/deliverMail.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = await startTestBackend();
const functionUrl = await backend.serveFunction(handleInboundMail);
const LOG_FILE = { filename: 'scanner.log', content: 'E-142 paper path' };

async function postMail(workspace, overrides) {
  const { url, ...options } = {
    ...buildInboundRequest(workspace.id, await buildRawMail(), functionUrl),
    ...overrides,
  };
  const response = await fetch(url, options);
  return { status: response.status, ...(await response.json()) };
}

async function readAllPages(workspace, command, { ticketId, messageId }) {
  const pages = [];
  do {
    pages.push(await workspace.run('viewer', command, { ticketId, messageId, pageIndex: pages.length }));
  } while (pages.length < pages[0].pageCount);
  return pages;
}

test('the endpoint stores a mail and names its ticket', async () => {
  const { status, outcome, ticketNumber } = await postMail(await backend.createWorkspace());

  assert.deepEqual([status, outcome, ticketNumber], [200, 'stored', 1001]);
});

for (const [description, overrides, expectedStatus, expectedError] of [
  ['a wrong secret', { headers: { authorization: 'Bearer wrong' } }, 401, /wrong secret/],
  ['an unknown workspace', { url: `${functionUrl}?workspace=absent` }, 401, /Unknown workspace/],
  ['a body that is no mail', { body: 'Hello there' }, 400, /Not an email/],
  ['an empty body', { body: '' }, 400, /Not an email/],
  ['a mail over 30 MB', { body: Buffer.alloc(MAX_MAIL_BYTES + 1) }, 413, /limit is 30 MB/],
  ['a GET', { method: 'GET', body: null }, 405, /POST/],
]) {
  test(`the endpoint refuses ${description}`, async () => {
    const workspace = await backend.createWorkspace();

    const { status, error } = await postMail(workspace, overrides);

    assert.equal(status, expectedStatus);
    assert.match(error, expectedError);
    assert.deepEqual(await workspace.list('tickets'), []);
  });
}

test('files and embedded pictures reach the MediaStore', async () => {
  const workspace = await backend.createWorkspace();
  const logo = { filename: 'logo.png', content: 'picture bytes', cid: 'logo' };

  const delivery = await deliverMail(workspace, {
    html: '<img src="cid:logo">',
    attachments: [logo, LOG_FILE],
  });

  const { attachments } = await getDeliveredMessage(workspace, delivery);
  const readFile = async ({ storageKey }) =>
    (await fetch(await backend.services.media.getUrl(storageKey))).text();
  assert.deepEqual(await Promise.all(attachments.map(readFile)), [logo.content, LOG_FILE.content]);
  assert.deepEqual(
    attachments.map(({ isInline }) => isInline),
    [true, false],
  );
});

for (const [description, media] of [
  ['no', null],
  ['an unreachable', { upload: () => Promise.reject(new Error('connection refused')) }],
]) {
  test(`with ${description} MediaStore, a file is listed and the original is kept`, async () => {
    const workspace = await backend.createWorkspace({}, { media });

    const message = await getDeliveredMessage(
      workspace,
      await deliverMail(workspace, { attachments: [LOG_FILE] }),
    );

    assert.deepEqual(
      [message.attachments[0].fileName, message.attachments[0].storageKey],
      ['scanner.log', null],
    );
    assert.equal(message.original.chunkCount, 1);
  });
}

function storeAttachmentWithTimeout(media, timers) {
  timers.enable({ apis: ['setTimeout'] });
  const file = { fileName: 'scanner.log', mime: 'text/plain', content: Buffer.from('Jam') };
  const attachmentsPromise = storeAttachments(media, [file]);
  timers.tick(UPLOAD_TIMEOUT_MS);
  timers.reset();
  return attachmentsPromise;
}

test('an upload that hangs times out, and its file is listed with no storageKey', async ({ mock }) => {
  const media = { upload: () => new Promise(() => {}) };

  const [{ storageKey }] = await storeAttachmentWithTimeout(media, mock.timers);

  assert.equal(storageKey, null);
});

test('an upload that finishes after its timeout is removed', async ({ mock }) => {
  let resolveUpload;
  const media = { upload: () => new Promise((resolve) => (resolveUpload = resolve)), remove: mock.fn() };
  await storeAttachmentWithTimeout(media, mock.timers);

  resolveUpload({ storageKey: 'late' });

  await waitUntil(() => media.remove.mock.callCount() > 0);
  assert.deepEqual(media.remove.mock.calls[0].arguments, ['late']);
});

test('a message lists a bounded number of files', async () => {
  const workspace = await backend.createWorkspace({}, { media: null });

  const delivery = await deliverMail(workspace, {
    attachments: Array(MAX_LISTED_ATTACHMENT_COUNT + 1).fill(LOG_FILE),
  });

  const message = await getDeliveredMessage(workspace, delivery);
  assert.deepEqual(
    [message.attachments.length, message.unlistedAttachmentCount],
    [MAX_LISTED_ATTACHMENT_COUNT, 1],
  );
});

test("a sender's name is truncated to 100 characters", async () => {
  const workspace = await backend.createWorkspace();

  const delivery = await deliverMail(workspace, { from: `${'n'.repeat(101)} <dana@alder.example>` });

  assert.equal((await getDeliveredMessage(workspace, delivery)).fromName, 'n'.repeat(100));
});

test("a file's name is truncated to 200 characters and keeps its extension", async () => {
  const file = { fileName: `${'n'.repeat(200)}.log`, mime: 'text/plain', content: Buffer.from('Jam') };

  const [{ fileName }] = await storeAttachments(null, [file]);

  assert.equal(fileName, `${'n'.repeat(196)}.log`);
});

test('the original of a large mail downloads byte for byte', async () => {
  const workspace = await backend.createWorkspace({}, { media: null });
  const rawMail = await buildRawMail({
    attachments: [{ filename: 'dump.bin', content: randomBytes(3_000_000) }],
  });

  const pages = await readAllPages(
    workspace,
    inboundMailCommands.readOriginal,
    await deliverMail(workspace, rawMail),
  );

  assert.equal(pages.length, 2);
  assert.ok(Buffer.from(pages.map(({ base64 }) => base64).join(''), 'base64').equals(rawMail));
});

test('a body too long for one document is stored in part and can be read whole', async () => {
  const workspace = await backend.createWorkspace();
  const lines = Array.from(
    { length: 20_000 },
    (_, index) => `Line ${index} of the backup log: <ok> & verified, größe`,
  );
  const delivery = await deliverMail(workspace, { text: lines.join('\n') });

  const pages = await readAllPages(workspace, inboundMailCommands.readFullBody, delivery);

  const text = pages.map(({ html }) => extractText(html)).join('');
  assert.equal((await getDeliveredMessage(workspace, delivery)).isTruncated, true);
  assert.ok(text.replace(/\s/g, '') === lines.join('').replace(/\s/g, ''));
});

test('a page past the end of the original is refused', async () => {
  const workspace = await backend.createWorkspace();
  const input = { ...(await deliverMail(workspace)), pageIndex: 1 };

  await assert.rejects(workspace.run('tech', inboundMailCommands.readOriginal, input), { code: 'not-found' });
});

test('a link longer than a document loses its address and keeps its text', async () => {
  const workspace = await backend.createWorkspace();

  const delivery = await deliverMail(workspace, {
    html: `<a href="https://x.example/${'a'.repeat(1_100_000)}">Portal</a>`,
  });

  assert.equal((await getDeliveredMessage(workspace, delivery)).bodyHtml, 'Portal');
});
