import { getNextTerm } from '../domain/contracts.js';
import { addDays, getZonedDate } from '../domain/dates.js';
import { CommandError } from '../domain/errors.js';
import { queryQuotes } from '../domain/queries/salesDocuments.js';
import { canRecordDecision, canReviseQuote, DEFAULT_VALIDITY_DAYS, isQuoteOpen } from '../domain/quotes.js';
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
import { getContract } from '../services/sales/getContract.js';
import { saveProducts } from '../services/sales/products.js';
import { decideQuote } from '../services/sales/quoteDecisions.js';

const MAX_VALIDITY_DAYS = 730;

/** Returns the default validity, or `preferredDate` when that is later. */
function chooseValidUntil({ workspace, now }, preferredDate) {
  const defaultDate = addDays(getZonedDate(now, workspace.timeZone), DEFAULT_VALIDITY_DAYS);
  return preferredDate > defaultDate ? preferredDate : defaultDate;
}

function assertSendableValidity({ workspace, now }, { validUntil }) {
  const today = getZonedDate(now, workspace.timeZone);
  if (validUntil < today) {
    throw new CommandError(
      'expired',
      `This quote was valid until ${formatLongDate(validUntil)}. Give it a later date.`,
    );
  }
  if (validUntil > addDays(today, MAX_VALIDITY_DAYS)) {
    throw new CommandError('invalid', 'A quote can be valid for two years at most. Give it an earlier date.');
  }
}

async function replaceRenewalQuote(store, { id, contractId }, renewalQuoteId) {
  const contract = contractId && (await store.get(`contracts/${contractId}`));
  if (contract?.renewalQuoteId === id) store.update(`contracts/${contractId}`, { renewalQuoteId });
}

export async function createQuote(context, input) {
  await createDraft(context, 'quote', input);
  saveProducts(context, input.lines);
}

export async function updateQuote(context, input) {
  await updateDraft(context, 'quote', input);
  saveProducts(context, input.lines);
}

export async function deleteQuote(context, { id }) {
  const { store } = context;
  const { revisesId, contractId } = await deleteDraft(context, 'quote', id);
  if (revisesId) store.update(`quotes/${revisesId}`, { revisionId: null });
  await replaceRenewalQuote(store, { id, contractId }, revisesId);
}

/** Drafts a quote for the contract's next term, unless it has one. Returns that quote's `id`. */
export async function createRenewalQuote(context, { id, contractId }) {
  const { store } = context;
  const contract = await getContract(store, contractId);
  if (contract.renewalQuoteId) return { id: contract.renewalQuoteId };

  const [latestQuote] = await store.find({ ...queryQuotes(), limit: 1 });
  const { start, end } = getNextTerm(contract);
  const desc = `Renewal of ${contract.title}, ${formatLongDate(start)} to ${formatLongDate(end)}`;
  await createDraft(context, 'quote', {
    id,
    contractId,
    clientId: contract.clientId,
    contactId: null,
    title: contract.title,
    lines: [{ desc, qty: 1, unitPrice: contract.value, taxPct: latestQuote?.lines[0].taxPct ?? 0 }],
    validUntil: chooseValidUntil(context, contract.renewalDate),
    terms: latestQuote?.terms ?? '',
  });
  store.update(`contracts/${contractId}`, { renewalQuoteId: id });
  return { id };
}

export async function sendQuote(context, input) {
  const quote = await getDocument(context.store, 'quote', input.id);
  if (quote.status !== 'draft' && !isQuoteOpen(quote)) throw createStatusError('quote', quote);
  assertSendableValidity(context, quote);
  const isStillViewed = quote.status === 'viewed' && quote.contactId === input.contactId;
  await sendToContact(context, 'quote', quote, input, { status: isStillViewed ? 'viewed' : 'sent' });
}

export async function reviseQuote(context, { id, revisionId }) {
  const quote = await getDocument(context.store, 'quote', id);
  if (quote.revisionId) throw new CommandError('revised', 'This quote already has a revision.');
  if (!canReviseQuote(quote)) throw createStatusError('quote', quote);

  const { clientId, contactId, contractId, title, lines, terms } = quote;
  const validUntil = chooseValidUntil(context, quote.validUntil);
  const revision = {
    id: revisionId,
    revisesId: id,
    clientId,
    contactId,
    contractId,
    title,
    lines,
    terms,
    validUntil,
  };
  await createDraft(context, 'quote', revision);
  const status = isQuoteOpen(quote) ? 'withdrawn' : quote.status;
  recordEvent(context, 'quote', quote, { type: 'revised' }, { status, revisionId });
  await replaceRenewalQuote(context.store, quote, revisionId);
}

export async function withdrawQuote(context, { id }) {
  const quote = await getDocument(context.store, 'quote', id);
  if (!isQuoteOpen(quote)) throw createStatusError('quote', quote);
  recordEvent(context, 'quote', quote, { type: 'withdrawn' }, { status: 'withdrawn' });
}

export async function recordQuoteDecision(context, { id, ...decision }) {
  const quote = await getDocument(context.store, 'quote', id);
  if (!canRecordDecision(quote)) throw createStatusError('quote', quote);
  await decideQuote(context, quote, decision);
}
