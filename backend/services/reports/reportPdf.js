import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getZonedDate } from '../../domain/dates.js';
import { AGEING_ASSET_YEARS, LOOKAHEAD_DAYS } from '../../domain/reports.js';
import { formatLongDate } from '../formatLongDate.js';
import { drawHeading, drawParagraph, drawTable, drawTitle } from '../pdf/blocks.js';
import { ensureSpace, renderBrandedPdf } from '../pdf/document.js';
import { drawBarChart, drawColumnChart, drawTiles } from './pdfCharts.js';

const NO_VALUE = '–';
const NOTE_STYLE = { size: 8, color: 'textMuted' };
// A heading, its introduction, a table header and one row.
const MIN_TABLE_SECTION_HEIGHT = 140;

const formatPercent = (percent) => (percent === null ? NO_VALUE : `${percent}%`);
const formatShortDate = (date, pattern = 'd MMM yyyy') => (date ? format(parseISO(date), pattern) : NO_VALUE);
const formatMonthLabel = ({ from }) => formatShortDate(from, 'MMM yyyy');

function formatWeekLabel({ from, to }) {
  const lastDay = formatShortDate(to, 'd MMM');
  return from === to ? lastDay : `${formatShortDate(from, 'd')}–${lastDay}`;
}

function formatMinutes(minutes) {
  if (minutes === null) return NO_VALUE;
  if (minutes < 60) return `${minutes}m`;
  const hours = Math.floor(minutes / 60);
  return minutes % 60 === 0 ? `${hours}h` : `${hours}h ${minutes % 60}m`;
}

const SUMMARY_FIGURES = [
  { label: 'Opened', formatValue: ({ openedCount }) => String(openedCount) },
  { label: 'Closed', formatValue: ({ closedCount }) => String(closedCount) },
  {
    label: 'First response',
    formatValue: ({ firstResponseMinutes }) => formatMinutes(firstResponseMinutes),
    weight: 1.4,
  },
  { label: 'SLA met', formatValue: ({ slaMetPercent }) => formatPercent(slaMetPercent) },
  { label: 'Time spent', formatValue: ({ minutes }) => formatMinutes(minutes), weight: 1.1 },
  { label: 'Billable', formatValue: ({ billablePercent }) => formatPercent(billablePercent) },
];

function drawSummary(pdf, { kind, figures: { summary, previousSummary, carriedOverCount } }) {
  const previousLabel = kind === 'qbr' ? 'Previous quarter' : 'Previous month';
  drawTiles(pdf, [
    ...SUMMARY_FIGURES.map(({ label, formatValue }) => ({
      label,
      value: formatValue(summary),
      caption: `${previousLabel}: ${formatValue(previousSummary)}`,
    })),
    {
      label: 'Reopened',
      value: summary.reopenedCount,
      caption: `${previousLabel}: ${previousSummary.reopenedCount}`,
    },
    {
      label: 'SLA missed',
      value: summary.slaBreachedCount,
      caption: `${previousLabel}: ${previousSummary.slaBreachedCount}`,
    },
    { label: 'Still open', value: carriedOverCount, caption: 'At the end of the period' },
  ]);
}

function drawTicketTrend(pdf, { kind, figures: { trend } }) {
  drawColumnChart(pdf, {
    title: 'Tickets opened and closed',
    emptyText: 'No tickets were opened or closed in this period.',
    labels: trend.map(kind === 'qbr' ? formatMonthLabel : formatWeekLabel),
    series: [
      { label: 'Opened', color: 'primary', values: trend.map(({ openedCount }) => openedCount) },
      { label: 'Closed', color: 'accent', values: trend.map(({ closedCount }) => closedCount) },
    ],
  });
}

function drawWorkTypes(pdf, { workTypeMinutes }) {
  const rows = workTypeMinutes
    .filter(({ minutes }) => minutes > 0)
    .map(({ workType, minutes }) => ({
      label: workType ?? 'Other',
      value: minutes,
      valueText: formatMinutes(minutes),
    }));
  drawHeading(pdf, 'Time by type of work');
  if (rows.length > 0) drawBarChart(pdf, rows);
  else drawParagraph(pdf, 'No time was logged in this period.');
}

