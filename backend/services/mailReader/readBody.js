import escapeHtml from 'escape-html';
import { convert } from 'html-to-text';
import sanitizeHtml from 'sanitize-html';

/** Returns the sanitised body of a message. */
export function readBody({ html, text }) {
  const bodyHtml = html ? sanitizeHtml(html) : escapeHtml(text.trimEnd()).replace(/\r?\n/g, '<br />');
  const bodyText = convert(bodyHtml, { wordwrap: false });
  return { bodyHtml, quotedHtml: '', bodyText, hasRemoteImages: false, inlineContentIds: new Set() };
}
