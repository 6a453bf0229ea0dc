import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { loggedTimeSchema, timeEntryCommands, timerCommands } from '../../backend/domain/commands/time.js';
import { logTime } from '../../backend/services/timeEntries.js';
import { listMemberAlerts } from '../support/alerts.js';
import { startTestBackend } from '../support/backend.js';
import { seedTimeFixtures, WORK_TYPE } from '../support/timeFixtures.js';

const backend = await startTestBackend();
let workspace;

beforeEach(async () => {
  workspace = await seedTimeFixtures(await backend.createWorkspace());
});

const getFridayInstant = (clockTime) => Date.parse(`2026-06-05T${clockTime}Z`);
const getRunningTimer = async () => (await workspace.get(`timers/${workspace.members.tech.id}`)).running;
const listMinutes = async () => (await workspace.list('timeEntries')).map(({ id, minutes }) => [id, minutes]);

function startTimer(entryId, startedAt, ticketId = 'printer') {
  return workspace.run('tech', timerCommands.start, { entryId, ticketId, startedAt, workType: WORK_TYPE });
}

function stopTimer(entryId, stoppedAt, memberKey = 'tech') {
  return workspace.run(memberKey, timerCommands.stop, { entryId, stoppedAt });
}

function logTimerWithReply(id, endedAt) {
  const time = loggedTimeSchema.parse({ id, isTimer: true, workType: WORK_TYPE, endedAt });
  return workspace.transact((context) =>
    logTime({ ...context, member: workspace.members.tech }, { ...time, ticketId: 'printer' }),
  );
}

test('a stop that arrives late saves a rounded entry that ends at the tap', async () => {
  await startTimer('first', getFridayInstant('09:00'));
  await stopTimer('first', getFridayInstant('09:20'));

  const { end, minutes, rate } = await workspace.get('timeEntries/first');
  assert.deepEqual({ end, minutes, rate }, { end: getFridayInstant('09:20'), minutes: 24, rate: '90.00' });
  assert.equal(await getRunningTimer(), null);
});

test('starting a timer stops and saves the running one', async () => {
  await startTimer('first', getFridayInstant('09:00'));
  await startTimer('second', getFridayInstant('09:30'), 'vpn');

  assert.deepEqual(await listMinutes(), [['first', 30]]);
  assert.equal((await getRunningTimer()).entryId, 'second');
});

test('the first stop received stands when an offline phone stops the same timer later', async () => {
  await startTimer('first', getFridayInstant('09:00'));
  await stopTimer('first', getFridayInstant('10:00'));
  await stopTimer('first', getFridayInstant('17:00'));
  await workspace.run('tech', timeEntryCommands.update, { id: 'first', changes: { note: 'From the phone' } });

  assert.deepEqual(await listMinutes(), [['first', 60]]);
});

test('a timer that ran offline is saved without stopping a later one from another device', async () => {
  await startTimer('tablet', getFridayInstant('11:00'), 'vpn');
  await startTimer('phone', getFridayInstant('09:00'));
  await stopTimer('phone', getFridayInstant('09:30'));

  assert.deepEqual(await listMinutes(), [['phone', 30]]);
  assert.equal((await getRunningTimer()).entryId, 'tablet');
});

test('a timer left on over a weekend stops, and is saved before any correction', async () => {
  await startTimer('first', getFridayInstant('16:00'));
  await stopTimer('first', Date.parse('2026-06-08T09:00Z'));

  assert.deepEqual(await listMinutes(), [['first', 65 * 60]]);
  assert.equal(await getRunningTimer(), null);
});

test('a timer left on over a weekend can be corrected to 42 minutes', async () => {
  await startTimer('first', getFridayInstant('16:00'));
  await stopTimer('first', Date.parse('2026-06-08T09:00Z'));
  const period = { start: getFridayInstant('16:00'), end: getFridayInstant('16:40') };
  await workspace.run('tech', timeEntryCommands.update, { id: 'first', changes: { period } });

  assert.deepEqual(await listMinutes(), [['first', 42]]);
});

test('a timer from Sunday 23:50 to Monday 00:20 in the workspace zone is one Sunday entry', async () => {
  workspace = await seedTimeFixtures(await backend.createWorkspace({ timeZone: 'America/Los_Angeles' }));
  await startTimer('first', Date.parse('2026-06-07T23:50-07:00'));
  await stopTimer('first', Date.parse('2026-06-08T00:20-07:00'));

  const { date, weekStart, minutes } = await workspace.get('timeEntries/first');
  assert.deepEqual(
    { date, weekStart, minutes },
    { date: '2026-06-07', weekStart: '2026-06-01', minutes: 30 },
  );
});

test('a stop from a device whose clock is behind still saves one increment', async () => {
  await startTimer('first', getFridayInstant('09:00'));
  await stopTimer('first', getFridayInstant('08:58'));

  assert.deepEqual(await listMinutes(), [['first', 6]]);
});

test('a colleague cannot stop my timer', async () => {
  await startTimer('first', getFridayInstant('09:00'));
  await stopTimer('first', getFridayInstant('10:00'), 'owner');

  assert.equal((await getRunningTimer()).entryId, 'first');
});

test('a reply that uses the timer stops it', async () => {
  await startTimer('first', getFridayInstant('09:00'));
  await logTimerWithReply('first', getFridayInstant('09:12'));

  assert.deepEqual(await listMinutes(), [['first', 12]]);
  assert.equal(await getRunningTimer(), null);
});

test('a reply that names a timer that has stopped logs nothing more', async () => {
  await startTimer('first', getFridayInstant('09:00'));
  await stopTimer('first', getFridayInstant('09:06'));
  await logTimerWithReply('first', getFridayInstant('09:12'));

  assert.deepEqual(await listMinutes(), [['first', 6]]);
});

test('a running timer sends one reminder, after four hours', async () => {
  await startTimer('first', getFridayInstant('09:00'));
  const reminderCounts = [];
  for (const clockTime of ['12:59', '13:00', '13:01']) {
    await workspace.sweep(getFridayInstant(clockTime));
    const alerts = await listMemberAlerts(workspace, 'tech');
    reminderCounts.push(alerts.filter(({ type }) => type === 'timerReminder').length);
  }

  assert.deepEqual(reminderCounts, [0, 1, 1]);
});