function drawServiceTrends(pdf, { trend }) {
  const hours = trend.map(({ minutes }) => Number((minutes / 60).toFixed(1)));
  drawColumnChart(pdf, {
    title: 'Hours by month',
    emptyText: 'No time was logged in these months.',
    labels: trend.map(formatMonthLabel),
    series: [{ color: 'primary', values: hours }],
  });
  drawHeading(pdf, 'Service trends');
  drawTable(pdf, {
    columns: [
      { label: 'Month', weight: 1.1 },
      ...SUMMARY_FIGURES.map(({ label, weight }) => ({ label, weight, align: 'right' })),
    ],
    rows: trend.map((summary) => [
      formatMonthLabel(summary),
      ...SUMMARY_FIGURES.map(({ formatValue }) => formatValue(summary)),
    ]),
  });
}

function drawTableSection(
  pdf,
  { rows, isTruncated },
  { title, introduction, emptyText, columns, formatRow },
) {
  if (rows.length > 0) ensureSpace(pdf, MIN_TABLE_SECTION_HEIGHT);
  drawHeading(pdf, title);
  drawParagraph(pdf, rows.length > 0 ? introduction : emptyText, { color: 'textSecondary' });
  if (rows.length > 0) drawTable(pdf, { columns, rows: rows.map(formatRow) });
  if (isTruncated) drawParagraph(pdf, `Only the first ${rows.length} are listed.`, NOTE_STYLE);
}

function drawPlanningSections(pdf, { ageingAssets, renewals }) {
  drawTableSection(pdf, ageingAssets, {
    title: 'Ageing assets',
    introduction: `Over ${AGEING_ASSET_YEARS} years old, out of warranty, or leaving warranty within ${LOOKAHEAD_DAYS} days.`,
    emptyText: `No asset on record is over ${AGEING_ASSET_YEARS} years old or near the end of its warranty.`,
    columns: [
      { label: 'Asset', weight: 1.8 },
      { label: 'Model', weight: 1.8 },
      { label: 'Bought' },
      { label: 'Warranty end' },
    ],
    formatRow: ({ name, model, purchasedOn, warrantyEnd }) => [
      name,
      model ?? NO_VALUE,
      formatShortDate(purchasedOn),
      formatShortDate(warrantyEnd),
    ],
  });
  drawTableSection(pdf, renewals, {
    title: 'Coming renewals',
    introduction: `Contracts that renew within ${LOOKAHEAD_DAYS} days.`,
    emptyText: `No contract renews within ${LOOKAHEAD_DAYS} days.`,
    columns: [{ label: 'Contract', weight: 4.6 }, { label: 'Renews' }],
    formatRow: ({ title, date }) => [title, formatShortDate(date)],
  });
}

/** Draws `report` from its stored figures alone. Returns its `title` and the file's `bytes`. */
export async function renderReportPdf(workspace, report) {
  const clientName = report.clientName ?? 'All clients';
  const title = `${clientName} - ${report.title}`;
  const period = `${formatLongDate(report.from)} to ${formatLongDate(report.to)}${report.isPartial ? ' (so far)' : ''}`;
  const preparedOn = formatLongDate(getZonedDate(report.createdAt, workspace.timeZone));

  const bytes = await renderBrandedPdf({ workspace, title }, (pdf) => {
    drawTitle(pdf, report.title, `${clientName}\n${period}`);
    drawSummary(pdf, report);
    drawParagraph(
      pdf,
      `Prepared on ${preparedOn}. First response is the average wait for our first reply, in business hours. SLA met is the share of messages that we answered within the agreed time.`,
      NOTE_STYLE,
    );
    drawTicketTrend(pdf, report);
    drawWorkTypes(pdf, report.figures);
    if (report.kind !== 'qbr') return;
    drawServiceTrends(pdf, report.figures);
    drawPlanningSections(pdf, report.figures);
  });
  return { title, bytes };
}
