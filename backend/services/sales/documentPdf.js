import { getZonedDate } from '../../domain/dates.js';
import { formatLongDate } from '../formatLongDate.js';
import { drawFacts, drawHeading, drawParagraph, drawTable, drawTitle, drawTotals } from '../pdf/blocks.js';
import { getContentBox, renderBrandedPdf, setTextStyle } from '../pdf/document.js';
import { formatDocumentName, formatInstant, formatPrices, formatSignerStatus } from './format.js';

const FIGURE_LABELS = { qty: 'Qty', unitPrice: 'Unit price', tax: 'Tax', amount: 'Amount' };
const FIGURE_COLUMN_PADDING = 22;

const SIGNATURE_COLUMNS = [
  { label: 'Signer', weight: 3.2 },
  { label: 'Status', weight: 1.5 },
  { label: 'Name typed', weight: 2.4 },
  { label: 'Time', weight: 3.2 },
];

// A copy in one of these states must not pass for a live document.
const INACTIVE_STATUS_LABELS = { draft: 'Draft', expired: 'Expired', withdrawn: 'Withdrawn', void: 'Void' };

function formatAddressee({ clientName, contactName }, client) {
  return [clientName, contactName, client?.address].filter(Boolean).join('\n');
}

// Each figure column is as wide as its longest value, so that no amount wraps. The item takes the rest.
function drawLines(pdf, lines) {
  setTextStyle(pdf);
  const figureColumns = Object.entries(FIGURE_LABELS).map(([field, label]) => {
    const widths = [label, ...lines.map((line) => line[field])].map((text) => pdf.widthOfString(text));
    return { label, align: 'right', weight: Math.max(...widths) + FIGURE_COLUMN_PADDING };
  });
  const itemWidth = figureColumns.reduce((width, { weight }) => width - weight, getContentBox(pdf).width);
  drawTable(pdf, {
    columns: [{ label: 'Item', weight: itemWidth }, ...figureColumns],
    rows: lines.map((line) => [line.desc, ...Object.keys(FIGURE_LABELS).map((field) => line[field])]),
  });
}

function drawPrices(pdf, record, termsHeading) {
  const { lines, totals } = formatPrices(record);
  drawLines(pdf, lines);
  drawTotals(pdf, totals);
  if (!record.terms) return;
  drawHeading(pdf, termsHeading);
  drawParagraph(pdf, record.terms, { color: 'textSecondary' });
}

function listQuoteFacts({ validUntil, status, decision, timeline }, { timeZone }) {
  const sentEvent = timeline.find(({ type }) => type === 'sent');
  const decisionText = decision && `${decision.name}\n${formatInstant(decision.at, timeZone)}`;
  return [
    ['Issued', sentEvent && formatLongDate(getZonedDate(sentEvent.at, timeZone))],
    ['Valid until', formatLongDate(validUntil)],
    [status === 'accepted' ? 'Accepted by' : 'Declined by', decisionText],
  ];
}

function listInvoiceFacts({ issuedOn, dueDate, paidOn }) {
  return [
    ['Issued', issuedOn && formatLongDate(issuedOn)],
    ['Due', formatLongDate(dueDate)],
    ['Paid', paidOn && formatLongDate(paidOn)],
  ];
}

function formatCodePoint(character) {
  return `U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}`;
}

// A signature must stay exact, so a name that no font can draw is recorded as its code points.
function formatSignedName(pdf, name) {
  return pdf.canDrawText(name) ? name : `In Unicode: ${Array.from(name, formatCodePoint).join(' ')}`;
}

function drawAgreementBody(pdf, { text, textHash, signers }, { timeZone }) {
  drawParagraph(pdf, text);
  drawHeading(pdf, 'Record of signatures');
  const rows = signers.map((signer) => [
    `${signer.name}\n${signer.email}`,
    formatSignerStatus(signer),
    signer.signedName && formatSignedName(pdf, signer.signedName),
    signer.signedName && formatInstant(signer.at, timeZone),
  ]);
  drawTable(pdf, { columns: SIGNATURE_COLUMNS, rows });
  if (!textHash) return;
  const explanation = `Each signer is mailed a personal link and signs by typing their name. Every signature is for the text with this SHA-256 fingerprint:\n${textHash}`;
  drawParagraph(pdf, explanation, { size: 8, color: 'textMuted' });
}

const LAYOUTS_BY_TYPE = {
  quote: { listFacts: listQuoteFacts, drawBody: (pdf, quote) => drawPrices(pdf, quote, 'Terms') },
  invoice: {
    listFacts: listInvoiceFacts,
    drawBody: (pdf, invoice) => drawPrices(pdf, invoice, 'Payment details'),
  },
  agreement: { listFacts: () => [], drawBody: drawAgreementBody },
};

/** Returns the `fileName` and `content` of the PDF of a sales document. */
export async function renderDocumentPdf({ store, workspace }, documentType, record) {
  const { listFacts, drawBody } = LAYOUTS_BY_TYPE[documentType];
  const title = formatDocumentName(documentType, record);
  const client = await store.get(`clients/${record.clientId}`);

  const content = await renderBrandedPdf({ workspace, title }, (pdf) => {
    drawTitle(pdf, title, record.title);
    drawFacts(pdf, [
      ['For', formatAddressee(record, client)],
      ['From', `${workspace.name}\n${workspace.deskAddress}`],
      ...listFacts(record, workspace),
      ['Status', INACTIVE_STATUS_LABELS[record.status]],
    ]);
    drawBody(pdf, record, workspace);
  });
  return { fileName: `${title.replaceAll(' ', '-')}.pdf`, content };
}
