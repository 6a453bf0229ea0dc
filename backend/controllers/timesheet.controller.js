import { canDecideFor } from '../domain/approvals.js';
import { CommandError } from '../domain/errors.js';
import { queryMemberWeekEntries } from '../domain/queries/time.js';
import { sumEntries } from '../domain/timeEntries.js';
import {
  findSubmitError,
  getTimesheetPath,
  getWeekStatus,
  isWeekLocked,
  MAX_WEEK_ENTRY_COUNT,
} from '../domain/timesheets.js';
import { alertRole, createAlerts } from '../services/alerts.js';
import { formatLongDate } from '../services/formatLongDate.js';

function describeWeek(weekStart) {
  return `Week of ${formatLongDate(weekStart)}`;
}

function findWeekEntries(store, week) {
  // Late entries can take a submitted week past the limit, and they must be locked and unlocked too.
  return store.find({ ...queryMemberWeekEntries(week), limit: 2 * MAX_WEEK_ENTRY_COUNT });
}

/** Saves the week's status with its totals, and locks or unlocks its `entries` to match. */
function saveWeek({ store, now }, { memberId, weekStart }, entries, fields) {
  const { minutes, billableMinutes } = sumEntries(entries);
  store.set(getTimesheetPath(memberId, weekStart), {
    memberId,
    weekStart,
    minutes,
    billableMinutes,
    awaitsApproval: fields.status === 'submitted',
    hasLateEntries: false,
    reviewerId: null,
    reason: '',
    updatedAt: now,
    ...fields,
  });
  for (const entry of entries) {
    const locked = isWeekLocked(fields) || Boolean(entry.invoiceId);
    if (locked !== entry.locked || entry.needsReview) {
      store.update(`timeEntries/${entry.id}`, { locked, needsReview: false });
    }
  }
}

function alertMember(context, { memberId, weekStart }, { title, reason }) {
  return createAlerts(context, {
    type: 'approvalDecided',
    recipientIds: [memberId],
    title,
    body: [describeWeek(weekStart), reason].filter(Boolean).join(': '),
    path: `/time?view=week&date=${weekStart}`,
  });
}

export async function submitWeek(context, { weekStart }) {
  const { store, member } = context;
  const week = { memberId: member.id, weekStart };
  const path = getTimesheetPath(member.id, weekStart);
  if (isWeekLocked(await store.get(path))) return;
  const entries = await findWeekEntries(store, week);
  const error = findSubmitError(entries);
  if (error) throw error;

  saveWeek(context, week, entries, { status: 'submitted' });
  await alertRole(context, 'workspace.manage', {
    type: 'approvalRequested',
    title: `${member.name} submitted a timesheet`,
    body: describeWeek(weekStart),
    path: `/${path}`,
  });
}

export async function recallWeek(context, { weekStart }) {
  const { store, member } = context;
  const week = { memberId: member.id, weekStart };
  const status = getWeekStatus(await store.get(getTimesheetPath(member.id, weekStart)));
  if (status === 'approved') {
    throw new CommandError('locked', 'That week has already been approved. Ask an admin to reopen it.');
  }
  if (status === 'submitted') saveWeek(context, week, await findWeekEntries(store, week), { status: 'open' });
}

export async function approveWeek(context, { seenMinutes, ...week }) {
  const { store, member } = context;
  if (!canDecideFor(member, week.memberId)) {
    throw new CommandError('own-request', 'Another admin or an owner must approve your own week.');
  }
  const timesheet = await store.get(getTimesheetPath(week.memberId, week.weekStart));
  if (!timesheet?.awaitsApproval)
    throw new CommandError('not-submitted', 'That week is not waiting for approval.');
  const entries = await findWeekEntries(store, week);
  if (sumEntries(entries).minutes !== seenMinutes) {
    throw new CommandError('changed', 'That week has changed. Check it again before you approve it.');
  }

  saveWeek(context, week, entries, { status: 'approved', reviewerId: member.id });
  await alertMember(context, week, { title: `${member.name} approved your timesheet` });
}

export async function reopenWeek(context, { reason, ...week }) {
  const { store, member } = context;
  if (!isWeekLocked(await store.get(getTimesheetPath(week.memberId, week.weekStart)))) return;
  saveWeek(context, week, await findWeekEntries(store, week), {
    status: 'open',
    reviewerId: member.id,
    reason,
  });
  await alertMember(context, week, { title: `${member.name} reopened your timesheet`, reason });
}
