import { alertAuthor } from './alertAuthor.js';
import { recordEvent } from './documents.js';
import { formatDocumentName } from './format.js';

export function markQuoteViewed(context, quote) {
  if (quote.status !== 'sent') return;
  recordEvent(context, 'quote', quote, { type: 'viewed', name: quote.contactName }, { status: 'viewed' });
}

/** Stores the client's answer. `status` is `accepted` or `declined`. */
export async function decideQuote(context, quote, { status, name, note }) {
  const decision = { name, at: context.now, recordedById: context.member?.id ?? null };
  recordEvent(context, 'quote', quote, { type: status, name, note }, { status, decision });
  await alertAuthor(context, 'quote', quote, {
    type: 'quoteDecided',
    title: `${formatDocumentName('quote', quote)} was ${status}`,
    body: `${name} of ${quote.clientName} ${status} “${quote.title}”.`,
  });
}
