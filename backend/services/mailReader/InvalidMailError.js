/** The input is not an RFC 5322 message, or exceeds the MIME parser's structural limits. */
export class InvalidMailError extends Error {
  name = 'InvalidMailError';
}
