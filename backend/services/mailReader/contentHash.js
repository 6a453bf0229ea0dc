import { createHash } from 'node:crypto';
import { hashText } from '../tokens.js';

function normalizeLineEndings(text = '') {
  return text.replaceAll('\r', '').trimEnd();
}

function hashAttachment({ filename, mimeType, content }) {
  const bytes = Buffer.from(content);
  // A relay may rewrite the line endings of a textual part that is not base64-encoded.
  const isTextual = /^(?:text|message)\/|[/+](?:json|xml)$/.test(mimeType);
  const stableContent = isTextual ? normalizeLineEndings(bytes.toString('latin1')) : bytes;
  return [filename, createHash('sha256').update(stableContent).digest('hex')];
}

/** Returns a SHA-256 of the decoded subject, body and attachments, which redelivery does not change. */
export function computeContentHash(message, subject) {
  const parts = [
    subject,
    normalizeLineEndings(message.text),
    normalizeLineEndings(message.html),
    message.attachments.map(hashAttachment),
  ];
  return hashText(JSON.stringify(parts));
}
