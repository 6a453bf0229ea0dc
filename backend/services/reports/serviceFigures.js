import { calculatePercent } from '../../domain/figures.js';
import {
  queryClosedTickets,
  queryEventsOfType,
  queryFirstResponseTickets,
  queryLoggedTime,
  queryOpenedTickets,
} from '../../domain/queries/figures.js';
import { countRecords } from '../countRecords.js';

// The figures that dashboards and reports share. `filter` is `{ from, to, timeZone, clientId }`.

async function countTicketFlow(store, filter) {
  const [openedCount, closedCount] = await Promise.all([
    countRecords(store, queryOpenedTickets(filter)),
    countRecords(store, queryClosedTickets(filter)),
  ]);
  return { openedCount, closedCount };
}

/** A mean or percentage is `null` when there is nothing to divide by. */
export async function calculateSummary(store, filter) {
  const countEvents = (eventType) => countRecords(store, queryEventsOfType({ ...filter, eventType }));
  const [ticketFlow, reopenedCount, slaMetCount, slaBreachedCount, responses, time] = await Promise.all([
    countTicketFlow(store, filter),
    countEvents('reopened'),
    countEvents('slaMet'),
    countEvents('slaBreached'),
    store.aggregate(queryFirstResponseTickets(filter)),
    store.aggregate(queryLoggedTime(filter)),
  ]);
  return {
    ...ticketFlow,
    reopenedCount,
    firstResponseMinutes:
      responses.count > 0 ? Math.round(responses.firstResponseMinutes / responses.count) : null,
    slaMetCount,
    slaBreachedCount,
    slaMetPercent: calculatePercent(slaMetCount, slaMetCount + slaBreachedCount),
    minutes: time.minutes,
    billableMinutes: time.billableMinutes,
    billablePercent: calculatePercent(time.billableMinutes, time.minutes),
  };
}

/** Returns each of `ranges` with its `openedCount` and `closedCount`. */
export function calculateTrend(store, filter, ranges) {
  return Promise.all(
    ranges.map(async (range) => ({ ...range, ...(await countTicketFlow(store, { ...filter, ...range })) })),
  );
}

/** Time under a work type that the workspace has since removed is returned with a `workType` of `null`. */
export async function calculateWorkTypeMinutes(store, filter, workTypes) {
  const sumMinutes = async (workType) =>
    (await store.aggregate(queryLoggedTime({ ...filter, workType }))).minutes;
  const [totalMinutes, ...workTypeMinutes] = await Promise.all([null, ...workTypes].map(sumMinutes));
  const rows = workTypes.map((workType, index) => ({ workType, minutes: workTypeMinutes[index] }));
  const otherMinutes = workTypeMinutes.reduce((remainder, minutes) => remainder - minutes, totalMinutes);
  return otherMinutes > 0 ? [...rows, { workType: null, minutes: otherMinutes }] : rows;
}
