import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { timeOffCommands } from '../../backend/domain/commands/timeOff.js';
import { toInstant } from '../../backend/domain/dates.js';
import { queryAbsences } from '../../backend/domain/queries/hr.js';
import { listMemberAlerts } from '../support/alerts.js';
import { startTestBackend } from '../support/backend.js';

const backend = await startTestBackend();
const TIME_ZONE = 'America/Los_Angeles';
const getMarchInstant = (day, clockTime = '12:00') =>
  toInstant(`2030-03-${String(day).padStart(2, '0')}`, clockTime, TIME_ZONE);
let workspace;

function requestLeave({ memberKey = 'tech', ...fields } = {}) {
  const input = {
    requestId: 'r1',
    type: 'sick',
    from: '2030-03-10',
    to: '2030-03-12',
    note: 'Surgery',
    ...fields,
  };
  return workspace.run(memberKey, timeOffCommands.request, input, { now: getMarchInstant(1) });
}

function decideLeave({ memberKey = 'admin', requestId = 'r1', status = 'approved', day = 1 } = {}) {
  return workspace.run(
    memberKey,
    timeOffCommands.decide,
    { requestId, status },
    { now: getMarchInstant(day) },
  );
}

function cancelLeave({ memberKey = 'tech', day = 1 } = {}) {
  return workspace.run(memberKey, timeOffCommands.cancel, { requestId: 'r1' }, { now: getMarchInstant(day) });
}

const getTechPath = () => `members/${workspace.members.tech.id}`;
const getAvailability = async () => (await workspace.get(getTechPath())).status;

async function getAvailabilityAfterSweep(day, clockTime) {
  await workspace.sweep(getMarchInstant(day, clockTime));
  return getAvailability();
}

async function listAlertTitles(memberKey) {
  return (await listMemberAlerts(workspace, memberKey)).map(({ title }) => title);
}

beforeEach(async () => {
  workspace = await backend.createWorkspace({ timeZone: TIME_ZONE });
});

test('a request alerts owners and admins only', async () => {
  await requestLeave();

  const titles = await Promise.all(['owner', 'admin', 'lead'].map(listAlertTitles));
  assert.deepEqual(titles, [['Tess Turner asked for time off'], ['Tess Turner asked for time off'], []]);
});

test('a rejection alerts the requester and creates no absence', async () => {
  await requestLeave();

  await decideLeave({ status: 'rejected' });

  assert.deepEqual(await listAlertTitles('tech'), ['Your time off was declined']);
  assert.deepEqual(await workspace.list('absences'), []);
});

test('the absence that teammates read has neither the type nor the note', async () => {
  await requestLeave();

  await decideLeave();

  const absence = await workspace.get('absences/r1');
  assert.equal(absence.from, '2030-03-10');
  assert.doesNotMatch(JSON.stringify(absence), /sick|Surgery/);
});

test('approved leave sets Out of office from local midnight to local midnight', async () => {
  await requestLeave();
  await decideLeave();

  assert.equal(await getAvailabilityAfterSweep(9, '23:59'), 'available');
  assert.equal(await getAvailabilityAfterSweep(10, '00:00'), 'ooo');
  assert.equal(await getAvailabilityAfterSweep(12, '23:59'), 'ooo');
  assert.equal(await getAvailabilityAfterSweep(13, '00:00'), 'available');
});

test('approving leave that has started sets Out of office at once', async () => {
  await requestLeave();

  await decideLeave({ day: 11 });

  assert.equal(await getAvailability(), 'ooo');
});

test('approving leave that has ended leaves the status unchanged', async () => {
  await requestLeave();

  await decideLeave({ day: 20 });

  assert.equal(await getAvailabilityAfterSweep(20), 'available');
});

test('a status that the member sets during leave is kept', async () => {
  await requestLeave();
  await decideLeave({ day: 10 });

  await workspace.transact(({ store }) => store.update(getTechPath(), { status: 'busy' }));

  assert.equal(await getAvailabilityAfterSweep(11), 'busy');
  assert.equal(await getAvailabilityAfterSweep(13), 'busy');
});

