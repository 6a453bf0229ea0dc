import { createHash } from 'node:crypto';
import { markup } from './markup.js';
import { STYLE_SHEET } from './styleSheet.js';

const styleHash = createHash('sha256').update(STYLE_SHEET.source).digest('base64');

// The URL is a credential, so it must not reach a cache, a search index or a Referer header.
export const SECURITY_HEADERS = {
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${styleHash}'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'`,
  'Cache-Control': 'no-store',
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
  'X-Frame-Options': 'DENY',
  'X-Robots-Tag': 'noindex, nofollow',
};

/** Returns the HTML document for a `page` of `{ title, content }`. */
export function renderPage(senderName, { title, content }) {
  return markup`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · ${senderName}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <header><p>${senderName}</p></header>
    <main>${content}</main>
  </body>
</html>`.source;
}
