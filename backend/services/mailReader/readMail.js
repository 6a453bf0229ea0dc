import { extractDataImages, readAttachments } from './attachments.js';
import { classifyAutomaticMail } from './automaticMail.js';
import { computeContentHash } from './contentHash.js';
import { readHeaders } from './headers.js';
import { parseMime } from './parseMime.js';
import { readBody } from './readBody.js';

export { InvalidMailError } from './InvalidMailError.js';

/**
 * Decodes one RFC 5322 message, sanitises its body and separates the trailing history. Performs no I/O.
 * An attachment `isInline` when `bodyHtml` or `quotedHtml` shows it as `<img src="cid:CONTENT_ID">`.
 *
 * @param {Uint8Array} rawBytes
 * @throws {InvalidMailError} When `rawBytes` is not a message.
 */
export async function readMail(rawBytes) {
  const message = await parseMime(rawBytes);
  const headers = readHeaders(message);
  const { html, images } = extractDataImages(message.html ?? '');
  const { inlineContentIds, ...body } = readBody({ html, text: message.text ?? '' }, headers);

  return {
    ...headers,
    ...body,
    attachments: [...readAttachments(message), ...images].map((attachment) => ({
      ...attachment,
      isInline: inlineContentIds.has(attachment.contentId),
    })),
    ...classifyAutomaticMail(message, headers, body.bodyText),
    contentHash: computeContentHash(message, headers.subject),
  };
}