test('consecutive leave stays Out of office until the last one ends', async () => {
  await requestLeave();
  await requestLeave({ requestId: 'r0', from: '2030-03-13', to: '2030-03-14' });
  await decideLeave({ day: 10 });
  await decideLeave({ requestId: 'r0' });

  assert.equal(await getAvailabilityAfterSweep(13), 'ooo');
  assert.equal(await getAvailabilityAfterSweep(15), 'available');
});

test('cancelling on the first day removes the absence and clears Out of office', async () => {
  await requestLeave();
  await decideLeave({ day: 10 });

  await cancelLeave({ day: 10 });

  assert.deepEqual(await workspace.list('absences'), []);
  assert.equal(await getAvailability(), 'available');
});

test('cancelling after the first day keeps the days taken and clears Out of office', async () => {
  await requestLeave();
  await decideLeave({ day: 10 });

  await cancelLeave({ day: 12 });

  const { status, to } = await workspace.get('timeOff/r1');
  assert.deepEqual({ status, to }, { status: 'approved', to: '2030-03-11' });
  assert.equal(await getAvailability(), 'available');
});

test('leave that has ended cannot be cancelled', async () => {
  await requestLeave();
  await decideLeave();

  await assert.rejects(cancelLeave({ day: 13 }), { code: 'not-cancellable' });
});

test('a cancelled request cannot be approved', async () => {
  await requestLeave();
  await cancelLeave();

  await assert.rejects(decideLeave(), { code: 'already-decided' });
});

test('a request that overlaps another is rejected until that one is cancelled', async () => {
  const overlappingRequest = { requestId: 'r2', from: '2030-03-12', to: '2030-03-15' };
  await requestLeave();

  await assert.rejects(requestLeave(overlappingRequest), { code: 'overlap' });
  await cancelLeave();
  await assert.doesNotReject(requestLeave(overlappingRequest));
});

test('a reversed range, a range over 366 days and a note over 1,000 characters are rejected', async () => {
  await assert.rejects(requestLeave({ to: '2030-03-09' }), { field: 'to' });
  await assert.rejects(requestLeave({ to: '2031-03-11' }), { field: 'to' });
  await assert.rejects(requestLeave({ note: 'x'.repeat(1001) }), { field: 'note' });
});

test('every role except viewer can request leave', async () => {
  for (const memberKey of ['owner', 'admin', 'lead', 'tech', 'sales'])
    await requestLeave({ memberKey, requestId: memberKey });

  await assert.rejects(requestLeave({ memberKey: 'viewer' }), { code: 'forbidden' });
});

test('only owners and admins decide', async () => {
  await requestLeave();

  for (const memberKey of ['lead', 'tech', 'sales', 'viewer']) {
    await assert.rejects(decideLeave({ memberKey }), { code: 'forbidden' });
  }
});

test('an admin cannot approve their own request', async () => {
  await requestLeave({ memberKey: 'admin' });

  await assert.rejects(decideLeave(), { code: 'own-request' });
});

test('an owner can approve their own request', async () => {
  await requestLeave({ memberKey: 'owner' });

  await decideLeave({ memberKey: 'owner' });

  assert.equal((await workspace.get('timeOff/r1')).status, 'approved');
});

test('nobody cancels the request of another member', async () => {
  await requestLeave();

  for (const memberKey of ['owner', 'tech2'])
    await assert.rejects(cancelLeave({ memberKey }), { code: 'not-owner' });
});

test('at most 100 absences are listed', async () => {
  const range = { from: '2030-03-10', to: '2030-03-12' };
  const entries = Array.from({ length: 101 }, (_, index) => [`absences/a${index}`, range]);
  await workspace.seed(Object.fromEntries(entries));

  assert.equal((await workspace.find(queryAbsences(range))).length, 100);
});
