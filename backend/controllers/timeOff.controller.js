import { canDecideFor } from '../domain/approvals.js';
import { getZonedDate } from '../domain/dates.js';
import { CommandError } from '../domain/errors.js';
import { queryOverlappingTimeOff } from '../domain/queries/hr.js';
import {
  assertNoOverlap,
  buildTimeOff,
  canCancelTimeOff,
  getCancellationChanges,
  hasTakenDays,
} from '../domain/timeOff.js';
import { createAbsence, deleteAbsence, shortenAbsence } from '../services/absences.js';
import { alertRole, createAlerts } from '../services/alerts.js';
import { formatLongDate } from '../services/formatLongDate.js';

function getTimeOff(store, requestId) {
  return store.getExisting(`timeOff/${requestId}`, 'That request no longer exists.');
}

function buildAlert(type, title, { id, from, to }) {
  const body = from === to ? formatLongDate(from) : `${formatLongDate(from)} to ${formatLongDate(to)}`;
  return { type, title, body, path: `/time-off/${id}` };
}

export async function requestTimeOff(context, input) {
  const { store, member } = context;
  assertNoOverlap(await store.find(queryOverlappingTimeOff({ ...input, memberId: member.id })));

  const request = buildTimeOff(input, context);
  store.create(`timeOff/${input.requestId}`, request);
  const title = `${member.name} asked for time off`;
  await alertRole(
    context,
    'workspace.manage',
    buildAlert('approvalRequested', title, { ...request, id: input.requestId }),
  );
}

export async function cancelTimeOff(context, { requestId }) {
  const { store, member, workspace, now } = context;
  const request = await getTimeOff(store, requestId);
  const today = getZonedDate(now, workspace.timeZone);
  if (request.memberId !== member.id)
    throw new CommandError('not-owner', 'You can cancel only your own time off.');
  if (request.status === 'cancelled') return;
  if (!canCancelTimeOff(request, today)) {
    throw new CommandError('not-cancellable', 'That time off was declined or is already over.');
  }

  const changes = getCancellationChanges(request, today);
  store.update(`timeOff/${requestId}`, changes);
  if (hasTakenDays(request, today)) await shortenAbsence(context, requestId, changes.to);
  else if (request.status === 'approved') await deleteAbsence(context, requestId);
}

export async function decideTimeOff(context, { requestId, status, note }) {
  const { store, member, now } = context;
  const request = await getTimeOff(store, requestId);
  if (!canDecideFor(member, request.memberId)) {
    throw new CommandError('own-request', 'Another admin or an owner must decide your own request.');
  }
  if (request.status !== 'requested') {
    throw new CommandError('already-decided', 'That request has already been decided or cancelled.');
  }

  store.update(`timeOff/${requestId}`, { status, decidedBy: member.id, decidedAt: now, decisionNote: note });
  if (status === 'approved') await createAbsence(context, request);
  const title = `Your time off was ${status === 'approved' ? 'approved' : 'declined'}`;
  await createAlerts(context, {
    ...buildAlert('approvalDecided', title, request),
    recipientIds: [request.memberId],
  });
}
