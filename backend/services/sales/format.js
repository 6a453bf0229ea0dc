import { getZonedParts } from '../../domain/dates.js';
import { calculateLineAmount, calculateTotals } from '../../domain/lines.js';
import { DOCUMENT_TYPES, getReference } from '../../domain/salesDocuments.js';
import { formatLongDate } from '../formatLongDate.js';

// How mail, client pages and PDFs word a document. The month is spelled out: the reader's locale is unknown.

// Without `maximumFractionDigits`, an amount in a currency that has no minor unit would be rounded again.
function createMoneyFormatter(currency) {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency, maximumFractionDigits: 3 });
}

export function formatInstant(instant, timeZone) {
  const { date, clockTime } = getZonedParts(instant, timeZone);
  return `${formatLongDate(date)}, ${clockTime} (${timeZone.replaceAll('_', ' ')})`;
}

export function formatTotal({ total, currency }) {
  return createMoneyFormatter(currency).format(total);
}

/** Returns a name such as `Quote Q-1001`, or `Draft invoice` for a document without a number. */
export function formatDocumentName(documentType, record) {
  const { label } = DOCUMENT_TYPES[documentType];
  return record.number ? `${label} ${getReference(documentType, record)}` : `Draft ${label.toLowerCase()}`;
}

/** Returns the document's `lines` as text, and its `totals` as `[label, amount]` pairs. */
export function formatPrices({ lines, currency }) {
  const { format } = createMoneyFormatter(currency);
  const { subtotal, tax, total } = calculateTotals(lines);
  return {
    lines: lines.map((line) => ({
      desc: line.desc,
      qty: String(line.qty),
      unitPrice: format(line.unitPrice),
      tax: `${line.taxPct}%`,
      amount: format(calculateLineAmount(line)),
    })),
    totals: [
      ['Subtotal', format(subtotal)],
      ['Tax', format(tax)],
      ['Total', format(total)],
    ],
  };
}

export function formatSignerStatus({ status }) {
  return { signed: 'Signed', declined: 'Declined' }[status] ?? 'Not signed';
}
