import { findSigner, isAwaitingSignature } from '../../domain/agreements.js';
import { addDays, DAY_MS, toInstant } from '../../domain/dates.js';
import { isQuoteOpen } from '../../domain/quotes.js';
import { formatLongDate } from '../formatLongDate.js';
import { formatDocumentName, formatTotal } from './format.js';

const SIGNING_LINK_DAYS = 30;

function describeQuote(quote, workspace) {
  return {
    subject: `${formatDocumentName('quote', quote)} from ${workspace.name}: ${quote.title}`,
    summary: `Our quote for ${quote.clientName} comes to ${formatTotal(quote)}, including tax. It is valid until ${formatLongDate(quote.validUntil)}, and attached as a PDF.`,
    actionLabel: 'Review the quote',
    footnote: 'Anyone with this link can accept or decline the quote, so forward it with care.',
  };
}

function describeInvoice(invoice, workspace) {
  const sentencesByStatus = {
    sent: `It is due on ${formatLongDate(invoice.dueDate)}.`,
    overdue: `It was due on ${formatLongDate(invoice.dueDate)}, and we have not received your payment yet.`,
    paid: 'It has been paid. Thank you.',
  };
  const subjectPrefix = invoice.status === 'overdue' ? 'Overdue: ' : '';
  return {
    subject: `${subjectPrefix}${formatDocumentName('invoice', invoice)} from ${workspace.name}: ${invoice.title}`,
    summary: `Our invoice to ${invoice.clientName} for ${formatTotal(invoice)} is attached as a PDF. ${sentencesByStatus[invoice.status]}`,
    footnote: invoice.terms,
  };
}

function defineSignatureMail(subjectPrefix) {
  return {
    isApplicable: (agreement, signerId) =>
      agreement.status === 'out' && isAwaitingSignature(findSigner(agreement, signerId)),
    getLinkExpiry: (agreement, { now }) => now + SIGNING_LINK_DAYS * DAY_MS,
    describe: (agreement, workspace) => ({
      subject: `${subjectPrefix}: ${agreement.title}`,
      summary: `${workspace.name} asks you to read and sign this agreement. A copy is attached as a PDF.`,
      actionLabel: 'Review and sign',
      footnote: `This link is yours alone and works for ${SIGNING_LINK_DAYS} days. Please do not forward it.`,
    }),
  };
}

/**
 * The mails that carry a sales document. `isApplicable(record, recipientId)` is false once a waiting mail
 * has lost its purpose. A mail with `getLinkExpiry(record, scope)` gets a link to a client page.
 */
export const DOCUMENT_MAILS = {
  quote: {
    isApplicable: isQuoteOpen,
    getLinkExpiry: (quote, { workspace }) =>
      toInstant(addDays(quote.validUntil, 1), '00:00', workspace.timeZone),
    describe: describeQuote,
  },
  invoice: { isApplicable: (invoice) => invoice.status !== 'void', describe: describeInvoice },
  signatureRequest: defineSignatureMail('Please sign'),
  signatureReminder: defineSignatureMail('Reminder to sign'),
  signedCopy: {
    isApplicable: () => true,
    describe: (agreement) => ({
      subject: `Signed by everyone: ${agreement.title}`,
      summary:
        'Everyone has signed. The agreement is attached as a PDF, with the record of signatures. Please keep it.',
      footnote: `Signed as: ${agreement.signers.map(({ signedName }) => signedName).join('; ')}`,
    }),
  },
};
