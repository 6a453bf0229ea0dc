import { findSigner } from '../../domain/agreements.js';
import { formatInstant, formatSignerStatus } from '../sales/format.js';
import { markAgreementViewed, recordSignerDecision } from '../sales/signatures.js';
import { markup } from './markup.js';
import { renderProse } from './sections.js';

function renderBody({ text, signers }) {
  const rows = signers.map(
    (signer) => markup`<tr><th scope="row">${signer.name}</th><td>${formatSignerStatus(signer)}</td></tr>`,
  );
  return markup`${renderProse('The agreement', text)}
  <section>
    <h2>Signers</h2>
    <table>
      <thead><tr><th scope="col">Name</th><th scope="col">Status</th></tr></thead>
      <tbody>${rows}</tbody>
    </table>
  </section>`;
}

function findOutcome(agreement, { workspace, recipientId, isLinkExpired }) {
  const signer = findSigner(agreement, recipientId);
  if (signer.status === 'declined') {
    return {
      heading: 'You declined to sign',
      message: `The agreement is void, and ${workspace.name} has been told.`,
    };
  }
  if (agreement.status === 'void') {
    const message = `It can no longer be signed. Contact ${workspace.name} if you have questions.`;
    return { heading: 'This agreement is void', message, isGone: true };
  }
  if (signer.status === 'signed') {
    const nextStep =
      agreement.status === 'complete'
        ? 'Everyone has signed, and your copy comes by email.'
        : 'You will get a copy by email once everyone has signed.';
    const message = `${signer.signedName} signed on ${formatInstant(signer.at, workspace.timeZone)}. ${nextStep}`;
    return { heading: 'You have signed', message, isPositive: true };
  }
  if (isLinkExpired) {
    return {
      heading: 'This link has expired',
      message: `Ask ${workspace.name} to send you a new one.`,
      isGone: true,
    };
  }
  return null;
}

export const agreementPage = {
  viewLabel: 'Read the agreement',
  decisionLabels: {
    heading: 'Your signature',
    statement:
      'By signing, you agree to the text above, and that your typed name is your electronic signature.',
    acceptLabel: 'Sign the agreement',
    declineLabel: 'Decline to sign',
  },
  listFacts: (agreement, signerId) => [
    ['With', agreement.clientName],
    ['Signing as', findSigner(agreement, signerId).name],
  ],
  renderBody,
  findOutcome,
  isViewed: (agreement, signerId) => findSigner(agreement, signerId).status === 'viewed',
  markViewed: markAgreementViewed,
  decide: (context, agreement, { recipientId, isAccepted, name, note }) =>
    recordSignerDecision(context, agreement, recipientId, {
      status: isAccepted ? 'signed' : 'declined',
      name,
      note,
    }),
};
