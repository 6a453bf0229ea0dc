import { MAX_WEEK_ENTRY_COUNT } from '../timesheets.js';
import { defineQuery, SAMPLE_MEMBER_ID } from './defineQuery.js';

const SAMPLE_DATE = '2026-01-05';

function buildWeekQuery({ memberId, weekStart }) {
  return {
    collection: 'timeEntries',
    where: [
      ['memberId', '==', memberId],
      ['weekStart', '==', weekStart],
    ],
    orderBy: [['start', 'asc']],
    limit: MAX_WEEK_ENTRY_COUNT,
  };
}

function buildTicketQuery({ ticketId, memberId }) {
  return {
    collection: 'timeEntries',
    where: [['ticketId', '==', ticketId], ...(memberId ? [['memberId', '==', memberId]] : [])],
    orderBy: [['start', 'desc']],
    limit: 100,
  };
}

export const queryOwnWeekEntries = defineQuery({
  permission: 'workspace.read',
  samples: [{ memberId: SAMPLE_MEMBER_ID, weekStart: SAMPLE_DATE }],
  build: buildWeekQuery,
});

export const queryMemberWeekEntries = defineQuery({
  permission: 'time.readAll',
  samples: [{ memberId: 'm', weekStart: SAMPLE_DATE }],
  build: buildWeekQuery,
});

export const queryOwnTicketEntries = defineQuery({
  permission: 'workspace.read',
  samples: [{ ticketId: 't', memberId: SAMPLE_MEMBER_ID }],
  build: buildTicketQuery,
});

export const queryTicketEntries = defineQuery({
  permission: 'time.readAll',
  samples: [{ ticketId: 't' }],
  build: buildTicketQuery,
});

export const queryEntriesForExport = defineQuery({
  permission: null,
  samples: [
    { fromDate: SAMPLE_DATE, toDate: SAMPLE_DATE, limit: 1 },
    { fromDate: SAMPLE_DATE, toDate: SAMPLE_DATE, limit: 1, memberId: 'm' },
  ],
  build: ({ fromDate, toDate, memberId, limit }) => ({
    collection: 'timeEntries',
    where: [
      ...(memberId ? [['memberId', '==', memberId]] : []),
      ['date', '>=', fromDate],
      ['date', '<=', toDate],
    ],
    orderBy: [
      ['date', 'asc'],
      ['start', 'asc'],
    ],
    limit,
  }),
});

export const queryEntriesWithoutRate = defineQuery({
  permission: null,
  build: () => ({
    collection: 'timeEntries',
    where: [
      ['rate', '==', null],
      ['billable', '==', true],
    ],
    limit: 100,
  }),
});

export const queryTicketsRepliedOn = defineQuery({
  permission: 'workspace.read',
  samples: [{ memberId: SAMPLE_MEMBER_ID, date: SAMPLE_DATE }],
  build: ({ memberId, date }) => ({
    collection: 'tickets',
    where: [['repliedOn', 'array-contains', `${memberId}_${date}`]],
    limit: 100,
  }),
});

export const queryTimersDueForReminder = defineQuery({
  permission: null,
  samples: [{ now: 0 }],
  build: ({ now }) => ({
    collection: 'timers',
    where: [['remindAt', '<=', now]],
    orderBy: [['remindAt', 'asc']],
    limit: 100,
  }),
});

export const queryTimesheetsAwaitingApproval = defineQuery({
  permission: 'time.readAll',
  build: () => ({
    collection: 'timesheets',
    where: [['awaitsApproval', '==', true]],
    orderBy: [['weekStart', 'asc']],
  }),
});

export const queryApprovedTimesheets = defineQuery({
  permission: 'time.readAll',
  build: () => ({
    collection: 'timesheets',
    where: [['status', '==', 'approved']],
    orderBy: [['weekStart', 'desc']],
  }),
});

export const queryClientInTiers = defineQuery({
  permission: null,
  samples: [{ tiers: ['Standard'] }],
  build: ({ tiers }) => ({ collection: 'clients', where: [['tier', 'in', tiers]], limit: 1 }),
});
