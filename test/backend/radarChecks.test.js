import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { radarCommands } from '../../backend/domain/commands/radar.js';
import { HOUR_MS } from '../../backend/domain/dates.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { startTestBackend } from '../support/backend.js';

const NOW = Date.parse('2030-03-05T10:00Z');
const CLIENT_FIELDS = { clientId: 'alder', clientName: 'Alder' };
const ASSET = { ...CLIENT_FIELDS, name: 'FS01', retired: false, warrantyEnd: '2030-03-20' };
const TICKET_AT_RISK = buildTicket(
  { number: 1001, subject: 'Printer', needsReply: true, slaRiskAt: NOW, slaDueAt: NOW + HOUR_MS },
  NOW,
);

const backend = await startTestBackend();
let workspace;

beforeEach(async () => {
  workspace = await backend.createWorkspace();
});

async function sweepAndListItems(now) {
  await workspace.sweep(now);
  return (await workspace.list('radarItems')).map(({ condition, status }) => [condition, status]);
}

test('an SLA at risk that is breached stays one item', async () => {
  await workspace.seed({ 'tickets/t1': TICKET_AT_RISK });
  assert.deepEqual(await sweepAndListItems(NOW), [['SLA at risk: #1001 Printer', 'open']]);
  assert.deepEqual(await sweepAndListItems(NOW + HOUR_MS), [['SLA breached: #1001 Printer', 'open']]);
});

test('an answered ticket resolves its SLA item', async () => {
  await workspace.seed({ 'tickets/t1': TICKET_AT_RISK });
  await workspace.sweep(NOW);
  await workspace.seed({ 'tickets/t1': buildTicket({ number: 1001 }, NOW) });
  assert.deepEqual(await sweepAndListItems(NOW + 1), [['SLA at risk: #1001 Printer', 'resolved']]);
});

test('only a warranty that ends within 30 days is listed', async () => {
  await workspace.seed({ 'assets/a1': ASSET, 'assets/a2': { ...ASSET, warrantyEnd: '2030-04-05' } });
  assert.deepEqual(await sweepAndListItems(NOW), [['Warranty ending', 'open']]);
});

test('a coming renewal is listed', async () => {
  await workspace.seed({
    'renewals/c1': { ...CLIENT_FIELDS, contractId: 'c1', title: 'Care', date: '2030-04-01' },
  });
  assert.deepEqual(await sweepAndListItems(NOW), [['Renewal due: Care', 'open']]);
});

test('a finding that a member resolved does not return', async () => {
  await workspace.seed({ 'assets/a1': ASSET });
  await workspace.sweep(NOW);
  const [{ id: itemId, firstSeenAt }] = await workspace.list('radarItems');
  await workspace.run('tech', radarCommands.setStatus, { itemId, firstSeenAt, status: 'resolved' });
  assert.deepEqual(await sweepAndListItems(NOW + 2 * HOUR_MS), [['Warranty ending', 'resolved']]);
});

test('a muted SLA item stays muted when its deadline passes', async () => {
  await workspace.seed({ 'tickets/t1': TICKET_AT_RISK });
  await workspace.sweep(NOW);
  const [{ id: itemId, firstSeenAt }] = await workspace.list('radarItems');
  const input = { itemId, firstSeenAt, status: 'muted', mutedUntil: NOW + 4 * HOUR_MS };
  await workspace.run('tech', radarCommands.setStatus, input, { now: NOW });

  assert.deepEqual(await sweepAndListItems(NOW + HOUR_MS), [['SLA breached: #1001 Printer', 'muted']]);
});

test('a check lists at most 100 findings', async () => {
  const entries = Array.from({ length: 101 }, (_, index) => [`assets/a${index}`, ASSET]);
  await workspace.seed(Object.fromEntries(entries));
  assert.equal((await sweepAndListItems(NOW)).length, 100);
});
