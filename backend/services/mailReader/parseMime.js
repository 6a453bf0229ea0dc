import PostalMime from 'postal-mime';
import { InvalidMailError } from './InvalidMailError.js';

const PREAMBLE_SEARCH_BYTES = 4096;
// Saved files can start with a UTF-8 BOM, blank lines or an mbox "From " separator.
const PREAMBLE = /^(?:\xEF\xBB\xBF)?[ \t\r\n]*(?:From (?![ \t]*:)[^\n]*\n)?/;
const MESSAGE_HEADER_KEYS = new Set(['from', 'to', 'cc', 'subject', 'date', 'message-id', 'received']);

function normalizeBareReturns(bytes) {
  return bytes.includes('\n')
    ? bytes
    : Buffer.from(bytes.toString('latin1').replaceAll('\r', '\n'), 'latin1');
}

function stripPreamble(bytes) {
  const [preamble] = PREAMBLE.exec(bytes.toString('latin1', 0, PREAMBLE_SEARCH_BYTES));
  return bytes.subarray(preamble.length);
}

function hasMessageHeaders(message) {
  const keys = new Set(message.headers.map(({ key }) => key).filter((key) => MESSAGE_HEADER_KEYS.has(key)));
  return Boolean(message.from?.address) || keys.has('received') || keys.size >= 2;
}

/** Returns postal-mime's message for `rawBytes`, or throws InvalidMailError. */
export async function parseMime(rawBytes) {
  const bytes = stripPreamble(normalizeBareReturns(Buffer.from(rawBytes)));
  let message;
  try {
    message = await PostalMime.parse(bytes, { rfc822Attachments: true });
  } catch (error) {
    throw new InvalidMailError(`Cannot parse the MIME structure: ${error.message}`, { cause: error });
  }
  if (!hasMessageHeaders(message)) {
    throw new InvalidMailError(
      'Not an email: expected ASCII or UTF-8 headers such as From, To and Subject at the start',
    );
  }
  return message;
}
