import { addBusinessTime, measureBusinessTime } from './businessHours.js';
import { HOUR_MS } from './dates.js';

// A ticket's `slaClock` measures one wait for a reply. `elapsedMs` is the business time used before
// `resumedAt`, which is `null` while paused. `eventTypes` lists the SLA events recorded for this wait.

const RISK_FRACTION = 0.75;
const NO_DEADLINE = { slaDueAt: null, slaRiskAt: null, slaCheckAt: null };

const isPaused = (ticket) => ['pending', 'closed'].includes(ticket.status);

/** Returns `onTrack`, `atRisk` or `breached`, or `null` when no deadline applies. */
export function getSlaState(ticket, now) {
  if (!ticket.slaDueAt || !ticket.needsReply || isPaused(ticket)) return null;
  if (now >= ticket.slaDueAt) return 'breached';
  return now >= ticket.slaRiskAt ? 'atRisk' : 'onTrack';
}

function getNextCheckAt({ slaClock, slaRiskAt, slaDueAt }) {
  if (slaClock.eventTypes.includes('slaBreached')) return null;
  return slaClock.eventTypes.includes('slaWarning') ? slaDueAt : slaRiskAt;
}

/** Returns the ticket fields that record `eventType`: `slaWarning`, `slaBreached` or `slaMet`. */
export function getSlaEventFields(ticket, eventType) {
  const slaClock = { ...ticket.slaClock, eventTypes: [...ticket.slaClock.eventTypes, eventType] };
  return {
    slaClock,
    slaCheckAt: getNextCheckAt({ ...ticket, slaClock }),
    slaBreached: ticket.slaBreached || eventType === 'slaBreached',
  };
}

// A failed send restores `needsReply` with no new mail, and so continues the earlier wait.
function startsNewWait(before, after) {
  if (!after.needsReply) return false;
  const hasNewMail = after.lastInboundAt !== before.lastInboundAt;
  return !before.slaClock || (hasNewMail && (!before.needsReply || before.status === 'closed'));
}

function pauseClock(clock, { workspace, now }) {
  // Time beyond the longest target changes no deadline, so an old ticket is not measured day by day.
  const longestTargetMs = Math.max(...Object.values(workspace.slaHours)) * HOUR_MS;
  const endAt = Math.min(now, addBusinessTime(clock.resumedAt, longestTargetMs, workspace));
  const elapsedMs = clock.elapsedMs + measureBusinessTime(clock.resumedAt, endAt, workspace);
  return { ...clock, resumedAt: null, elapsedMs };
}

function getNextClock(before, after, context) {
  const clock = startsNewWait(before, after)
    ? { resumedAt: after.lastInboundAt ?? context.now, elapsedMs: 0, eventTypes: [] }
    : before.slaClock;
  if (!clock) return null;
  if (clock.resumedAt === null) return isPaused(after) ? clock : { ...clock, resumedAt: context.now };
  return isPaused(after) ? pauseClock(clock, context) : clock;
}

function getDeadlineFields(slaClock, priority, workspace) {
  const targetMs = workspace.slaHours[priority] * HOUR_MS;
  const getInstantAfter = (businessMs) =>
    addBusinessTime(slaClock.resumedAt, Math.round(businessMs) - slaClock.elapsedMs, workspace);
  const deadline = {
    slaDueAt: getInstantAfter(targetMs),
    slaRiskAt: getInstantAfter(targetMs * RISK_FRACTION),
  };
  return { ...deadline, slaCheckAt: getNextCheckAt({ ...deadline, slaClock }) };
}

/** Returns the event type that a reply at `now` earns, or `null` when the wait already has its outcome. */
function getReplyOutcome({ slaClock, slaDueAt }, now) {
  if (slaClock.eventTypes.some((type) => type !== 'slaWarning')) return null;
  return slaDueAt !== null && now > slaDueAt ? 'slaBreached' : 'slaMet';
}

/** Returns the SLA `fields` of a ticket that changes from `before` to `after`, and any `eventType` earned. */
export function deriveSlaChanges(before, after, context) {
  const affectsSla =
    isPaused(before) !== isPaused(after) ||
    ['needsReply', 'priority', 'lastInboundAt'].some((field) => before[field] !== after[field]);
  const slaClock = affectsSla ? getNextClock(before, after, context) : null;
  if (!slaClock) return { fields: {}, eventType: null };

  const isRunning = after.needsReply && !isPaused(after);
  const deadline = isRunning ? getDeadlineFields(slaClock, after.priority, context.workspace) : NO_DEADLINE;
  const fields = { slaClock, ...deadline };
  const eventType = before.needsReply && !after.needsReply ? getReplyOutcome(before, context.now) : null;
  if (!eventType) return { fields, eventType };
  return { fields: { ...fields, ...getSlaEventFields({ ...after, ...fields }, eventType) }, eventType };
}
