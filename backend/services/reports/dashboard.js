import { getZonedDate } from '../../domain/dates.js';
import { BACKLOG_AGES, PIPELINE_STAGES } from '../../domain/figures.js';
import { fromCents } from '../../domain/money.js';
import { countRangeDays, getDashboardRange, splitRange } from '../../domain/periods.js';
import {
  queryBacklogTickets,
  queryPipelineQuotes,
  queryWorkloadTickets,
} from '../../domain/queries/figures.js';
import { queryActiveMembers } from '../../domain/queries/members.js';
import { hasPermission } from '../../domain/roles.js';
import { countRecords } from '../countRecords.js';
import { calculateSummary, calculateTrend, calculateWorkTypeMinutes } from './serviceFigures.js';

const MAX_TREND_INTERVAL_COUNT = 7;

function calculateBacklog(store, filter, today) {
  return Promise.all(
    Object.keys(BACKLOG_AGES).map(async (age) => ({
      age,
      count: await countRecords(store, queryBacklogTickets({ ...filter, age, today })),
    })),
  );
}

/** Returns the assignees who have unresolved tickets, busiest first. */
async function calculateWorkload(store, filter) {
  const members = await store.find(queryActiveMembers(), { select: [] });
  const workload = await Promise.all(
    [null, ...members.map(({ id }) => id)].map(async (assigneeId) => ({
      assigneeId,
      count: await countRecords(store, queryWorkloadTickets({ ...filter, assigneeId })),
    })),
  );
  return workload.filter(({ count }) => count > 0).sort((left, right) => right.count - left.count);
}

function calculatePipeline(store, filter) {
  return Promise.all(
    Object.keys(PIPELINE_STAGES).map(async (stage) => {
      const { count, totalCents } = await store.aggregate(queryPipelineQuotes({ ...filter, stage }));
      return { stage, count, total: fromCents(totalCents) };
    }),
  );
}

/** `pipeline`, the only figure with money in it, is `null` unless `member` has a sales role. */
export async function calculateDashboard({ store, member, workspace, now }, { period, clientId }) {
  const { timeZone, workTypes } = workspace;
  const today = getZonedDate(now, timeZone);
  const range = getDashboardRange(period, today);
  const filter = { ...range, timeZone, clientId };
  const intervalDayCount = Math.ceil(countRangeDays(range) / MAX_TREND_INTERVAL_COUNT);

  const [summary, trend, workTypeMinutes, backlog, workload, pipeline] = await Promise.all([
    calculateSummary(store, filter),
    calculateTrend(store, filter, splitRange(range, intervalDayCount)),
    calculateWorkTypeMinutes(store, filter, workTypes),
    calculateBacklog(store, filter, today),
    calculateWorkload(store, filter),
    hasPermission(member.role, 'sales.work') ? calculatePipeline(store, filter) : null,
  ]);
  return { range, summary, trend, workTypeMinutes, backlog, workload, pipeline };
}
