import { formatLongDate } from '../formatLongDate.js';
import { formatInstant, formatPrices, formatTotal } from '../sales/format.js';
import { decideQuote, markQuoteViewed } from '../sales/quoteDecisions.js';
import { markup } from './markup.js';
import { renderProse } from './sections.js';

function renderLine({ desc, qty, unitPrice, tax, amount }) {
  return markup`<tr>
    <th scope="row"><bdi>${desc}</bdi><small>${qty} × ${unitPrice} · ${tax} tax</small></th>
    <td>${amount}</td>
  </tr>`;
}

function renderBody(quote) {
  const { lines, totals } = formatPrices(quote);
  const totalRows = totals.map(
    ([label, amount]) => markup`<tr><th scope="row">${label}</th><td>${amount}</td></tr>`,
  );
  return markup`<section>
    <h2>What is included</h2>
    <table>
      <thead><tr><th scope="col">Item</th><th scope="col">Amount</th></tr></thead>
      <tbody>${lines.map(renderLine)}</tbody>
      <tfoot>${totalRows}</tfoot>
    </table>
  </section>
  ${renderProse('Terms', quote.terms)}`;
}

function findOutcome({ status, decision, revisionId, validUntil }, { workspace, isLinkExpired }) {
  if (decision) {
    const time = formatInstant(decision.at, workspace.timeZone);
    return {
      heading: `This quote was ${status}`,
      message: `${decision.name} ${status} it on ${time}. ${workspace.name} has been told, so there is nothing more to do here.`,
      isPositive: status === 'accepted',
    };
  }
  if (status === 'withdrawn') {
    const message = revisionId
      ? `${workspace.name} is replacing it with a revised quote, which comes in its own email.`
      : `Contact ${workspace.name} if you would like a new one.`;
    return { heading: 'This quote was withdrawn', message, isGone: true };
  }
  if (status === 'expired' || isLinkExpired) {
    const message = `It was valid until ${formatLongDate(validUntil)}. Contact ${workspace.name} for a new one.`;
    return { heading: 'This quote has expired', message, isGone: true };
  }
  return null;
}

export const quotePage = {
  viewLabel: 'View the quote',
  decisionLabels: {
    heading: 'Your decision',
    statement:
      'By accepting, you confirm that you may order this for your organisation. A decision is final.',
    acceptLabel: 'Accept the quote',
    declineLabel: 'Decline',
  },
  listFacts: (quote) => [
    ['For', quote.clientName],
    ['Valid until', formatLongDate(quote.validUntil)],
    ['Total', formatTotal(quote)],
  ],
  renderBody,
  findOutcome,
  isViewed: (quote) => quote.status === 'viewed',
  markViewed: markQuoteViewed,
  decide: (context, quote, { isAccepted, name, note }) =>
    decideQuote(context, quote, { status: isAccepted ? 'accepted' : 'declined', name, note }),
};
