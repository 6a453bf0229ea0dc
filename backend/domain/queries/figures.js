import { addDays, toInstant } from '../dates.js';
import { BACKLOG_AGES, PIPELINE_STAGES } from '../figures.js';
import { UNRESOLVED_STATUSES } from '../tickets.js';
import { defineQuery } from './defineQuery.js';

// The server aggregates each query for a figure, and the app lists the same query behind that figure.
// `from` and `to` are inclusive dates in `timeZone`. A `clientId` narrows the query to one client.

const SAMPLE = { from: '2030-01-01', to: '2030-01-31', timeZone: 'UTC' };
const IS_UNRESOLVED = ['status', 'in', UNRESOLVED_STATUSES];

const getDayStart = (date, { timeZone }) => toInstant(date, '00:00', timeZone);
const getRangeEnd = (parameters) => getDayStart(addDays(parameters.to, 1), parameters);

function buildRangeFilters(field, parameters) {
  return [
    [field, '>=', getDayStart(parameters.from, parameters)],
    [field, '<', getRangeEnd(parameters)],
  ];
}

/** A list needs a different index from an aggregation with a `sum`, so `isList` gives a shape of its own. */
function defineFigureQuery({ permission = 'workspace.read', variants = [{}], build }) {
  return defineQuery({
    permission,
    samples: variants
      .flatMap((variant) => [null, 'c'].map((clientId) => ({ ...SAMPLE, ...variant, clientId })))
      .flatMap((sample) => [sample, { ...sample, isList: true }]),
    build({ clientId, isList = false, ...parameters }) {
      const { collection = 'tickets', where, sortField = 'createdAt', sum = [] } = build(parameters);
      return {
        collection,
        where: clientId ? [['clientId', '==', clientId], ...where] : where,
        orderBy: [[sortField, 'desc']],
        sum: isList ? [] : sum,
      };
    },
  });
}

export const queryOpenedTickets = defineFigureQuery({
  build: (parameters) => ({ where: buildRangeFilters('createdAt', parameters) }),
});

export const queryClosedTickets = defineFigureQuery({
  build: (parameters) => ({ where: buildRangeFilters('closedAt', parameters), sortField: 'closedAt' }),
});

// A ticket that began with our own mail has no `firstResponseMinutes`, and must not lower the mean.
export const queryFirstResponseTickets = defineFigureQuery({
  build: (parameters) => ({
    where: [...buildRangeFilters('firstResponseAt', parameters), ['firstResponseMinutes', '>=', 0]],
    sortField: 'firstResponseAt',
    sum: ['firstResponseMinutes'],
  }),
});

export const queryEventsOfType = defineFigureQuery({
  variants: [{ eventType: 'slaMet' }],
  build: ({ eventType, ...parameters }) => ({
    collection: 'ticketEvents',
    where: [['type', '==', eventType], ...buildRangeFilters('createdAt', parameters)],
  }),
});

/** Tickets that are unresolved now and whose age on the date `today` is in the band `age`. */
export const queryBacklogTickets = defineFigureQuery({
  variants: [{ age: 'today', today: SAMPLE.to }],
  build({ age, today, ...parameters }) {
    const { minDays, maxDays } = BACKLOG_AGES[age];
    const range = {
      from: maxDays === null ? '1970-01-01' : addDays(today, -maxDays),
      to: addDays(today, -minDays),
    };
    return { where: [IS_UNRESOLVED, ...buildRangeFilters('createdAt', { ...parameters, ...range })] };
  },
});

/** `assigneeId` is `null` for unassigned tickets. */
export const queryWorkloadTickets = defineFigureQuery({
  variants: [{ assigneeId: null }],
  build: ({ assigneeId }) => ({ where: [IS_UNRESOLVED, ['assigneeId', '==', assigneeId]] }),
});

/** Tickets that were unresolved at the end of `to`. `isClosedSince` selects those closed afterwards. */
export const queryCarriedOverTickets = defineFigureQuery({
  permission: null,
  variants: [{ isClosedSince: false }, { isClosedSince: true }],
  build({ isClosedSince, ...parameters }) {
    const rangeEnd = getRangeEnd(parameters);
    const wasOpened = ['createdAt', '<', rangeEnd];
    if (isClosedSince) return { where: [wasOpened, ['closedAt', '>=', rangeEnd]], sortField: 'closedAt' };
    return { where: [wasOpened, IS_UNRESOLVED] };
  },
});

export const queryLoggedTime = defineFigureQuery({
  permission: 'time.readAll',
  variants: [{}, { workType: 'Project' }, { isBillable: true }],
  build: ({ from, to, workType, isBillable }) => ({
    collection: 'timeEntries',
    where: [
      ...(workType ? [['workType', '==', workType]] : []),
      ...(isBillable ? [['billable', '==', true]] : []),
      ['date', '>=', from],
      ['date', '<=', to],
    ],
    sortField: 'date',
    sum: isBillable ? [] : ['minutes', 'billableMinutes'],
  }),
});

export const queryPipelineQuotes = defineFigureQuery({
  permission: 'sales.work',
  variants: [{ stage: 'draft' }, { stage: 'accepted' }],
  build({ stage, ...parameters }) {
    const { statuses, isDecided } = PIPELINE_STAGES[stage];
    return {
      collection: 'quotes',
      where: [['status', 'in', statuses], ...(isDecided ? buildRangeFilters('decision.at', parameters) : [])],
      sortField: isDecided ? 'decision.at' : 'createdAt',
      sum: ['totalCents'],
    };
  },
});
