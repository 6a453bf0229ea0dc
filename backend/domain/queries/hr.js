import { MAX_MEMBER_COUNT } from '../members.js';
import { defineQuery, SAMPLE_MEMBER_ID } from './defineQuery.js';

const SAMPLE_DATE = '2030-01-01';
const OWN_SAMPLES = [{ memberId: SAMPLE_MEMBER_ID }];
const TEAMMATE_SAMPLES = [{ memberId: 'teammate' }];

const buildShiftsQuery = ({ memberId }) => ({
  collection: 'shifts',
  where: [['memberId', '==', memberId]],
  orderBy: [['start', 'desc']],
});

export const queryOwnShifts = defineQuery({
  permission: 'workspace.read',
  samples: OWN_SAMPLES,
  build: buildShiftsQuery,
});

export const queryTeammateShifts = defineQuery({
  permission: 'time.readAll',
  samples: TEAMMATE_SAMPLES,
  build: buildShiftsQuery,
});

export const queryOpenShifts = defineQuery({
  permission: 'time.readAll',
  samples: [{}, ...TEAMMATE_SAMPLES],
  build: ({ memberId }) => ({
    collection: 'shifts',
    where: [['end', '==', null], ...(memberId ? [['memberId', '==', memberId]] : [])],
    limit: MAX_MEMBER_COUNT,
  }),
});

export const queryOwnTimeOff = defineQuery({
  permission: 'workspace.read',
  samples: OWN_SAMPLES,
  build: ({ memberId }) => ({
    collection: 'timeOff',
    where: [['memberId', '==', memberId]],
    orderBy: [['from', 'desc']],
  }),
});

/** Undecided requests come soonest first, and the others latest first. */
export const queryTimeOffByStatus = defineQuery({
  permission: 'workspace.manage',
  samples: [{ status: 'requested' }, { status: 'approved' }],
  build: ({ status }) => ({
    collection: 'timeOff',
    where: [['status', '==', status]],
    orderBy: [['from', status === 'requested' ? 'asc' : 'desc']],
  }),
});

export const queryUndecidedTimeOff = defineQuery({
  permission: null,
  samples: TEAMMATE_SAMPLES,
  build: ({ memberId }) => ({
    collection: 'timeOff',
    where: [
      ['memberId', '==', memberId],
      ['status', '==', 'requested'],
    ],
  }),
});

export const queryOverlappingTimeOff = defineQuery({
  permission: null,
  samples: [{ memberId: 'teammate', from: SAMPLE_DATE, to: SAMPLE_DATE }],
  build: ({ memberId, from, to }) => ({
    collection: 'timeOff',
    where: [
      ['memberId', '==', memberId],
      ['status', 'in', ['requested', 'approved']],
      ['from', '<=', to],
      ['to', '>=', from],
    ],
    orderBy: [['to', 'asc']],
    limit: 1,
  }),
});

/** Approved leave that overlaps the dates `from` through `to`. */
export const queryAbsences = defineQuery({
  permission: 'workspace.read',
  samples: [
    { from: SAMPLE_DATE, to: SAMPLE_DATE },
    { from: SAMPLE_DATE, to: SAMPLE_DATE, memberId: 'teammate' },
  ],
  build: ({ from, to, memberId }) => ({
    collection: 'absences',
    where: [...(memberId ? [['memberId', '==', memberId]] : []), ['from', '<=', to], ['to', '>=', from]],
    orderBy: [['to', 'asc']],
    limit: 100,
  }),
});

export const queryAbsencesDueForTransition = defineQuery({
  permission: null,
  samples: [{ today: SAMPLE_DATE }],
  build: ({ today }) => ({
    collection: 'absences',
    where: [['transitionOn', '<=', today]],
    orderBy: [['transitionOn', 'asc']],
    limit: 50,
  }),
});

const buildReviewsQuery = ({ memberId }) => ({
  collection: 'reviews',
  where: [['memberId', '==', memberId]],
  orderBy: [['createdAt', 'desc']],
});

export const queryOwnReviews = defineQuery({
  permission: 'workspace.read',
  samples: OWN_SAMPLES,
  build: buildReviewsQuery,
});

export const queryTeammateReviews = defineQuery({
  permission: 'workspace.manage',
  samples: TEAMMATE_SAMPLES,
  build: buildReviewsQuery,
});
