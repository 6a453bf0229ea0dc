import assert from 'node:assert/strict';
import { test } from 'node:test';
import { exportInvoices } from '../../backend/controllers/invoice.controller.js';
import { invoiceCommands } from '../../backend/domain/commands/invoices.js';
import { quoteCommands } from '../../backend/domain/commands/quotes.js';
import { DAY_MS } from '../../backend/domain/dates.js';
import { queryUnbilledTimeEntries } from '../../backend/domain/queries/salesDocuments.js';
import { listAlertTitles } from '../support/alerts.js';
import {
  buildInvoiceInput,
  buildUnbilledEntry,
  createSentQuote,
  getDateFromToday,
  readPdf,
} from '../support/sales.js';
import { startSalesBackend } from '../support/salesBackend.js';

const { smtp, createWorkspace } = await startSalesBackend();

const TIME_SELECTION = { clientId: 'alder', throughDate: '2025-03-31' };

async function createSentInvoice(workspace, fields) {
  const input = buildInvoiceInput(fields);
  await workspace.run('sales', invoiceCommands.create, input);
  await workspace.run('sales', invoiceCommands.send, { id: input.id, contactId: 'dana' });
  return input.id;
}

/** The entries get the ids `entry-0`, `entry-1` and so on. */
async function createWorkspaceWithTime(entryFields) {
  const workspace = await createWorkspace();
  const entries = entryFields.map((fields, index) => [
    `timeEntries/entry-${index}`,
    buildUnbilledEntry(fields),
  ]);
  await workspace.seed(Object.fromEntries(entries));
  return workspace;
}

function invoiceTime(workspace, id = 'invoice') {
  return workspace.run('sales', invoiceCommands.createFromTime, { id, ...TIME_SELECTION });
}

test('an accepted quote becomes a draft invoice, once', async () => {
  const workspace = await createWorkspace();
  const quoteId = await createSentQuote(workspace);
  await workspace.run('sales', quoteCommands.recordDecision, {
    id: quoteId,
    status: 'accepted',
    name: 'Dana',
  });

  await workspace.run('sales', invoiceCommands.createFromQuote, { id: 'first', quoteId });

  const { status, total } = await workspace.get('invoices/first');
  assert.deepEqual([status, total], ['draft', '330.00']);
  await assert.rejects(workspace.run('sales', invoiceCommands.createFromQuote, { id: 'second', quoteId }), {
    code: 'invoiced',
  });
});

test('an undecided quote cannot be invoiced', async () => {
  const workspace = await createWorkspace();
  const input = { id: 'invoice', quoteId: await createSentQuote(workspace) };
  await assert.rejects(workspace.run('sales', invoiceCommands.createFromQuote, input), {
    code: 'wrong-status',
  });
});

test("only the client's billable, rated, unbilled time up to the date is invoiced and locked", async () => {
  const excluded = [
    { billable: false },
    { rate: null },
    { invoiceId: 'other' },
    { clientId: 'birch' },
    { date: '2025-04-01' },
  ];
  const workspace = await createWorkspaceWithTime([{}, ...excluded]);

  await invoiceTime(workspace);

  assert.deepEqual((await workspace.get('invoices/invoice')).timeEntryIds, ['entry-0']);
  const { invoiceId, locked } = await workspace.get('timeEntries/entry-0');
  assert.deepEqual([invoiceId, locked], ['invoice', true]);
});

test('10 minutes at 90 an hour are billed as exactly 15.00', async () => {
  const workspace = await createWorkspaceWithTime([{ minutes: 10 }]);
  await invoiceTime(workspace);
  assert.equal((await workspace.get('invoices/invoice')).total, '15.00');
});

test('the preview reports entries without a rate and those that do not fit', async () => {
  const workspace = await createWorkspaceWithTime([{ rate: null }, ...Array(201).fill({})]);

  const preview = await workspace.run('sales', invoiceCommands.previewUnbilledTime, TIME_SELECTION);

  assert.deepEqual(preview, {
    entryCount: 200,
    minutes: 6000,
    subtotal: '9000.00',
    unratedCount: 1,
    hasMore: true,
  });
});

test('at most 1,000 unbilled entries are read, oldest first', () => {
  const { limit, orderBy } = queryUnbilledTimeEntries(TIME_SELECTION);
  assert.deepEqual([limit, orderBy], [1000, [['date', 'asc']]]);
});

