import { getZonedDate } from '../domain/dates.js';
import { CommandError } from '../domain/errors.js';
import { getReportId, listReportMonths } from '../domain/reports.js';
import { getClient } from '../services/clients.js';
import { createReader } from '../services/reader.js';
import { buildReport } from '../services/reports/buildReport.js';
import { calculateDashboard } from '../services/reports/dashboard.js';
import { renderReportPdf } from '../services/reports/reportPdf.js';

export function getDashboard(context, input) {
  return calculateDashboard(context, input);
}

export async function generateReport(context, { kind, month, clientId }) {
  const { services, store, workspace, now } = context;
  if (!listReportMonths(kind, getZonedDate(now, workspace.timeZone)).includes(month)) {
    throw new CommandError('invalid', 'Choose a period from the last two years.', 'month');
  }
  const client = clientId && (await getClient(store, clientId));

  // An aggregation inside the transaction would lock every ticket that it counts.
  const reader = createReader(services.db, workspace.id);
  const report = await buildReport({ ...context, store: reader }, { kind, month, client });
  const reportId = getReportId(report);
  store.set(`reports/${reportId}`, report);
  return { reportId };
}

export async function getReportPdf({ store, workspace }, { reportId }) {
  const report = await store.getExisting(`reports/${reportId}`, 'That report no longer exists.');
  const { title, bytes } = await renderReportPdf(workspace, report);
  return { fileName: `${title}.pdf`, base64: bytes.toString('base64') };
}
