import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { handleRadarWebhook } from '../../backend/controllers/radarWebhook.controller.js';
import { buildClient } from '../../backend/domain/clients.js';
import { radarCommands } from '../../backend/domain/commands/radar.js';
import { DAY_MS, HOUR_MS } from '../../backend/domain/dates.js';
import { MAX_RADAR_EVENT_COUNT } from '../../backend/domain/radarEvents.js';
import { startTestBackend } from '../support/backend.js';
import { buildRadarRequest } from '../support/operations.js';

const DISK_EVENT = { client: 'Alder', asset: 'FS01', condition: 'Disk full', severity: 'critical' };
const RECOVERY_EVENT = { ...DISK_EVENT, status: 'resolved' };

const backend = await startTestBackend();
const functionUrl = await backend.serveFunction(handleRadarWebhook);
let workspace;

beforeEach(async () => {
  workspace = await backend.createWorkspace();
  await workspace.seed({
    'clients/alder': buildClient({ name: 'Alder', domains: ['alder.example'] }),
    'assets/fs01': { name: 'FS01', sortName: 'fs01', clientId: 'alder', clientName: 'Alder', retired: false },
  });
});

function postEvents(body, options) {
  const { url, ...request } = buildRadarRequest(workspace, body, { functionUrl, ...options });
  return fetch(url, request);
}

async function getOnlyItem() {
  const items = await workspace.list('radarItems');
  assert.equal(items.length, 1);
  return items[0];
}

async function listTechPushes() {
  await workspace.drainJobs();
  return backend.pushes
    .filter(({ memberId }) => memberId === workspace.members.tech.id)
    .map(({ alert }) => alert);
}

function setStatus({ id: itemId, firstSeenAt }, fields, memberKey = 'tech') {
  return workspace.run(memberKey, radarCommands.setStatus, { itemId, firstSeenAt, ...fields });
}

function buildAlertmanagerAlert(status, fingerprint) {
  const labels = { alertname: 'DiskFull', severity: 'page', instance: 'fs01:9100', client: 'alder.example' };
  return { status, fingerprint, labels, annotations: { summary: '97% used' } };
}

test('a wrong secret is refused and stores nothing', async () => {
  assert.equal((await postEvents(DISK_EVENT, { secret: 'incorrect' })).status, 401);
  assert.deepEqual(await workspace.list('radarItems'), []);
});

test('an event with no condition is refused with the field named', async () => {
  const response = await postEvents({ asset: 'FS01' });
  assert.deepEqual([response.status, (await response.json()).field], [400, 'condition']);
});

test('a request with too many events is refused', async () => {
  assert.equal((await postEvents(Array(MAX_RADAR_EVENT_COUNT + 1).fill(DISK_EVENT))).status, 400);
});

test('a long summary is truncated', async () => {
  await postEvents({ ...DISK_EVENT, summary: 'x'.repeat(5000) });
  assert.equal((await getOnlyItem()).summary.length, 1000);
});

test('a long condition, client and asset are truncated', async () => {
  const name = 'x'.repeat(91);
  await postEvents({ condition: name, client: name, asset: name });
  const { condition, clientName, assetName } = await getOnlyItem();
  assert.deepEqual([condition.length, clientName.length, assetName.length], [90, 90, 90]);
});

test('an item tracks at most 100 series', async () => {
  await postEvents(Array.from({ length: 101 }, (_, index) => ({ ...DISK_EVENT, seriesKey: `disk${index}` })));
  assert.equal((await getOnlyItem()).seriesKeys.length, 100);
});

test('an Alertmanager notification is linked to its client and asset', async () => {
  await postEvents({ version: '4', alerts: [buildAlertmanagerAlert('firing', 'a1')] });
  const { clientId, assetId, severity, summary } = await getOnlyItem();
  assert.deepEqual([clientId, assetId, severity, summary], ['alder', 'fs01', 'critical', '97% used']);
});

test("another client's asset of the same name is not linked", async () => {
  await postEvents({ ...DISK_EVENT, client: 'Birch' });
  const { clientId, assetId } = await getOnlyItem();
  assert.deepEqual([clientId, assetId], [null, null]);
});

test('an item stays open while one of its Alertmanager series fires', async () => {
  await postEvents({ alerts: ['a1', 'a2'].map((key) => buildAlertmanagerAlert('firing', key)) });
  await postEvents({ alerts: [buildAlertmanagerAlert('resolved', 'a1')] });
  assert.equal((await getOnlyItem()).status, 'open');
});

test('a storm of 1,000 repeats is one item and one urgent push', async () => {
  await postEvents(Array(20).fill(DISK_EVENT));
  await Promise.all(Array.from({ length: 49 }, () => postEvents(Array(20).fill(DISK_EVENT))));
  assert.equal((await getOnlyItem()).occurrenceCount, 1000);
  assert.deepEqual(
    (await listTechPushes()).map(({ urgent }) => urgent),
    [true],
  );
});

test('several critical items in one request send one summary', async () => {
  await postEvents(['FS01', 'FS02', 'FS03'].map((asset) => ({ ...DISK_EVENT, asset })));
  assert.deepEqual(
    (await listTechPushes()).map(({ title }) => title),
    ['3 critical alerts'],
  );
});

