import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { timeEntryCommands, timerCommands } from '../../backend/domain/commands/time.js';
import { timesheetCommands } from '../../backend/domain/commands/timesheets.js';
import { DAY_MS } from '../../backend/domain/dates.js';
import { listMemberAlerts } from '../support/alerts.js';
import { startTestBackend } from '../support/backend.js';
import { addEntry, seedTimeFixtures, WORK_TYPE } from '../support/timeFixtures.js';

const backend = await startTestBackend();
const weekStart = '2026-06-01';
const start = Date.parse('2026-06-02T09:00Z');
let workspace;

beforeEach(async () => {
  workspace = await seedTimeFixtures(await backend.createWorkspace());
  await addEntry(workspace, { start });
});

const getMemberId = (memberKey) => workspace.members[memberKey].id;
const getTimesheet = () => workspace.get(`timesheets/${getMemberId('tech')}_${weekStart}`);
const submitWeek = (memberKey = 'tech') => workspace.run(memberKey, timesheetCommands.submit, { weekStart });
const recallWeek = () => workspace.run('tech', timesheetCommands.recall, { weekStart });
const editNote = () =>
  workspace.run('tech', timeEntryCommands.update, { id: 'entry', changes: { note: 'Edited' } });
const listAlertBodies = async (memberKey) =>
  (await listMemberAlerts(workspace, memberKey)).map(({ body }) => body);

function approveWeek(approverKey, { memberKey = 'tech', seenMinutes = 60 } = {}) {
  return workspace.run(approverKey, timesheetCommands.approve, {
    memberId: getMemberId(memberKey),
    weekStart,
    seenMinutes,
  });
}

function reopenWeek(memberKey) {
  return workspace.run(memberKey, timesheetCommands.reopen, {
    memberId: getMemberId('tech'),
    weekStart,
    reason: 'Add Friday',
  });
}

test('submitting a week locks its entries', async () => {
  await submitWeek();
  assert.equal((await workspace.get('timeEntries/entry')).locked, true);
  await assert.rejects(editNote(), /has been submitted/);
  await assert.rejects(workspace.run('tech', timeEntryCommands.remove, { id: 'entry' }), { code: 'locked' });
});

test('submitting a week alerts those who approve', async () => {
  await submitWeek();
  assert.deepEqual(await listAlertBodies('admin'), ['Week of 1 June 2026']);
  assert.deepEqual(await listAlertBodies('lead'), []);
});

test('an entry cannot be moved into a locked week', async () => {
  await submitWeek();
  await addEntry(workspace, { id: 'later', start: start + 7 * DAY_MS });
  const input = { id: 'later', changes: { period: { start, minutes: 60 } } };
  await assert.rejects(workspace.run('tech', timeEntryCommands.update, input), { code: 'locked' });
});

test('a week with an uncorrected timer of over 24 hours cannot be submitted', async () => {
  await workspace.run('tech', timerCommands.start, {
    entryId: 'long',
    ticketId: 'vpn',
    startedAt: start,
    workType: WORK_TYPE,
  });
  await workspace.run('tech', timerCommands.stop, { entryId: 'long', stoppedAt: start + 2 * DAY_MS });
  await assert.rejects(submitWeek(), { code: 'too-long' });
});

test('recalling a week unlocks its entries', async () => {
  await submitWeek();
  await recallWeek();
  await editNote();
  assert.equal((await workspace.get('timeEntries/entry')).locked, false);
});

test('an approved week cannot be recalled', async () => {
  await submitWeek();
  await approveWeek('admin');
  await assert.rejects(recallWeek(), /already been approved/);
});

test('an admin reopens an approved week, and its member is told why', async () => {
  await submitWeek();
  await approveWeek('admin');
  await reopenWeek('admin');
  await editNote();
  assert.ok((await listAlertBodies('tech')).includes('Week of 1 June 2026: Add Friday'));
});

test('a lead can neither approve nor reopen', async () => {
  await submitWeek();
  await assert.rejects(approveWeek('lead'), { code: 'forbidden' });
  await assert.rejects(reopenWeek('lead'), { code: 'forbidden' });
});

test('only an owner approves their own week', async () => {
  await submitWeek('admin');
  await submitWeek('owner');
  await assert.rejects(approveWeek('admin', { memberKey: 'admin', seenMinutes: 0 }), { code: 'own-request' });
  await assert.doesNotReject(approveWeek('owner', { memberKey: 'owner', seenMinutes: 0 }));
});

test('an entry that reaches an approved week late is kept and sent for review', async () => {
  await submitWeek();
  await approveWeek('admin');
  await addEntry(workspace, { id: 'late', start, minutes: 30 });

  assert.equal((await workspace.get('timeEntries/late')).needsReview, true);
  const { minutes, awaitsApproval } = await getTimesheet();
  assert.deepEqual({ minutes, awaitsApproval }, { minutes: 90, awaitsApproval: true });
});

test('a late entry is approved only once the approver has seen it', async () => {
  await submitWeek();
  await addEntry(workspace, { id: 'late', start, minutes: 30 });
  await assert.rejects(approveWeek('admin', { seenMinutes: 60 }), { code: 'changed' });

  await approveWeek('admin', { seenMinutes: 90 });
  assert.equal((await workspace.get('timeEntries/late')).needsReview, false);
});

test('an invoiced entry stays locked when its week is reopened', async () => {
  await submitWeek();
  await workspace.transact(({ store }) => store.update('timeEntries/entry', { invoiceId: 'invoice' }));
  await reopenWeek('admin');

  assert.equal((await workspace.get('timeEntries/entry')).locked, true);
  await assert.rejects(editNote(), /has been invoiced/);
});

async function addLateEntry() {
  await submitWeek();
  await addEntry(workspace, { id: 'late', start, minutes: 30 });
}

const updateLateEntry = (changes) => workspace.run('tech', timeEntryCommands.update, { id: 'late', changes });

test("correcting a late entry before its review updates the week's total", async () => {
  await addLateEntry();
  await updateLateEntry({ period: { start, minutes: 12 } });
  assert.equal((await getTimesheet()).minutes, 72);
});

test("deleting a late entry before its review updates the week's total", async () => {
  await addLateEntry();
  await workspace.run('tech', timeEntryCommands.remove, { id: 'late' });
  assert.equal((await getTimesheet()).minutes, 60);
});

test('a late entry cannot be moved out of its locked week', async () => {
  await addLateEntry();
  await assert.rejects(updateLateEntry({ period: { start: start + 7 * DAY_MS, minutes: 30 } }), {
    code: 'locked',
  });
});

test('a late entry cannot be corrected once it is approved', async () => {
  await addLateEntry();
  await approveWeek('admin', { seenMinutes: 90 });
  await assert.rejects(updateLateEntry({ note: 'Edited' }), { code: 'locked' });
});
