import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { messageCommands } from '../../backend/domain/commands/messages.js';
import { describeSeenTickets, ticketCommands } from '../../backend/domain/commands/tickets.js';
import { changeTicket } from '../../backend/services/tickets.js';
import { listMemberAlerts } from '../support/alerts.js';
import { startTestBackend } from '../support/backend.js';
import { openTicketByMail, seedTickets } from '../support/tickets.js';

const DAYS_OF_MARCH = { Mon: '02', Tue: '03', Wed: '04', Thu: '05', Fri: '06', NextMon: '09' };
const getInstant = (day, clockTime) => Date.parse(`2026-03-${DAYS_OF_MARCH[day]}T${clockTime}Z`);

const backend = await startTestBackend();
let workspace;
let thread;

// Mail arrives on Monday 09:00 with a four-hour target: at risk from 12:00, due at 13:00.
beforeEach(async () => {
  workspace = await backend.createWorkspace({ slaHours: { urgent: 1, high: 2, normal: 4, low: 16 } });
  thread = await openTicketByMail(workspace, { now: getInstant('Mon', '09:00') });
  await workspace.run('tech', ticketCommands.take, { ticketId: thread.ticketId, seenAssigneeId: null });
});

async function runCommand(command, fields, now) {
  const input = { ...describeSeenTickets([await thread.getTicket()]), ...fields };
  await workspace.run('tech', command, input, { now });
}

function sendReply(now) {
  const input = { id: randomUUID(), ticketId: thread.ticketId, text: 'On it.', seenInboundAt: now };
  return workspace.run('tech', messageCommands.send, input, { now });
}

async function listAlertTypes() {
  const alerts = await listMemberAlerts(workspace, 'tech');
  return alerts.map(({ type }) => type).sort();
}

async function listSlaEventTypes() {
  const types = (await workspace.list('ticketEvents')).map(({ type }) => type);
  return types.filter((type) => type.startsWith('sla')).sort();
}

const getDueAt = async () => (await thread.getTicket()).slaDueAt;

test('mail on Friday 16:00 with a four-hour target is due on Monday 12:00', async () => {
  const { getTicket } = await openTicketByMail(workspace, { now: getInstant('Fri', '16:00') });
  assert.equal((await getTicket()).slaDueAt, getInstant('NextMon', '12:00'));
});

test('no warning is recorded before the last quarter', async () => {
  await workspace.sweep(getInstant('Mon', '11:59'));
  assert.deepEqual(await listSlaEventTypes(), []);
});

test('repeated sweeps record one warning and one breach', async () => {
  for (const clockTime of ['12:00', '12:30', '13:00', '14:00'])
    await workspace.sweep(getInstant('Mon', clockTime));
  assert.deepEqual(await listSlaEventTypes(), ['slaBreached', 'slaWarning']);
  assert.deepEqual(await listAlertTypes(), ['slaAtRisk', 'slaBreached']);
});

test('a change of priority does not repeat a warning', async () => {
  await workspace.sweep(getInstant('Mon', '12:00'));
  await runCommand(ticketCommands.setPriority, { priority: 'low' }, getInstant('Mon', '12:10'));
  await workspace.sweep(getInstant('Tue', '16:00'));
  assert.deepEqual(await listSlaEventTypes(), ['slaWarning']);
});

test('a change of priority counts the new target from the waiting mail', async () => {
  await runCommand(ticketCommands.setPriority, { priority: 'high' }, getInstant('Mon', '10:00'));
  assert.equal(await getDueAt(), getInstant('Mon', '11:00'));
});

test('a second mail does not extend the deadline of the first', async () => {
  await thread.sendFollowUp(getInstant('Mon', '11:00'));
  assert.equal(await getDueAt(), getInstant('Mon', '13:00'));
});

test('pending pauses the SLA, and reopening resumes it with the time that was left', async () => {
  await runCommand(ticketCommands.setStatus, { status: 'pending' }, getInstant('Mon', '10:00'));
  assert.equal(await getDueAt(), null);
  await runCommand(ticketCommands.setStatus, { status: 'open' }, getInstant('Wed', '11:00'));
  assert.equal(await getDueAt(), getInstant('Wed', '14:00'));
});

