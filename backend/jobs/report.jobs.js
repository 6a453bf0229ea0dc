import { getZonedDate } from '../domain/dates.js';
import { getMonthsRange } from '../domain/periods.js';
import { queryClosedTickets, queryLoggedTime, queryOpenedTickets } from '../domain/queries/figures.js';
import { queryClientBatch } from '../domain/queries/reports.js';
import { getLastCompleteMonth, getReportId, REPORT_KINDS, REPORT_MONTH_COUNTS } from '../domain/reports.js';
import { buildReport } from '../services/reports/buildReport.js';
import { countRecords } from '../services/reports/serviceFigures.js';

async function hasActivity({ store, workspace }, { kind, month, client }) {
  const filter = {
    ...getMonthsRange(month, REPORT_MONTH_COUNTS[kind]),
    timeZone: workspace.timeZone,
    clientId: client.id,
  };
  const queries = [queryOpenedTickets(filter), queryClosedTickets(filter), queryLoggedTime(filter)];
  const counts = await Promise.all(queries.map((query) => countRecords(store, query)));
  return counts.some((count) => count > 0);
}

async function generateScheduledReport(scope, request) {
  if (!(await hasActivity(scope, request))) return;
  const report = await buildReport(scope, request);
  const path = `reports/${getReportId(report)}`;
  await scope.transact(async ({ store }) => {
    // A complete report may already have been shared, so only a partial one is replaced.
    const existingReport = await store.get(path);
    if (!existingReport || existingReport.isPartial) store.set(path, report);
  });
}

/** Generates the last complete period's reports for the next batch of clients. */
async function generateReportBatch(scope, kind) {
  const month = getLastCompleteMonth(kind, getZonedDate(scope.now, scope.workspace.timeZone));
  const runPath = `reportRuns/${kind}_${month}`;
  const run = await scope.store.get(runPath);
  if (run?.isComplete) return;

  const query = queryClientBatch();
  const clients = await scope.store.find(query, { select: ['name'], after: run && { id: run.lastClientId } });
  for (const client of clients) await generateScheduledReport(scope, { kind, month, client });
  const progress = { lastClientId: clients.at(-1)?.id ?? null, isComplete: clients.length < query.limit };
  await scope.transact(({ store }) => store.set(runPath, progress));
}

async function generateDueReports(scope) {
  for (const kind of REPORT_KINDS) await generateReportBatch(scope, kind);
}

export const reportJobs = { handlers: {}, sweepTasks: [generateDueReports] };