test('two members who bill the same time together get one invoice', async () => {
  const workspace = await createWorkspaceWithTime([{}]);

  await Promise.allSettled([invoiceTime(workspace, 'first'), invoiceTime(workspace, 'second')]);

  assert.equal((await workspace.list('invoices')).length, 1);
});

test('deleting a draft releases its time, which stays locked in a submitted week', async () => {
  const workspace = await createWorkspaceWithTime([{}, { memberId: 'submitter' }]);
  await workspace.seed({ 'timesheets/submitter_2025-03-03': { status: 'submitted' } });
  await invoiceTime(workspace);

  await workspace.run('sales', invoiceCommands.delete, { id: 'invoice' });

  const entries = await workspace.list('timeEntries');
  assert.deepEqual(
    entries.flatMap(({ invoiceId, locked }) => [invoiceId, locked]),
    [null, false, null, true],
  );
});

test('an invoice for time cannot move to another client', async () => {
  const workspace = await createWorkspaceWithTime([{}]);
  await workspace.seed({ 'clients/birch': { name: 'Birch' } });
  await invoiceTime(workspace);

  const input = buildInvoiceInput({ id: 'invoice', clientId: 'birch' });

  await assert.rejects(workspace.run('sales', invoiceCommands.update, input), { field: 'clientId' });
});

test('voiding an invoice releases its time', async () => {
  const workspace = await createWorkspaceWithTime([{}]);
  await invoiceTime(workspace);
  await workspace.run('sales', invoiceCommands.send, { id: 'invoice', contactId: 'dana' });

  await workspace.run('sales', invoiceCommands.void, { id: 'invoice' });

  assert.equal((await workspace.get('timeEntries/entry-0')).invoiceId, null);
});

test('a deleted draft leaves no gap in the invoice numbers', async () => {
  const workspace = await createWorkspace();
  await workspace.run('sales', invoiceCommands.create, buildInvoiceInput({ id: 'deleted' }));
  await workspace.run('sales', invoiceCommands.delete, { id: 'deleted' });

  const id = await createSentInvoice(workspace);

  assert.equal((await workspace.get(`invoices/${id}`)).number, 1001);
});

test('an invoice is mailed with its PDF', async () => {
  const workspace = await createWorkspace();
  await createSentInvoice(workspace, { terms: 'Pay to account 12345678' });

  await workspace.drainJobs();

  const { text } = await readPdf(smtp.mails[0].attachments[0].content);
  assert.match(text, /Invoice INV-1001[^]*\$330\.00[^]*account 12345678/);
});

test('the sweep marks an unpaid invoice overdue and alerts once', async () => {
  const workspace = await createWorkspace();
  const id = await createSentInvoice(workspace);

  await workspace.sweep(Date.now() + 32 * DAY_MS);
  await workspace.sweep(Date.now() + 33 * DAY_MS);

  assert.equal((await workspace.get(`invoices/${id}`)).status, 'overdue');
  assert.deepEqual(await listAlertTitles(workspace), ['Invoice INV-1001 is overdue']);
});

test('taking a payment back after the due date makes the invoice overdue', async () => {
  const workspace = await createWorkspace();
  const id = await createSentInvoice(workspace);
  await workspace.run('sales', invoiceCommands.setPaid, { id, paidOn: getDateFromToday(0) });

  await workspace.run(
    'sales',
    invoiceCommands.setPaid,
    { id, paidOn: null },
    { now: Date.now() + 32 * DAY_MS },
  );

  assert.equal((await workspace.get(`invoices/${id}`)).status, 'overdue');
});

test('the CSV export lists issued invoices and keeps a formula as text', async () => {
  const workspace = await createWorkspace();
  await createSentInvoice(workspace, { title: '=1+1' });
  await workspace.run('sales', invoiceCommands.create, buildInvoiceInput());

  const period = { fromDate: getDateFromToday(-1), toDate: getDateFromToday(1) };
  const { text } = await workspace.run('sales', invoiceCommands.exportCsv, period);

  const [, ...rows] = text.split('\r\n');
  assert.equal(rows.length, 1);
  assert.match(rows[0], /^INV-1001,Alder Dental,"'=1\+1",sent,.*,USD,300\.00,30\.00,330\.00$/);
});

for (const [count, code] of [
  [0, 'empty'],
  [2001, 'too-large'],
]) {
  test(`a CSV export of ${count} invoices is refused`, async () => {
    const store = { aggregate: async () => ({ count }) };
    const period = { fromDate: '2025-01-01', toDate: '2025-12-31' };
    await assert.rejects(exportInvoices({ store }, period), { code, field: 'toDate' });
  });
}
