import { calculateTotals } from './lines.js';

export const DEFAULT_VALIDITY_DAYS = 30;
export const OPEN_QUOTE_STATUSES = ['sent', 'viewed'];

/** Returns Σ qty × unitPrice × (1 + taxPct / 100) as a decimal string, such as `380.00`. */
export function quoteTotal(lines) {
  return calculateTotals(lines).total;
}

export function isQuoteOpen({ status }) {
  return OPEN_QUOTE_STATUSES.includes(status);
}

/** A member may honour a late answer, so an expired quote qualifies unless a revision has replaced it. */
export function canRecordDecision(quote) {
  return isQuoteOpen(quote) || (quote.status === 'expired' && !quote.revisionId);
}

export function canReviseQuote({ status, revisionId }) {
  return !['draft', 'accepted'].includes(status) && !revisionId;
}
