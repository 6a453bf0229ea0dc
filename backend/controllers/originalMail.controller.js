import { CommandError } from '../domain/errors.js';
import { splitHtml } from '../domain/mailHtml.js';
import { getMessagePath } from '../domain/outboundMessages.js';
import { CHUNKS_PER_REQUEST, loadFullMessage, loadOriginal } from '../services/inbound/originalMail.js';

const BODY_PAGE_LENGTH = 500_000;

async function getReceivedMessage(store, { ticketId, messageId }) {
  const message = await store.get(getMessagePath(ticketId, messageId));
  if (!message?.original) throw new CommandError('not-found', 'That message has no original email.');
  return message;
}

function assertPageExists(pageIndex, pageCount) {
  if (pageIndex >= pageCount) throw new CommandError('not-found', 'That is past the end of the email.');
}

/** The `base64` of all pages, concatenated, is the raw mail. */
export async function readOriginalPage(context, input) {
  const { original } = await getReceivedMessage(context.store, input);
  const pageCount = Math.ceil(original.chunkCount / CHUNKS_PER_REQUEST);
  assertPageExists(input.pageIndex, pageCount);
  const bytes = await loadOriginal(
    context,
    original,
    input.pageIndex * CHUNKS_PER_REQUEST,
    CHUNKS_PER_REQUEST,
  );
  return { base64: bytes.toString('base64'), pageCount };
}

/** Pages through the whole body, then the whole quoted history. */
export async function readFullBodyPage(context, input) {
  const message = await loadFullMessage(context, await getReceivedMessage(context.store, input));
  const html = [message.bodyHtml, message.quotedHtml].filter(Boolean).join('<hr />');
  const pages = splitHtml(html, { maxLength: BODY_PAGE_LENGTH });
  assertPageExists(input.pageIndex, pages.length);
  return { html: pages[input.pageIndex], pageCount: pages.length };
}
