import { toCents } from './money.js';
import { findUnprintableText } from './pdfText.js';
import { quoteTotal } from './quotes.js';

const MAX_TIMELINE_LENGTH = 100;

function derivePriceFields({ lines }, { contact, workspace }) {
  const total = quoteTotal(lines);
  return {
    total,
    totalCents: toCents(total),
    currency: workspace.currency,
    contactName: contact?.name ?? null,
  };
}

function deriveSignerFields({ signers }) {
  const unsigned = { status: 'pending', at: null, signedName: null, textHash: null };
  return { signers: signers.map((signer, index) => ({ ...signer, ...unsigned, id: `signer${index}` })) };
}

/**
 * The documents that start as a draft and are then mailed to a client. `deriveFields(input, context)` gives
 * the stored fields that follow from a draft's input. `isClientFixed(record)` is true for a draft that was
 * made from other records of its client.
 */
export const DOCUMENT_TYPES = {
  quote: {
    collection: 'quotes',
    label: 'Quote',
    numberPrefix: 'Q',
    initialFields: { decision: null, revisesId: null, revisionId: null, invoiceId: null, contractId: null },
    deriveFields: derivePriceFields,
    isClientFixed: ({ revisesId, contractId }) => Boolean(revisesId || contractId),
  },
  invoice: {
    collection: 'invoices',
    label: 'Invoice',
    numberPrefix: 'INV',
    // A deleted draft must not leave a gap in the sequence.
    isNumberedOnSend: true,
    initialFields: { issuedOn: null, paidOn: null, quoteId: null, timeEntryIds: [] },
    deriveFields: derivePriceFields,
    isClientFixed: ({ quoteId, timeEntryIds }) => Boolean(quoteId) || timeEntryIds.length > 0,
  },
  agreement: {
    collection: 'agreements',
    label: 'Agreement',
    numberPrefix: 'A',
    initialFields: { textHash: null },
    deriveFields: deriveSignerFields,
    isClientFixed: () => false,
  },
};

export function getDocumentPath(documentType, id) {
  return `${DOCUMENT_TYPES[documentType].collection}/${id}`;
}

/** Returns a reference such as `Q-1001`, or `null` before the server has assigned a number. */
export function getReference(documentType, { number }) {
  return number ? `${DOCUMENT_TYPES[documentType].numberPrefix}-${number}` : null;
}

/** Returns a sample of the text that the document's PDF cannot draw, or `null`. */
export function findUnprintableDocumentText(record, { workspace, client, contact }) {
  const { title, clientName, terms, text, lines = [], signers = [] } = record;
  const partyTexts = [workspace.name, clientName, client?.address, contact?.name];
  const itemTexts = [...lines.map(({ desc }) => desc), ...signers.map(({ name }) => name)];
  return findUnprintableText([...partyTexts, title, ...itemTexts, terms, text].join(' '));
}

/** Returns the record's timeline with one more event. `name` is the client's person who is concerned. */
export function appendEvent(record, { member, now }, type, { name = null, note = null } = {}) {
  const event = { type, at: now, actorId: member?.id ?? null, name, note: note || null };
  return [...record.timeline, event].slice(-MAX_TIMELINE_LENGTH);
}

/** `context` is `{ client, contact, workspace, now }`. */
export function getDraftChanges(documentType, { id, ...input }, context) {
  return {
    ...input,
    ...DOCUMENT_TYPES[documentType].deriveFields(input, context),
    clientName: context.client?.name ?? null,
    updatedAt: context.now,
  };
}

/** `context` is that of getDraftChanges, plus the `member` who writes the draft. */
export function buildDraft(documentType, input, context) {
  return {
    ...DOCUMENT_TYPES[documentType].initialFields,
    ...getDraftChanges(documentType, input, context),
    number: null,
    status: 'draft',
    authorId: context.member.id,
    deliveries: {},
    timeline: appendEvent({ timeline: [] }, context, 'created'),
    createdAt: context.now,
  };
}
