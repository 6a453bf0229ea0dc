import { findSigner, getAgreementStatus } from '../../domain/agreements.js';
import { alertAuthor, findSalesMember } from './alertAuthor.js';
import { requestDelivery } from './deliveries.js';
import { recordEvent } from './documents.js';
import { formatDocumentName } from './format.js';

function changeSigner(context, agreement, signerId, changes, note) {
  const signers = agreement.signers.map((signer) =>
    signer.id === signerId ? { ...signer, ...changes, at: context.now } : signer,
  );
  const event = { type: changes.status, name: findSigner(agreement, signerId).name, note };
  return recordEvent(context, 'agreement', agreement, event, {
    signers,
    status: getAgreementStatus(signers),
  });
}

async function completeAgreement(context, agreement) {
  recordEvent(context, 'agreement', agreement, { type: 'completed' });
  const author = await findSalesMember(context.store, agreement.authorId);
  const needsOwnCopy = author && !agreement.signers.some(({ email }) => email === author.email);
  const recipients = needsOwnCopy ? [...agreement.signers, { ...author, id: 'author' }] : agreement.signers;
  for (const recipient of recipients) {
    requestDelivery(context, 'agreement', agreement, { mailType: 'signedCopy', recipient });
  }
}

export function markAgreementViewed(context, agreement, signerId) {
  if (findSigner(agreement, signerId).status !== 'pending') return;
  changeSigner(context, agreement, signerId, { status: 'viewed' });
}

/** Stores one signer's answer. `status` is `signed` or `declined`. */
export async function recordSignerDecision(context, agreement, signerId, { status, name, note }) {
  const signature = { status, signedName: name, textHash: agreement.textHash };
  const changed = changeSigner(context, agreement, signerId, signature, note);
  if (changed.status === 'out') return;

  const isComplete = changed.status === 'complete';
  if (isComplete) await completeAgreement(context, changed);
  await alertAuthor(context, 'agreement', changed, {
    type: 'agreementDecided',
    title: `${formatDocumentName('agreement', changed)} was ${status}`,
    body: isComplete ? `Everyone has signed “${changed.title}”.` : `${name} declined “${changed.title}”.`,
  });
}
