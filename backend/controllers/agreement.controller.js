import { findSigner, isAwaitingSignature } from '../domain/agreements.js';
import { CommandError } from '../domain/errors.js';
import { requestDelivery } from '../services/sales/deliveries.js';
import {
  createDraft,
  createStatusError,
  deleteDraft,
  getDocument,
  getDraft,
  recordEvent,
  updateDraft,
} from '../services/sales/documents.js';
import { hashText } from '../services/tokens.js';

async function assertContractOfClient(store, { contractId, clientId }) {
  if (!contractId) return;
  const contract = await store.get(`contracts/${contractId}`);
  if (contract?.clientId !== clientId) {
    throw new CommandError('invalid', 'Choose a contract of this client.', 'contractId');
  }
}

export async function createAgreement(context, input) {
  await assertContractOfClient(context.store, input);
  await createDraft(context, 'agreement', input);
}

export async function updateAgreement(context, input) {
  await assertContractOfClient(context.store, input);
  await updateDraft(context, 'agreement', input);
}

export async function deleteAgreement(context, { id }) {
  await deleteDraft(context, 'agreement', id);
}

export async function sendAgreement(context, { id, message }) {
  const agreement = await getDraft(context.store, 'agreement', id);
  const event = { type: 'sent', name: agreement.signers.map(({ name }) => name).join(', ') };
  recordEvent(context, 'agreement', agreement, event, { status: 'out', textHash: hashText(agreement.text) });
  for (const recipient of agreement.signers) {
    requestDelivery(context, 'agreement', agreement, { mailType: 'signatureRequest', recipient, message });
  }
}

/** Mails a reminder to those of `recipientIds` who have yet to sign or, once complete, the signed copy. */
export async function resendAgreement(context, { id, recipientIds }) {
  const agreement = await getDocument(context.store, 'agreement', id);
  const isComplete = agreement.status === 'complete';
  if (!isComplete && agreement.status !== 'out') throw createStatusError('agreement', agreement);

  const recipients = Object.entries(agreement.deliveries)
    .filter(([recipientId]) => recipientIds.includes(recipientId))
    .filter(([recipientId]) => isComplete || isAwaitingSignature(findSigner(agreement, recipientId)))
    .map(([recipientId, previous]) => ({
      id: recipientId,
      name: previous.name,
      email: previous.address,
      previous,
    }));
  if (recipients.length === 0) throw new CommandError('already-signed', 'They have already signed.');

  const names = recipients.map(({ name }) => name).join(', ');
  recordEvent(context, 'agreement', agreement, { type: isComplete ? 'sent' : 'reminded', name: names });
  for (const { previous, ...recipient } of recipients) {
    const isRepeat = isComplete || previous.state !== 'sent';
    const { mailType, message } = isRepeat ? previous : { mailType: 'signatureReminder' };
    requestDelivery(context, 'agreement', agreement, { mailType, recipient, message });
  }
}

export async function voidAgreement(context, { id }) {
  const agreement = await getDocument(context.store, 'agreement', id);
  if (agreement.status !== 'out') throw createStatusError('agreement', agreement);
  recordEvent(context, 'agreement', agreement, { type: 'voided' }, { status: 'void' });
}
