import { randomUUID } from 'node:crypto';
import MailComposer from 'nodemailer/lib/mail-composer';

/**
 * Builds a raw RFC 5322 message from nodemailer's message fields. Ids may omit their angle brackets.
 * An attachment is `{ filename, content, contentType, cid }`.
 *
 * @returns {Promise<Buffer>}
 */
export function buildRawMail({
  from = 'Dana Whitlock <dana@alder.example>',
  to = 'support@desk.example',
  subject = 'Scanner is offline',
  html,
  text = html === undefined ? 'The scanner at reception is offline.' : undefined,
  messageId = `${randomUUID()}@mail.example`,
  date = new Date(),
  ...otherFields
} = {}) {
  const fields = { from, to, subject, text, html, messageId, date: new Date(date), ...otherFields };
  return new MailComposer({ ...fields, newline: 'windows', disableUrlAccess: true }).compile().build();
}
