import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contractCommands } from '../../backend/domain/commands/contracts.js';
import { quoteCommands } from '../../backend/domain/commands/quotes.js';
import { getNextTerm } from '../../backend/domain/contracts.js';
import { addDays, toInstant } from '../../backend/domain/dates.js';
import { alertDueRenewals } from '../../backend/services/sales/deadlines.js';
import { listAlertTitles } from '../support/alerts.js';
import { buildContractInput, buildQuoteInput } from '../support/sales.js';
import { startSalesBackend } from '../support/salesBackend.js';

const { createWorkspace } = await startSalesBackend();

const CONTRACT = buildContractInput({
  id: 'managed',
  start: '2031-01-01',
  end: '2031-12-31',
  renewalDate: '2031-12-01',
});
const RENEWAL = { id: CONTRACT.id, ...getNextTerm(CONTRACT), value: '13000' };

async function createWorkspaceWithContract() {
  const workspace = await createWorkspace();
  await workspace.run('sales', contractCommands.create, CONTRACT);
  return workspace;
}

async function checkRenewals(workspace, daysBeforeRenewal) {
  const now = toInstant(addDays(CONTRACT.renewalDate, -daysBeforeRenewal), '12:00', 'UTC');
  await alertDueRenewals(await workspace.openScope(now));
}

function createRenewalQuote(workspace, id) {
  return workspace.run('sales', quoteCommands.createRenewal, { id, contractId: CONTRACT.id });
}

test('the renewal that every role reads has no money in it', async () => {
  const workspace = await createWorkspaceWithContract();

  const { id, writtenAt, ...renewal } = await workspace.get('renewals/managed');

  assert.deepEqual(renewal, {
    contractId: 'managed',
    clientId: 'alder',
    clientName: 'Alder Dental',
    title: 'Managed IT',
    date: '2031-12-01',
  });
});

test('a contract cannot end before it starts', async () => {
  const workspace = await createWorkspace();
  await assert.rejects(workspace.run('sales', contractCommands.create, { ...CONTRACT, end: '2030-12-31' }), {
    field: 'end',
  });
});

test('a renewal alerts at 60, 30 and 7 days, once each', async () => {
  const workspace = await createWorkspaceWithContract();

  for (const dayCount of [61, 60, 60, 59, 31, 30, 8, 7, 6, 0]) await checkRenewals(workspace, dayCount);

  const expectedTitles = [60, 30, 7].map((dayCount) => `Alder Dental renews in ${dayCount} days`);
  assert.deepEqual(await listAlertTitles(workspace), expectedTitles);
});

test('a contract first seen 20 days before its renewal alerts once', async () => {
  const workspace = await createWorkspaceWithContract();

  for (const dayCount of [20, 20, 19]) await checkRenewals(workspace, dayCount);

  assert.deepEqual(await listAlertTitles(workspace), ['Alder Dental renews in 20 days']);
});

test('an ended contract leaves the renewals and never alerts', async () => {
  const workspace = await createWorkspaceWithContract();

  await workspace.run('sales', contractCommands.setStatus, { id: CONTRACT.id, status: 'ended' });
  await checkRenewals(workspace, 7);

  assert.deepEqual([await workspace.list('renewals'), await listAlertTitles(workspace)], [[], []]);
});

test('renewing keeps the past term and restarts the alerts', async () => {
  const workspace = await createWorkspaceWithContract();

  await workspace.run('sales', contractCommands.renew, RENEWAL);

  const { pastTerms, nextAlertDate } = await workspace.get('contracts/managed');
  assert.deepEqual(pastTerms, [{ start: '2031-01-01', end: '2031-12-31', value: '12000.00' }]);
  assert.equal(nextAlertDate, '2032-10-02');
  assert.equal((await workspace.get('renewals/managed')).date, '2032-12-01');
});

test('the same term cannot be renewed twice', async () => {
  const workspace = await createWorkspaceWithContract();
  await workspace.run('sales', contractCommands.renew, RENEWAL);

  await assert.rejects(workspace.run('admin', contractCommands.renew, RENEWAL), { field: 'start' });
});

test('a renewal quote covers the next term at the current value', async () => {
  const workspace = await createWorkspaceWithContract();

  await createRenewalQuote(workspace, 'renewal');

  const { lines, total } = await workspace.get('quotes/renewal');
  assert.deepEqual(
    [lines[0].desc, total],
    ['Renewal of Managed IT, 1 January 2032 to 31 December 2032', '12000.00'],
  );
});

test('a second request for a renewal quote returns the first', async () => {
  const workspace = await createWorkspaceWithContract();
  await createRenewalQuote(workspace, 'first');

  assert.deepEqual(await createRenewalQuote(workspace, 'second'), { id: 'first' });
});

test('deleting the renewal quote allows a new one', async () => {
  const workspace = await createWorkspaceWithContract();
  await createRenewalQuote(workspace, 'first');

  await workspace.run('sales', quoteCommands.delete, { id: 'first' });

  assert.deepEqual(await createRenewalQuote(workspace, 'second'), { id: 'second' });
});

test('a renewal quote cannot move to another client', async () => {
  const workspace = await createWorkspaceWithContract();
  await workspace.seed({ 'clients/birch': { name: 'Birch' } });
  await createRenewalQuote(workspace, 'renewal');

  const input = buildQuoteInput({ id: 'renewal', clientId: 'birch' });

  await assert.rejects(workspace.run('sales', quoteCommands.update, input), { field: 'clientId' });
});
