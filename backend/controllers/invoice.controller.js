import { addDays, getZonedDate } from '../domain/dates.js';
import { CommandError } from '../domain/errors.js';
import { DEFAULT_PAYMENT_DAYS, getPaymentChanges, isInvoiceUnpaid } from '../domain/invoices.js';
import { calculateTotals } from '../domain/lines.js';
import { queryInvoices, queryIssuedInvoices } from '../domain/queries/salesDocuments.js';
import { sumEntries } from '../domain/timeEntries.js';
import { allocateNumber } from '../services/counters.js';
import { countRecords } from '../services/countRecords.js';
import { formatLongDate } from '../services/formatLongDate.js';
import { sendToContact } from '../services/sales/deliveries.js';
import {
  createDraft,
  createStatusError,
  deleteDraft,
  getDocument,
  recordEvent,
  updateDraft,
} from '../services/sales/documents.js';
import { formatInvoiceCsv } from '../services/sales/invoiceCsv.js';
import { saveProducts } from '../services/sales/products.js';
import {
  buildTimeLine,
  findUnbilledTime,
  lockTimeEntries,
  releaseTimeEntries,
} from '../services/sales/unbilledTime.js';

/** Creates a draft with the default due date and the payment details of the latest invoice. */
async function createDerivedInvoice(context, fields) {
  const { store, workspace, now } = context;
  const [latestInvoice] = await store.find({ ...queryInvoices(), limit: 1 });
  const dueDate = addDays(getZonedDate(now, workspace.timeZone), DEFAULT_PAYMENT_DAYS);
  await createDraft(context, 'invoice', {
    contactId: null,
    dueDate,
    terms: latestInvoice?.terms ?? '',
    ...fields,
  });
}

/** Lets the invoice's quote or time be invoiced again. */
async function releaseSources(store, { quoteId, timeEntryIds }) {
  if (quoteId) store.update(`quotes/${quoteId}`, { invoiceId: null });
  await releaseTimeEntries(store, timeEntryIds);
}

export async function createInvoice(context, input) {
  await createDraft(context, 'invoice', input);
  saveProducts(context, input.lines);
}

export async function createInvoiceFromQuote(context, { id, quoteId }) {
  const quote = await getDocument(context.store, 'quote', quoteId);
  if (quote.status !== 'accepted')
    throw new CommandError('wrong-status', 'Only an accepted quote can be invoiced.');
  if (quote.invoiceId) throw new CommandError('invoiced', 'This quote already has an invoice.');

  const { clientId, contactId, title, lines } = quote;
  await createDerivedInvoice(context, { id, quoteId, clientId, contactId, title, lines });
  context.store.update(`quotes/${quoteId}`, { invoiceId: id });
}

export async function previewUnbilledTime({ store }, input) {
  const { entries, ...remainder } = await findUnbilledTime(store, input);
  const { subtotal } = calculateTotals(entries.map((entry) => buildTimeLine(entry, 0)));
  return { ...remainder, entryCount: entries.length, minutes: sumEntries(entries).minutes, subtotal };
}

export async function createInvoiceFromTime(context, { id, clientId, throughDate, taxPct }) {
  const { entries, hasMore } = await findUnbilledTime(context.store, { clientId, throughDate });
  if (entries.length === 0) {
    throw new CommandError('nothing-to-bill', 'This client has no unbilled time with a rate.', 'clientId');
  }

  const title = `Services to ${formatLongDate(hasMore ? entries.at(-1).date : throughDate)}`;
  const lines = entries.map((entry) => buildTimeLine(entry, taxPct));
  const timeEntryIds = entries.map((entry) => entry.id);
  await createDerivedInvoice(context, { id, clientId, title, lines, timeEntryIds });
  lockTimeEntries(context.store, timeEntryIds, id);
}

export async function updateInvoice(context, input) {
  await updateDraft(context, 'invoice', input);
}

export async function deleteInvoice(context, { id }) {
  await releaseSources(context.store, await deleteDraft(context, 'invoice', id));
}

async function getIssueChanges({ store, workspace, now }, { dueDate }) {
  const issuedOn = getZonedDate(now, workspace.timeZone);
  if (dueDate < issuedOn) {
    throw new CommandError(
      'invalid',
      `This invoice was due on ${formatLongDate(dueDate)}. Give it a later date.`,
    );
  }
  return { status: 'sent', issuedOn, number: await allocateNumber(store, 'invoices') };
}

export async function sendInvoice(context, input) {
  const invoice = await getDocument(context.store, 'invoice', input.id);
  if (invoice.status === 'void') throw createStatusError('invoice', invoice);
  const changes = invoice.status === 'draft' ? await getIssueChanges(context, invoice) : {};
  await sendToContact(context, 'invoice', invoice, input, changes);
}

export async function setInvoicePaid(context, { id, paidOn }) {
  const invoice = await getDocument(context.store, 'invoice', id);
  if (invoice.status !== 'paid' && !isInvoiceUnpaid(invoice)) throw createStatusError('invoice', invoice);
  if (invoice.paidOn !== paidOn)
    context.store.update(`invoices/${id}`, getPaymentChanges(invoice, paidOn, context));
}

export async function voidInvoice(context, { id }) {
  const invoice = await getDocument(context.store, 'invoice', id);
  if (!isInvoiceUnpaid(invoice)) throw createStatusError('invoice', invoice);
  recordEvent(context, 'invoice', invoice, { type: 'voided' }, { status: 'void' });
  await releaseSources(context.store, invoice);
}

export async function exportInvoices({ store }, { fromDate, toDate }) {
  const query = queryIssuedInvoices({ fromDate, toDate });
  const count = await countRecords(store, query);
  if (count === 0) throw new CommandError('empty', 'No invoices were issued in that period.', 'toDate');
  if (count > query.limit) {
    throw new CommandError(
      'too-large',
      `That period has over ${query.limit} invoices. Choose a shorter one.`,
      'toDate',
    );
  }
  return {
    fileName: `invoices-${fromDate}-to-${toDate}.csv`,
    text: await formatInvoiceCsv(await store.find(query)),
  };
}