test('a recovery resolves its item', async () => {
  await postEvents(DISK_EVENT);
  await postEvents(RECOVERY_EVENT);
  assert.equal((await getOnlyItem()).status, 'resolved');
});

test('a recovery with no item stores nothing', async () => {
  await postEvents(RECOVERY_EVENT);
  assert.deepEqual(await workspace.list('radarItems'), []);
});

test('a flapping condition pushes once', async () => {
  for (const event of [DISK_EVENT, RECOVERY_EVENT, DISK_EVENT]) await postEvents(event);
  assert.equal((await listTechPushes()).length, 1);
});

test('an incident that began during the cooldown pushes when it ends, with no repeat', async () => {
  for (const event of [DISK_EVENT, RECOVERY_EVENT, DISK_EVENT]) await postEvents(event);
  await workspace.drainJobs();

  await workspace.sweep(Date.now() + HOUR_MS);

  assert.equal((await listTechPushes()).length, 2);
});

test('an incident that has pushed does not push again when the cooldown ends', async () => {
  await postEvents(DISK_EVENT);
  await workspace.drainJobs();

  await workspace.sweep(Date.now() + HOUR_MS);

  assert.equal((await listTechPushes()).length, 1);
});

test('a mute lasts at most a week', async () => {
  await postEvents(DISK_EVENT);
  await setStatus(await getOnlyItem(), { status: 'muted', mutedUntil: Date.now() + 30 * DAY_MS });
  const { mutedUntil, statusChangedAt } = await getOnlyItem();
  assert.equal(mutedUntil - statusChangedAt, 7 * DAY_MS);
});

test('a repeat leaves an acknowledgement in place', async () => {
  await postEvents(DISK_EVENT);
  await setStatus(await getOnlyItem(), { status: 'acknowledged' });
  await postEvents(DISK_EVENT);
  assert.equal((await getOnlyItem()).status, 'acknowledged');
});

test('an acknowledged warning that turns critical pushes', async () => {
  await postEvents({ ...DISK_EVENT, severity: 'warning' });
  await setStatus(await getOnlyItem(), { status: 'acknowledged' });
  await postEvents(DISK_EVENT);
  assert.equal((await listTechPushes()).length, 1);
});

test('a muted item pushes only when its mute ends', async () => {
  const mutedUntil = Date.now() + HOUR_MS;
  await postEvents({ ...DISK_EVENT, severity: 'warning' });
  await setStatus(await getOnlyItem(), { status: 'muted', mutedUntil });
  for (const event of [RECOVERY_EVENT, DISK_EVENT]) await postEvents(event);
  assert.equal((await listTechPushes()).length, 0);

  await workspace.sweep(mutedUntil);

  assert.equal((await listTechPushes()).length, 1);
});

test('a late acknowledgement does not reopen a recovered item', async () => {
  await postEvents([DISK_EVENT, RECOVERY_EVENT]);
  await setStatus(await getOnlyItem(), { status: 'acknowledged' });
  assert.equal((await getOnlyItem()).status, 'resolved');
});

test('a late Resolve is refused for a newer incident', async () => {
  await postEvents(DISK_EVENT);
  const seenItem = await getOnlyItem();
  await postEvents([RECOVERY_EVENT, DISK_EVENT]);
  await assert.rejects(setStatus(seenItem, { status: 'resolved' }), { code: 'radar-recurred' });
});

async function createTicketFromEvent(eventFields) {
  await postEvents({ ...DISK_EVENT, ...eventFields });
  const { id: itemId } = await getOnlyItem();
  await workspace.run('tech', radarCommands.createTicket, { itemId, ticketId: 't1' });
  return workspace.get('tickets/t1');
}

test("a ticket takes the item's client, asset and severity", async () => {
  const { subject, clientId, assetIds, priority } = await createTicketFromEvent({});
  assert.deepEqual([subject, clientId, assetIds, priority], ['Disk full: FS01', 'alder', ['fs01'], 'urgent']);
});

test("markup in an event's summary is text in its ticket", async () => {
  await createTicketFromEvent({ summary: '<img src=x> free < 5%' });
  const [{ bodyHtml }] = await workspace.list('tickets/t1/messages');
  assert.match(bodyHtml, /&lt;img src=x&gt; free &lt; 5%/);
});

test("a line break in an event's condition does not reach its ticket's subject", async () => {
  const { subject } = await createTicketFromEvent({ condition: 'Disk\r\nBcc: kim@birch.example' });
  assert.equal(subject, 'Disk Bcc: kim@birch.example: FS01');
});

test('a second ticket for an item is refused', async () => {
  await postEvents(DISK_EVENT);
  const { id: itemId } = await getOnlyItem();
  await workspace.run('tech', radarCommands.createTicket, { itemId, ticketId: 't1' });
  await assert.rejects(
    workspace.run('tech2', radarCommands.createTicket, { itemId, ticketId: 't2' }),
    /#1001/,
  );
});

for (const memberKey of ['sales', 'viewer']) {
  test(`the ${memberKey} role cannot act on the radar`, async () => {
    await postEvents(DISK_EVENT);
    await assert.rejects(setStatus(await getOnlyItem(), { status: 'resolved' }, memberKey), {
      code: 'forbidden',
    });
  });
}