test('a snoozed ticket still breaches', async () => {
  await runCommand(
    ticketCommands.snooze,
    { snoozeUntil: getInstant('Fri', '09:00') },
    getInstant('Mon', '10:00'),
  );
  await workspace.sweep(getInstant('Mon', '13:00'));
  assert.deepEqual(await listAlertTypes(), ['slaBreached']);
});

test('a reply in time meets the SLA and ends its checks', async () => {
  await sendReply(getInstant('Mon', '10:30'));
  await workspace.sweep(getInstant('Tue', '09:00'));
  assert.deepEqual(await listSlaEventTypes(), ['slaMet']);
});

test('a late reply records the breach even before a sweep does', async () => {
  await sendReply(getInstant('Mon', '13:01'));
  assert.deepEqual(await listSlaEventTypes(), ['slaBreached']);
  assert.equal((await thread.getTicket()).slaBreached, true);
});

test('the first response time counts business minutes only', async () => {
  await sendReply(getInstant('Tue', '09:30'));
  assert.equal((await thread.getTicket()).firstResponseMinutes, 510);
});

test('mail after a reply starts a new deadline', async () => {
  await sendReply(getInstant('Mon', '10:00'));
  await thread.sendFollowUp(getInstant('Tue', '10:00'));
  assert.equal(await getDueAt(), getInstant('Tue', '14:00'));
});

test('mail on a ticket that was closed unanswered starts a new deadline', async () => {
  await runCommand(ticketCommands.setStatus, { status: 'closed' }, getInstant('Mon', '12:30'));
  await thread.sendFollowUp(getInstant('Wed', '09:00'));
  assert.equal(await getDueAt(), getInstant('Wed', '13:00'));
});

test('restoring needsReply after a failed send restores the original deadline', async () => {
  await sendReply(getInstant('Mon', '10:00'));
  const ticket = await thread.getTicket();
  await workspace.transact((context) => changeTicket(context, ticket, { needsReply: true }), {
    now: getInstant('Mon', '11:00'),
  });
  assert.equal(await getDueAt(), getInstant('Mon', '13:00'));
});

test('the sweep reopens a snoozed ticket at its time and alerts the assignee once', async () => {
  await sendReply(getInstant('Mon', '09:30'));
  await runCommand(
    ticketCommands.snooze,
    { snoozeUntil: getInstant('Tue', '09:00') },
    getInstant('Mon', '10:00'),
  );
  await workspace.sweep(getInstant('Tue', '08:59'));
  assert.equal((await thread.getTicket()).status, 'snoozed');

  for (const clockTime of ['09:00', '09:01']) await workspace.sweep(getInstant('Tue', clockTime));
  assert.equal((await thread.getTicket()).status, 'open');
  assert.deepEqual(await listAlertTypes(), ['snoozeEnded']);
});

test('snoozed to Friday, opened by mail on Wednesday and closed on Thursday, a ticket is silent on Friday', async () => {
  await runCommand(
    ticketCommands.snooze,
    { snoozeUntil: getInstant('Fri', '09:00') },
    getInstant('Mon', '10:00'),
  );
  await thread.sendFollowUp(getInstant('Wed', '10:00'));
  assert.equal((await thread.getTicket()).status, 'open');

  await runCommand(ticketCommands.setStatus, { status: 'closed' }, getInstant('Thu', '10:00'));
  await workspace.sweep(getInstant('Fri', '09:00'));
  assert.equal((await thread.getTicket()).status, 'closed');
  assert.deepEqual(await listAlertTypes(), ['clientReplied']);
});

test('one sweep ends more snoozes than fit in a page', async () => {
  await seedTickets(
    workspace,
    Array(60).fill({ status: 'snoozed', snoozeUntil: getInstant('Mon', '09:00') }),
  );
  await workspace.sweep(getInstant('Mon', '09:00'));
  assert.ok((await workspace.list('tickets')).every(({ status }) => status === 'open'));
});
