export const MAX_SIGNER_COUNT = 10;

export function isAwaitingSignature({ status }) {
  return status === 'pending' || status === 'viewed';
}

export function countSignatures({ signers }) {
  return signers.filter(({ status }) => status === 'signed').length;
}

export function findSigner({ signers }, signerId) {
  return signers.find(({ id }) => id === signerId);
}

/** The status of an agreement that has been sent to `signers`. */
export function getAgreementStatus(signers) {
  if (signers.some(({ status }) => status === 'declined')) return 'void';
  return signers.some(isAwaitingSignature) ? 'out' : 'complete';
}
