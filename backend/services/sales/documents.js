import { CommandError } from '../../domain/errors.js';
import {
  appendEvent,
  buildDraft,
  DOCUMENT_TYPES,
  getDocumentPath,
  getDraftChanges,
} from '../../domain/salesDocuments.js';
import { allocateNumber } from '../counters.js';

export function getDocument(store, documentType, id) {
  return store.getExisting(getDocumentPath(documentType, id), `That ${documentType} no longer exists.`);
}

export async function getDraft(store, documentType, id) {
  const record = await getDocument(store, documentType, id);
  if (record.status !== 'draft') {
    throw new CommandError('not-draft', `This ${documentType} has been sent and can no longer be changed.`);
  }
  return record;
}

/** Returns the `client` and optional `contact` of a document, after checking that they belong together. */
export async function getParties(store, { clientId, contactId }) {
  const contactPaths = contactId ? [`contacts/${contactId}`] : [];
  const [client, contact = null] = await store.getMany([`clients/${clientId}`, ...contactPaths]);
  if (!client) throw new CommandError('not-found', 'That client no longer exists.', 'clientId');
  if (contactId && contact?.clientId !== clientId) {
    throw new CommandError('invalid', `Choose a contact of ${client.name}.`, 'contactId');
  }
  return { client, contact };
}

export async function createDraft(context, documentType, input) {
  const { store } = context;
  const { collection, isNumberedOnSend } = DOCUMENT_TYPES[documentType];
  const draft = buildDraft(documentType, input, { ...context, ...(await getParties(store, input)) });
  const number = isNumberedOnSend ? null : await allocateNumber(store, collection);
  store.create(getDocumentPath(documentType, input.id), { ...draft, number });
}

export async function updateDraft(context, documentType, input) {
  const { store } = context;
  const draft = await getDraft(store, documentType, input.id);
  if (input.clientId !== draft.clientId && DOCUMENT_TYPES[documentType].isClientFixed(draft)) {
    throw new CommandError('invalid', `This ${documentType} must stay with ${draft.clientName}.`, 'clientId');
  }
  const changes = getDraftChanges(documentType, input, { ...context, ...(await getParties(store, input)) });
  store.update(getDocumentPath(documentType, input.id), changes);
}

/** Deletes a draft and returns it. */
export async function deleteDraft({ store }, documentType, id) {
  const draft = await getDraft(store, documentType, id);
  store.delete(getDocumentPath(documentType, id));
  return draft;
}

/** Applies `changes` and adds the timeline event `{ type, name, note }`. Returns the changed record. */
export function recordEvent(context, documentType, record, { type, ...details }, changes = {}) {
  const fields = {
    ...changes,
    timeline: appendEvent(record, context, type, details),
    updatedAt: context.now,
  };
  context.store.update(getDocumentPath(documentType, record.id), fields);
  return { ...record, ...fields };
}

/** The refusal of an action that the document's current status does not allow. */
export function createStatusError(documentType, { status }) {
  const state = status === 'draft' ? 'has not been sent yet' : `is already ${status}`;
  return new CommandError('wrong-status', `This ${documentType} ${state}.`);
}
