import { calculateTotals } from '../../domain/lines.js';
import { getReference } from '../../domain/salesDocuments.js';
import { formatCsv } from '../csv.js';

const FIELDS_BY_HEADING = {
  Invoice: 'reference',
  Client: 'clientName',
  Title: 'title',
  Status: 'status',
  Issued: 'issuedOn',
  Due: 'dueDate',
  Paid: 'paidOn',
  Currency: 'currency',
  Subtotal: 'subtotal',
  Tax: 'tax',
  Total: 'total',
};

function buildRow(invoice) {
  const values = {
    ...invoice,
    ...calculateTotals(invoice.lines),
    reference: getReference('invoice', invoice),
  };
  return Object.values(FIELDS_BY_HEADING).map((field) => values[field]);
}

export function formatInvoiceCsv(invoices) {
  return formatCsv(Object.keys(FIELDS_BY_HEADING), invoices.map(buildRow));
}
