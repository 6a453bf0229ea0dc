import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildAsset } from '../../backend/domain/assets.js';
import { buildClient } from '../../backend/domain/clients.js';
import { reportCommands } from '../../backend/domain/commands/reports.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { startTestBackend } from '../support/backend.js';
import { readPdf } from '../support/sales.js';

const backend = await startTestBackend();
const NOW = Date.parse('2024-04-10T12:00Z');
const QBR = { kind: 'qbr', month: '2024-01', clientId: 'alder' };
const MARCH_REPORT = { kind: 'monthly', month: '2024-03', clientId: 'alder' };
const MARCH_REPORT_PATH = 'reports/monthly_2024-03_alder';
let workspace;

const generateReport = (input, { memberKey = 'lead', now = NOW } = {}) =>
  workspace.run(memberKey, reportCommands.generate, input, { now });
const getDashboard = (memberKey) =>
  workspace.run(memberKey, reportCommands.getDashboard, { period: 'lastMonth' }, { now: NOW });
const listReportIds = async () => (await workspace.list('reports')).map(({ id }) => id);
const buildAlderAsset = (name, fields) => ({ ...buildAsset({ clientId: 'alder', name }), ...fields });

function seedTicket(ticketId, date, fields) {
  return workspace.seed({
    [`tickets/${ticketId}`]: buildTicket({ clientId: 'alder', ...fields }, Date.parse(date)),
  });
}

async function readReportText({ reportId }) {
  const { base64 } = await workspace.run('lead', reportCommands.getPdf, { reportId });
  return (await readPdf(base64)).text;
}

beforeEach(async () => {
  workspace = await backend.createWorkspace({}, { media: null });
  await workspace.seed({ 'clients/alder': buildClient({ name: 'Żółć <Dental> & Co' }) });
});

test('owners, admins, leads and sales can use dashboards and reports', async () => {
  for (const memberKey of ['owner', 'admin', 'lead', 'sales']) {
    const report = await generateReport(MARCH_REPORT, { memberKey });

    await assert.doesNotReject(workspace.run(memberKey, reportCommands.getPdf, report));
    await assert.doesNotReject(getDashboard(memberKey));
  }
});

test('technicians and viewers can use neither', async () => {
  for (const memberKey of ['tech', 'viewer']) {
    for (const command of Object.values(reportCommands)) {
      await assert.rejects(workspace.run(memberKey, command, {}), { code: 'forbidden' });
    }
  }
});

test('the pipeline sums current quotes, and the decisions of the period', async () => {
  const buildQuote = (status, totalCents, decidedOn) => ({
    status,
    totalCents,
    createdAt: 1,
    decision: decidedOn ? { at: Date.parse(decidedOn) } : null,
  });
  await workspace.seed({
    'quotes/q1': buildQuote('sent', 10_010),
    'quotes/q2': buildQuote('viewed', 20),
    'quotes/q3': buildQuote('accepted', 38_000, '2024-03-31'),
    'quotes/q4': buildQuote('accepted', 99_900, '2024-04-01'),
  });

  const { pipeline } = await getDashboard('sales');

  assert.deepEqual(pipeline, [
    { stage: 'draft', count: 0, total: '0.00' },
    { stage: 'sent', count: 2, total: '100.30' },
    { stage: 'accepted', count: 1, total: '380.00' },
    { stage: 'declined', count: 0, total: '0.00' },
  ]);
});

test('the dashboard of a lead has no pipeline', async () => {
  assert.equal((await getDashboard('lead')).pipeline, null);
});

test('time under a removed work type is still counted', async () => {
  await workspace.seed({
    'timeEntries/e1': { date: '2024-03-05', workType: 'Removed', minutes: 30, billableMinutes: 0 },
  });

  const { workTypeMinutes } = await getDashboard('lead');

  assert.deepEqual(workTypeMinutes.at(-1), { workType: null, minutes: 30 });
});

test('a ticket with no measured wait does not lower the mean first response', async () => {
  const firstResponseAt = Date.parse('2024-03-05T10:00Z');
  await seedTicket('inbound', '2024-03-05', { firstResponseAt, firstResponseMinutes: 60 });
  await seedTicket('outbound', '2024-03-05', { firstResponseAt });

  assert.equal((await getDashboard('lead')).summary.firstResponseMinutes, 60);
});

test('a PDF is drawn from the stored figures, with no MediaStore', async () => {
  await seedTicket('t1', '2024-03-05');
  const report = await generateReport(MARCH_REPORT);
  await seedTicket('t2', '2024-03-06');

  assert.match(await readReportText(report), /\bOPENED 1 /);
});

test('a client name is literal text in a PDF', async () => {
  assert.match(await readReportText(await generateReport(QBR)), /Żółć <Dental> & Co/);
});

