import { getZonedDate } from '../domain/dates.js';
import { getMonthsRange } from '../domain/periods.js';
import { queryClosedTickets, queryLoggedTime, queryOpenedTickets } from '../domain/queries/figures.js';
import { queryClientBatch, queryPartialReports } from '../domain/queries/reports.js';
import { getLastCompleteMonth, getReportId, REPORT_KINDS, REPORT_MONTH_COUNTS } from '../domain/reports.js';
import { countRecords } from '../services/countRecords.js';
import { buildReport } from '../services/reports/buildReport.js';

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
  const report = await buildReport(scope, request);
  const path = `reports/${getReportId(report)}`;
  await scope.transact(async ({ store }) => {
    // A complete report may already have been shared, so only a partial one is replaced.
    const existingReport = await store.get(path);
    if (!existingReport || existingReport.isPartial) store.set(path, report);
  });
}

/** Replaces a batch of the period's partial reports. Returns whether more may remain. */
async function replacePartialReports(scope, period) {
  const query = queryPartialReports(period);
  const reports = await scope.store.find(query, { select: ['clientId', 'clientName'] });
  for (const { clientId, clientName } of reports) {
    await generateScheduledReport(scope, {
      ...period,
      client: clientId && { id: clientId, name: clientName },
    });
  }
  return reports.length === query.limit;
}

/** Generates the last complete period's reports for the next batch of clients. */
async function generateReportBatch(scope, kind) {
  const month = getLastCompleteMonth(kind, getZonedDate(scope.now, scope.workspace.timeZone));
  const runPath = `reportRuns/${kind}_${month}`;
  const run = await scope.store.get(runPath);
  if (run?.isComplete) return;
  const hasMorePartialReports = await replacePartialReports(scope, { kind, month });
  if (hasMorePartialReports) return;

  const query = queryClientBatch();
  const clients = await scope.store.find(query, { select: ['name'], after: run && { id: run.lastClientId } });
  for (const client of clients) {
    const request = { kind, month, client };
    if (await hasActivity(scope, request)) await generateScheduledReport(scope, request);
  }
  const progress = { lastClientId: clients.at(-1)?.id ?? null, isComplete: clients.length < query.limit };
  await scope.transact(({ store }) => store.set(runPath, progress));
}

async function generateDueReports(scope) {
  for (const kind of REPORT_KINDS) await generateReportBatch(scope, kind);
}

export const reportJobs = { handlers: {}, sweepTasks: [generateDueReports] };
