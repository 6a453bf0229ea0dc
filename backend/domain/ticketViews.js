import { getSlaState } from './sla.js';

// A view is one of FIXED_VIEWS, or `board:<id>`, `tag:<id>` or `member:<id>`.
export const FIXED_VIEWS = [
  'mine',
  'needsReply',
  'mentions',
  'unassigned',
  'snoozed',
  'slaRisk',
  'all',
  'archived',
];
export const VIEW_TABS = ['open', 'snoozed', 'closed'];

const DEFAULT_TABS_BY_VIEW = { snoozed: 'snoozed', archived: 'closed' };

export function parseView(view) {
  const [type, id = null] = view.split(':');
  return { type, id };
}

export function getDefaultTab(view) {
  return DEFAULT_TABS_BY_VIEW[view] ?? 'open';
}

/**
 * Narrows the result of queryViewTickets to the view's tickets at `now`. The query of `slaRisk` returns
 * every running deadline in `slaRiskAt` order, so that its listener does not restart as time passes.
 * The view is in `slaDueAt` order.
 */
export function filterViewTickets(tickets, { view, tab }, now) {
  if (view !== 'slaRisk' || tab === 'closed') return tickets;
  return tickets
    .filter((ticket) => ['atRisk', 'breached'].includes(getSlaState(ticket, now)))
    .sort((left, right) => left.slaDueAt - right.slaDueAt);
}
