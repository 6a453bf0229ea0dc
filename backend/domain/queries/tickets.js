import { FIXED_VIEWS, getDefaultTab, parseView, VIEW_TABS } from '../ticketViews.js';
import { DEFAULT_PAGE_SIZE, defineQuery, SAMPLE_MEMBER_ID } from './defineQuery.js';

const NEWEST_FIRST = [['lastMessageAt', 'desc']];
const SWEEP_PAGE_SIZE = 50;

const FILTER_BUILDERS_BY_VIEW_TYPE = {
  mine: ({ memberId }) => [['assigneeId', '==', memberId]],
  needsReply: () => [['needsReply', '==', true]],
  mentions: ({ memberId }) => [['mentionedIds', 'array-contains', memberId]],
  unassigned: () => [['assigneeId', '==', null]],
  snoozed: ({ tab }) => (tab === 'snoozed' ? [] : [['wasSnoozed', '==', true]]),
  slaRisk: ({ tab }) => [tab === 'closed' ? ['slaBreached', '==', true] : ['slaRiskAt', '>', 0]],
  all: () => [],
  archived: () => [['archived', '==', true]],
  board: ({ id }) => [['boardId', '==', id]],
  tag: ({ id }) => [['tagIds', 'array-contains', id]],
  member: ({ id }) => [['assigneeId', '==', id]],
};

function getTabFilters(view, tab) {
  if (tab === 'open') return [['status', 'in', ['open', 'pending']]];
  const excludesArchived = tab === 'closed' && view !== 'archived';
  return [['status', '==', tab], ...(excludesArchived ? [['archived', '==', false]] : [])];
}

function getViewOrder(view, tab) {
  if (view === 'slaRisk' && tab !== 'closed') return [['slaRiskAt', 'asc']];
  return tab === 'snoozed' ? [['snoozeUntil', 'asc']] : NEWEST_FIRST;
}

/** Pass the records through filterViewTickets, which `slaRisk` needs. */
export const queryViewTickets = defineQuery({
  permission: 'workspace.read',
  samples: [...FIXED_VIEWS, 'board:b', 'tag:t', 'member:m'].flatMap((view) =>
    VIEW_TABS.map((tab) => ({ view, tab, memberId: SAMPLE_MEMBER_ID })),
  ),
  build({ view, tab = getDefaultTab(view), memberId, limit = DEFAULT_PAGE_SIZE }) {
    const { type, id } = parseView(view);
    return {
      collection: 'tickets',
      where: [...FILTER_BUILDERS_BY_VIEW_TYPE[type]({ id, tab, memberId }), ...getTabFilters(view, tab)],
      orderBy: getViewOrder(view, tab),
      limit,
    };
  },
});

/** Defines the query of tickets whose `field` matches the parameter `parameterName`, newest first. */
function defineRelatedTicketsQuery(field, operator, parameterName, limit = DEFAULT_PAGE_SIZE) {
  return defineQuery({
    permission: 'workspace.read',
    samples: [{ [parameterName]: 'id' }],
    build: (parameters) => ({
      collection: 'tickets',
      where: [[field, operator, parameters[parameterName]]],
      orderBy: NEWEST_FIRST,
      limit,
    }),
  });
}

export const queryClientTickets = defineRelatedTicketsQuery('clientId', '==', 'clientId');
export const queryContactTickets = defineRelatedTicketsQuery('contactIds', 'array-contains', 'contactId');
export const queryAssetTickets = defineRelatedTicketsQuery('assetIds', 'array-contains', 'assetId');
export const queryPinnedTickets = defineRelatedTicketsQuery('pinnedBy', 'array-contains', 'memberId', 100);

/** Newest first. */
export const queryTicketEvents = defineQuery({
  permission: 'workspace.read',
  samples: [{ ticketId: 't' }],
  build: ({ ticketId }) => ({
    collection: 'ticketEvents',
    where: [['ticketId', '==', ticketId]],
    orderBy: [['createdAt', 'desc']],
  }),
});

export const queryReadMarks = defineQuery({
  permission: 'workspace.read',
  samples: [{ memberId: SAMPLE_MEMBER_ID }],
  build: ({ memberId }) => ({
    collection: `members/${memberId}/readMarks`,
    orderBy: [['updatedAt', 'desc']],
    limit: 500,
  }),
});

/** `field` is `snoozeUntil` or `slaCheckAt`. */
export const queryDueTickets = defineQuery({
  permission: null,
  samples: ['snoozeUntil', 'slaCheckAt'].map((field) => ({ field, now: 0 })),
  build: ({ field, now }) => ({
    collection: 'tickets',
    where: [[field, '<=', now]],
    orderBy: [[field, 'asc']],
    limit: SWEEP_PAGE_SIZE,
  }),
});
