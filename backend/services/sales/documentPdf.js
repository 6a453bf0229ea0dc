import { formatLongDate } from '../formatLongDate.js';
import { drawFacts, drawHeading, drawParagraph, drawTable, drawTitle, drawTotals } from '../pdf/blocks.js';
import { renderBrandedPdf } from '../pdf/document.js';
import { formatDocumentName, formatInstant, formatPrices, formatSignerStatus } from './format.js';

const LINE_COLUMNS = [
  { label: 'Item', weight: 4.2 },
  { label: 'Qty', weight: 1.5, align: 'right' },
  { label: 'Unit price', weight: 2.3, align: 'right' },
  { label: 'Tax', weight: 1.4, align: 'right' },
  { label: 'Amount', weight: 2.5, align: 'right' },
];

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

function drawPrices(pdf, record, termsHeading) {
  const { lines, totals } = formatPrices(record);
  const rows = lines.map(({ desc, qty, unitPrice, tax, amount }) => [desc, qty, unitPrice, tax, amount]);
  drawTable(pdf, { columns: LINE_COLUMNS, rows });
  drawTotals(pdf, totals);
  if (!record.terms) return;
  drawHeading(pdf, termsHeading);
  drawParagraph(pdf, record.terms, { color: 'textSecondary' });
}

function listQuoteFacts({ validUntil, status, decision }, { timeZone }) {
  const decisionText = decision && `${decision.name}\n${formatInstant(decision.at, timeZone)}`;
  return [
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

function drawAgreementBody(pdf, { text, textHash, signers }, { timeZone }) {
  drawParagraph(pdf, text);
  drawHeading(pdf, 'Record of signatures');
  const rows = signers.map((signer) => [
    `${signer.name}\n${signer.email}`,
    formatSignerStatus(signer),
    signer.signedName,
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
