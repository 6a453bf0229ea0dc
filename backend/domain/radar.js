import { DAY_MS, HOUR_MS } from './dates.js';
import { CommandError } from './errors.js';
import { buildPreview } from './messages.js';

export const RADAR_SEVERITIES = ['info', 'warning', 'critical'];
export const RADAR_STATUSES = ['open', 'acknowledged', 'muted', 'resolved'];

// A condition that flaps alerts at most once in this interval.
export const RADAR_ALERT_COOLDOWN_MS = HOUR_MS;
export const MAX_MUTE_MS = 7 * DAY_MS;
const MAX_SERIES_COUNT = 100;
const PRIORITIES_BY_SEVERITY = { info: 'normal', warning: 'high', critical: 'urgent' };

function getSeverityFields(severity) {
  return { severity, severityRank: RADAR_SEVERITIES.indexOf(severity) };
}

/** Returns a complete radar item: `fields` over the defaults of one first seen at `now`. */
export function buildRadarItem(fields, now) {
  return {
    summary: '',
    status: 'open',
    clientId: null,
    clientName: null,
    assetId: null,
    assetName: null,
    ticketId: null,
    seriesKeys: [],
    occurrenceCount: 1,
    firstSeenAt: now,
    lastSeenAt: now,
    statusChangedAt: now,
    statusChangedBy: null,
    mutedUntil: null,
    alertedAt: null,
    cooldownUntil: null,
    ...fields,
    ...getSeverityFields(fields.severity),
  };
}

export function getAutomaticStatusFields(status, now) {
  return { status, statusChangedAt: now, statusChangedBy: null };
}

/** True when the condition itself has ended, as opposed to a member resolving the item. */
export function hasRecovered(item) {
  return item.status === 'resolved' && item.statusChangedBy === null;
}

function applyRecovery(item, { seriesKey }, now) {
  if (!item || item.status === 'resolved') return item;
  const seriesKeys = item.seriesKeys.filter((key) => key !== seriesKey);
  return { ...item, seriesKeys, ...(seriesKeys.length === 0 && getAutomaticStatusFields('resolved', now)) };
}

/** Returns the fields that continue the mute of `previousItem` on the item that replaces it. */
export function getInheritedMuteFields(previousItem, now) {
  return previousItem?.mutedUntil > now ? { status: 'muted', mutedUntil: previousItem.mutedUntil } : {};
}

// The mute, the cooldown and the ticket outlast a recovery, so that a flapping condition stays handled.
function startIncident(previousItem, { client, asset, condition, summary, severity, seriesKey }, now) {
  const { alertedAt = null, cooldownUntil = null, ticketId = null } = previousItem ?? {};
  return buildRadarItem(
    {
      source: 'monitoring',
      condition,
      summary,
      severity,
      clientName: client || null,
      assetName: asset || null,
      seriesKeys: [seriesKey],
      alertedAt,
      cooldownUntil,
      ticketId,
      ...getInheritedMuteFields(previousItem, now),
    },
    now,
  );
}

/** Returns `item` after one monitoring `event`. `null` stands for an item that does not exist. */
export function applyRadarEvent(item, event, now) {
  if (event.status === 'resolved') return applyRecovery(item, event, now);
  if (!item || item.status === 'resolved') return startIncident(item, event, now);

  const isEscalation = RADAR_SEVERITIES.indexOf(event.severity) > item.severityRank;
  return {
    ...item,
    summary: event.summary || item.summary,
    seriesKeys: [...new Set([...item.seriesKeys, event.seriesKey])].slice(0, MAX_SERIES_COUNT),
    occurrenceCount: item.occurrenceCount + 1,
    lastSeenAt: now,
    ...(isEscalation && getSeverityFields(event.severity)),
    ...(isEscalation && item.status === 'acknowledged' && getAutomaticStatusFields('open', now)),
  };
}

const isOpenAndCritical = (item) => item?.status === 'open' && item.severity === 'critical';

export function shouldAlertForRadarItem(previousItem, item, now) {
  if (!isOpenAndCritical(item) || item.cooldownUntil > now) return false;
  // An incident that began during the cooldown has not been alerted yet.
  return !isOpenAndCritical(previousItem) || item.alertedAt < item.firstSeenAt;
}

/** Returns the fields that a member's status change writes. `input.firstSeenAt` is the incident they saw. */
export function getRadarStatusFields(item, input, { member, now }) {
  if (item.firstSeenAt !== input.firstSeenAt)
    throw new CommandError('radar-recurred', 'This alert has come back since you saw it.');
  if (hasRecovered(item)) return {};
  return {
    status: input.status,
    mutedUntil: input.status === 'muted' ? Math.min(input.mutedUntil, now + MAX_MUTE_MS) : null,
    statusChangedAt: now,
    statusChangedBy: member.id,
  };
}

/** Returns the fields of the ticket that `member` makes from `item`, and the item's own changes. */
export function planRadarTicket(item, ticketId, { member, now }) {
  const acknowledgement = { status: 'acknowledged', statusChangedAt: now, statusChangedBy: member.id };
  return {
    ticketFields: {
      subject: buildPreview(getRadarTitle(item)),
      preview: buildPreview(item.summary),
      clientId: item.clientId,
      clientName: item.clientId ? item.clientName : null,
      assetIds: item.assetId ? [item.assetId] : [],
      priority: PRIORITIES_BY_SEVERITY[item.severity],
      assigneeId: member.id,
    },
    itemFields: { ticketId, ...(item.status === 'open' && acknowledgement) },
  };
}

export function getRadarTitle({ condition, assetName }) {
  return assetName ? `${condition}: ${assetName}` : condition;
}