test('a QBR lists each ageing asset of its client once', async () => {
  await workspace.seed({
    'assets/a1': buildAlderAsset('Old and expired', { purchasedOn: '2018-01-01', warrantyEnd: '2021-01-01' }),
    'assets/a2': buildAlderAsset('Ending', { warrantyEnd: '2024-08-01' }),
    'assets/a3': buildAlderAsset('Old', { purchasedOn: '2020-04-01' }),
    'assets/a4': buildAlderAsset('New', { purchasedOn: '2024-01-01', warrantyEnd: '2027-01-01' }),
    'assets/a5': buildAlderAsset('Retired', { warrantyEnd: '2021-01-01', retired: true }),
    'assets/a6': buildAlderAsset('Other client', { warrantyEnd: '2021-01-01', clientId: 'birch' }),
  });

  const { reportId } = await generateReport(QBR);

  const { rows } = (await workspace.get(`reports/${reportId}`)).figures.ageingAssets;
  assert.deepEqual(
    rows.map(({ name }) => name),
    ['Old and expired', 'Ending', 'Old'],
  );
});

test('a QBR says when it lists only the first 40 ageing assets', async () => {
  const asset = buildAlderAsset('Laptop', { warrantyEnd: '2021-01-01' });
  await workspace.seed(
    Object.fromEntries(Array.from({ length: 41 }, (_, index) => [`assets/a${index}`, asset])),
  );

  assert.match(await readReportText(await generateReport(QBR)), /Only the first 40 are listed/);
});

test('a QBR lists a coming renewal without its value', async () => {
  const contract = { clientId: 'alder', title: 'Managed support' };
  await workspace.seed({
    'contracts/c1': { ...contract, status: 'active', renewalDate: '2024-06-01', value: '987.65' },
    'renewals/c1': { ...contract, date: '2024-06-01' },
  });

  const text = await readReportText(await generateReport(QBR, { memberKey: 'sales' }));

  assert.match(text, /Managed support 1 Jun 2024/);
  assert.doesNotMatch(text, /987|\$/);
});

test('a future period, one over two years old and a quarter that starts mid-quarter are rejected', async () => {
  for (const month of ['2024-07', '2022-01', '2024-02']) {
    await assert.rejects(generateReport({ ...QBR, month }), { field: 'month' });
  }
});

test('a QBR needs a client that exists', async () => {
  await assert.rejects(generateReport({ ...QBR, clientId: null }), { field: 'clientId' });
  await assert.rejects(generateReport({ ...QBR, clientId: 'unknown' }), { code: 'not-found' });
});

test('the sweep generates reports once their period has ended, for clients with activity', async () => {
  await workspace.seed({ 'clients/idle': buildClient({ name: 'Idle' }) });
  await seedTicket('t1', '2024-03-05');

  await workspace.sweep(Date.parse('2024-03-31T23:59Z'));
  assert.deepEqual(await listReportIds(), []);

  await workspace.sweep(Date.parse('2024-04-01T00:00Z'));
  assert.deepEqual(await listReportIds(), ['monthly_2024-03_alder', 'qbr_2024-01_alder']);
});

test('each sweep handles ten clients, and the next one continues', async () => {
  await seedTicket('alder', '2024-01-05');
  for (let index = 0; index < 11; index += 1) {
    await workspace.seed({ [`clients/c${index}`]: buildClient({ name: `Client ${index}` }) });
    await seedTicket(`t${index}`, '2024-01-05', { clientId: `c${index}` });
  }

  await workspace.sweep(Date.parse('2024-02-01T00:00Z'));
  assert.equal((await listReportIds()).length, 10);

  await workspace.sweep(Date.parse('2024-02-01T00:01Z'));
  assert.equal((await listReportIds()).length, 12);
});

test('the sweep replaces a report that was generated before its period ended', async () => {
  await generateReport(MARCH_REPORT, { now: Date.parse('2024-03-31T08:00Z') });
  await seedTicket('t1', '2024-03-31T15:00Z');

  await workspace.sweep(NOW);

  assert.equal((await workspace.get(MARCH_REPORT_PATH)).figures.summary.openedCount, 1);
});

test('the sweep completes a partial report of all clients', async () => {
  const { reportId } = await generateReport(
    { ...MARCH_REPORT, clientId: null },
    { now: Date.parse('2024-03-15') },
  );

  await workspace.sweep(NOW);

  assert.equal((await workspace.get(`reports/${reportId}`)).to, '2024-03-31');
});

test('the sweep keeps a complete report that a member generated', async () => {
  await seedTicket('t1', '2024-03-05');
  await generateReport(MARCH_REPORT);

  await workspace.sweep(NOW);

  assert.equal((await workspace.get(MARCH_REPORT_PATH)).authorId, workspace.members.lead.id);
});
