import { splitHtml } from './mailHtml.js';

// About half a phone screen, so that a list can recycle a long mail and scroll to any part of it.
const BLOCK_SIZE = { lineCount: 16, maxLength: 20_000 };

const blocksByMessage = new WeakMap();

/** Returns `{ id, html }` for each block of `html`. */
export function splitIntoBlocks(html, idPrefix) {
  return splitHtml(html, BLOCK_SIZE).map((blockHtml, index) => ({
    id: `${idPrefix}/${index}`,
    html: blockHtml,
  }));
}

/** Returns the `bodyBlocks` and `quotedBlocks` in which a thread draws `message`. */
export function getMessageBlocks(message) {
  if (!blocksByMessage.has(message)) {
    blocksByMessage.set(message, {
      bodyBlocks: splitIntoBlocks(message.bodyHtml, `${message.id}/body`),
      quotedBlocks: splitIntoBlocks(message.quotedHtml, `${message.id}/quoted`),
    });
  }
  return blocksByMessage.get(message);
}
