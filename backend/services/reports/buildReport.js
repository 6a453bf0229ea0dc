import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { addDays, getZonedDate } from '../../domain/dates.js';
import { addMonths, getMonth, getMonthsRange, splitRange, truncateRange } from '../../domain/periods.js';
import { queryCarriedOverTickets } from '../../domain/queries/figures.js';
import {
  MAX_REPORT_TABLE_ROWS,
  queryAssetsDatedBefore,
  queryClientRenewals,
} from '../../domain/queries/reports.js';
import {
  AGEING_ASSET_YEARS,
  getQuarterParts,
  LOOKAHEAD_DAYS,
  REPORT_MONTH_COUNTS,
} from '../../domain/reports.js';
import { countRecords } from '../countRecords.js';
import { calculateSummary, calculateTrend, calculateWorkTypeMinutes } from './serviceFigures.js';

const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365.25;
// The months of a QBR's trend, relative to its first month: the previous quarter and its own.
const TREND_MONTH_OFFSETS = [-3, -2, -1, 0, 1, 2];

function formatTitle(kind, month) {
  if (kind === 'monthly') return `Monthly report, ${format(parseISO(month), 'MMMM yyyy')}`;
  const { quarter, year } = getQuarterParts(month);
  return `Business review (QBR), Q${quarter} ${year}`;
}

async function countCarriedOverTickets(store, filter) {
  const [unresolvedCount, closedSinceCount] = await Promise.all(
    [false, true].map((isClosedSince) =>
      countRecords(store, queryCarriedOverTickets({ ...filter, isClosedSince })),
    ),
  );
  return unresolvedCount + closedSinceCount;
}

function toBoundedTable(rows) {
  return { rows: rows.slice(0, MAX_REPORT_TABLE_ROWS), isTruncated: rows.length > MAX_REPORT_TABLE_ROWS };
}

async function findAgeingAssets(store, clientId, today) {
  const findAssets = (dateField, dayOffset) =>
    store.find(queryAssetsDatedBefore({ clientId, dateField, beforeDate: addDays(today, dayOffset) }), {
      select: ['name', 'model', 'purchasedOn', 'warrantyEnd'],
    });
  const assetLists = await Promise.all([
    findAssets('warrantyEnd', LOOKAHEAD_DAYS + 1),
    findAssets('purchasedOn', -AGEING_ASSET_YEARS * DAYS_PER_YEAR),
  ]);
  const assetsById = new Map(assetLists.flat().map((asset) => [asset.id, asset]));
  return toBoundedTable([...assetsById.values()]);
}

async function findComingRenewals(store, clientId, today) {
  const query = queryClientRenewals({ clientId, from: today, to: addDays(today, LOOKAHEAD_DAYS) });
  return toBoundedTable(await store.find(query, { select: ['title', 'date'] }));
}

function calculateMonthSummaries(store, filter) {
  const months = TREND_MONTH_OFFSETS.map((offset) => addMonths(getMonth(filter.from), offset));
  const ranges = months.map((month) => getMonthsRange(month)).filter(({ from }) => from <= filter.to);
  return Promise.all(
    ranges.map(async (range) => ({ ...range, ...(await calculateSummary(store, { ...filter, ...range })) })),
  );
}

async function calculateMonthlyFigures(store, filter) {
  return { trend: await calculateTrend(store, filter, splitRange(filter, DAYS_PER_WEEK)) };
}

async function calculateQbrFigures(store, filter, today) {
  const [trend, ageingAssets, renewals] = await Promise.all([
    calculateMonthSummaries(store, filter),
    findAgeingAssets(store, filter.clientId, today),
    findComingRenewals(store, filter.clientId, today),
  ]);
  return { trend, ageingAssets, renewals };
}

/** Returns a report document with every figure that its PDF needs. A `client` of `null` covers them all. */
export async function buildReport({ store, member, workspace, now }, { kind, month, client }) {
  const { timeZone, workTypes } = workspace;
  const today = getZonedDate(now, timeZone);
  const monthCount = REPORT_MONTH_COUNTS[kind];
  const range = truncateRange(getMonthsRange(month, monthCount), today);
  const previousRange = getMonthsRange(addMonths(month, -monthCount), monthCount);
  const filter = { ...range, timeZone, clientId: client?.id ?? null };

  const [summary, previousSummary, workTypeMinutes, carriedOverCount, kindFigures] = await Promise.all([
    calculateSummary(store, filter),
    calculateSummary(store, { ...filter, ...previousRange }),
    calculateWorkTypeMinutes(store, filter, workTypes),
    countCarriedOverTickets(store, filter),
    kind === 'qbr' ? calculateQbrFigures(store, filter, today) : calculateMonthlyFigures(store, filter),
  ]);
  return {
    kind,
    month,
    ...range,
    isPartial: range.to === today,
    clientId: filter.clientId,
    clientName: client?.name ?? null,
    title: formatTitle(kind, month),
    fileKey: null,
    figures: { summary, previousSummary, workTypeMinutes, carriedOverCount, ...kindFigures },
    authorId: member?.id ?? null,
    createdAt: now,
  };
}
