import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import Papa from 'papaparse';
import { exportTime } from '../../backend/controllers/timeExport.controller.js';
import { rateCommands } from '../../backend/domain/commands/rates.js';
import { timeEntryCommands } from '../../backend/domain/commands/time.js';
import { timesheetCommands } from '../../backend/domain/commands/timesheets.js';
import { isRateMissing, sumEntries } from '../../backend/domain/timeEntries.js';
import { changeTicket } from '../../backend/services/tickets.js';
import { startTestBackend } from '../support/backend.js';
import { addEntry, saveRates, seedTimeFixtures, WORK_TYPE } from '../support/timeFixtures.js';

const backend = await startTestBackend();
const start = Date.parse('2026-06-02T09:00Z');
const JUNE = { fromDate: '2026-06-01', toDate: '2026-06-30' };
let workspace;

beforeEach(async () => {
  workspace = await seedTimeFixtures(await backend.createWorkspace());
});

const getEntry = () => workspace.get('timeEntries/entry');
const getAmount = async () => sumEntries([await getEntry()]).amount;
const updateEntry = (changes, memberKey = 'tech') =>
  workspace.run(memberKey, timeEntryCommands.update, { id: 'entry', changes });

test('a typed duration is not rounded', async () => {
  await addEntry(workspace, { start, minutes: '15' });
  assert.equal((await getEntry()).minutes, 15);
});

test('a start and end more than 24 hours apart are refused', async () => {
  const period = { start, end: Date.parse('2026-06-03T09:01Z') };
  await assert.rejects(addEntry(workspace, { period }), { field: 'period.end' });
});

test('moving an entry to a client in another tier takes that rate', async () => {
  await addEntry(workspace, { start });
  await updateEntry({ ticketId: 'vpn' });
  assert.equal(await getAmount(), '120.00');
});

test('editing the note of a moved entry after rates rise keeps its rate', async () => {
  await addEntry(workspace, { start });
  await updateEntry({ ticketId: 'vpn' });
  await saveRates(workspace, ['100', '140']);
  await workspace.drainJobs();
  await updateEntry({ note: 'Replaced the cable' });
  assert.equal(await getAmount(), '120.00');
});

test('changing the work type takes its rate', async () => {
  await addEntry(workspace, { start });
  await updateEntry({ workType: 'On site' });
  assert.equal(await getAmount(), '150.00');
});

test('an entry that is not billable has no value', async () => {
  await addEntry(workspace, { start });
  await updateEntry({ billable: false });
  assert.equal(await getAmount(), '0.00');
});

test('a rate sent by the app is ignored', async () => {
  await addEntry(workspace, { start, rate: '999.00' });
  await updateEntry({ rate: '999.00' });
  assert.equal((await getEntry()).rate, '90.00');
});

test('a missing rate is flagged until an admin sets it', async () => {
  await addEntry(workspace, { start, ticketId: 'vpn', workType: 'On site' });
  assert.ok(isRateMissing(await getEntry()));

  await saveRates(workspace, ['90', '120'], ['150', '175']);
  await workspace.drainJobs();
  assert.equal((await getEntry()).rate, '175.00');
});

test('time follows its ticket to another client', async () => {
  await addEntry(workspace, { start });
  const ticket = await workspace.get('tickets/printer');
  await workspace.transact((context) =>
    changeTicket(context, ticket, { clientId: 'alder', clientName: 'Alder Dental' }),
  );
  await workspace.drainJobs();

  const { clientId, rate } = await getEntry();
  assert.deepEqual({ clientId, rate }, { clientId: 'alder', rate: '120.00' });
});

test("not even an owner can change or delete another member's entry", async () => {
  await addEntry(workspace, { start });
  await assert.rejects(updateEntry({ note: 'Mine now' }, 'owner'), { code: 'not-owner' });
  await assert.rejects(workspace.run('owner', timeEntryCommands.remove, { id: 'entry' }), {
    code: 'not-owner',
  });
});

test('a viewer cannot log time', async () => {
  await assert.rejects(addEntry(workspace, { start, memberKey: 'viewer' }), { code: 'forbidden' });
});

const SINGLE_TIER_SETTINGS = {
  currency: 'EUR',
  timeIncrement: 15,
  tiers: ['Standard'],
  workTypes: [{ name: WORK_TYPE, rates: ['80'] }],
};

test('a lead cannot change rates', async () => {
  await assert.rejects(workspace.run('lead', rateCommands.save, SINGLE_TIER_SETTINGS), { code: 'forbidden' });
});

test('a tier that a client is in cannot be removed', async () => {
  await assert.rejects(
    workspace.run('admin', rateCommands.save, SINGLE_TIER_SETTINGS),
    /Alder Dental is in the Premium tier/,
  );
});

test('an export keeps a note that looks like a formula as text', async () => {
  await addEntry(workspace, { start, note: '=1+1' });
  const { text } = await workspace.run('tech', timesheetCommands.export, JUNE);
  assert.equal(
    text.split('\r\n')[1],
    `2026-06-02,Tess Turner,Cedar School,1001,Printer jams,Remote support,,,60,Yes,90.00,90.00,No,"'=1+1"`,
  );
});

test('an export keeps every column that people write as one text cell', async () => {
  const [clientName, subject, workType, name, note] = ['@SUM(1)', '=A1,"b"', '-2+3', '+Tess', '=1\n=2'];
  await workspace.transact(({ store }) => {
    store.update('tickets/printer', { clientName, subject });
    store.update(`members/${workspace.members.tech.id}`, { name });
  });
  await addEntry(workspace, { start, workType, note });

  const { text } = await workspace.run('tech', timesheetCommands.export, JUNE);

  const [row] = Papa.parse(text, { header: true }).data;
  assert.deepEqual(
    [row.Client, row.Subject, row['Work type'], row.Member, row.Note],
    [clientName, subject, workType, name, note].map((cell) => `'${cell}`),
  );
});

test("an export holds a colleague's time only when it includes the team", async () => {
  await addEntry(workspace, { start });
  const exportAsLead = (includesTeam) =>
    workspace.run('lead', timesheetCommands.export, { ...JUNE, includesTeam });
  assert.doesNotMatch((await exportAsLead(false)).text, /Tess Turner/);
  assert.match((await exportAsLead(true)).text, /Tess Turner/);
});

test("a technician cannot export the team's time", async () => {
  await assert.rejects(workspace.run('tech', timesheetCommands.export, { ...JUNE, includesTeam: true }), {
    code: 'forbidden',
  });
});

test('an export of more than a year is refused', async () => {
  await assert.rejects(workspace.run('tech', timesheetCommands.export, { ...JUNE, toDate: '2027-06-02' }), {
    field: 'toDate',
  });
});

test('an export of more than 20,000 entries is refused', async () => {
  const context = { store: { find: async () => Array(20_001).fill({}) }, member: workspace.members.tech };
  await assert.rejects(exportTime(context, { fromDate: '2026-01-01', toDate: '2026-12-31' }), {
    code: 'too-many',
  });
});
