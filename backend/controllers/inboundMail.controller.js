import { CommandError } from '../domain/errors.js';
import { splitHtml } from '../domain/mailHtml.js';
import { getMessagePath } from '../domain/outboundMessages.js';
import { CHUNKS_PER_REQUEST, loadFullMessage, loadOriginal } from '../services/inbound/originalMail.js';
import { receiveMail } from '../services/inbound/receiveMail.js';
import { InvalidMailError } from '../services/mailReader/InvalidMailError.js';
import { authenticateEndpointRequest } from '../services/secrets.js';

export const MAX_MAIL_BYTES = 30 * 1024 * 1024;
const BODY_PAGE_LENGTH = 500_000;

function sendError(response, status, error) {
  response.status(status).json({ error });
}

/** Takes one raw RFC 5322 message from a relay. A 4xx status is final; a relay should retry on a 5xx. */
export async function handleInboundMail(services, request, response) {
  if (request.method !== 'POST') {
    return sendError(response.set('Allow', 'POST'), 405, `Expected method POST, got ${request.method}`);
  }
  const rawBytes = request.rawBody ?? Buffer.alloc(0);
  if (rawBytes.length > MAX_MAIL_BYTES) {
    return sendError(
      response,
      413,
      `The mail has ${rawBytes.length} bytes; the limit is 30 MB (${MAX_MAIL_BYTES})`,
    );
  }
  const scope = await authenticateEndpointRequest(services, request, 'inboundMail');
  if (!scope) return sendError(response, 401, 'Unknown workspace parameter or wrong secret');
  if (request.is('multipart/form-data')) {
    return sendError(response, 415, 'Expected the raw mail as the request body, got multipart/form-data');
  }

  try {
    return response.json(await receiveMail(scope, rawBytes));
  } catch (error) {
    if (error instanceof InvalidMailError) return sendError(response, 400, error.message);
    throw error;
  }
}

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
  const pages = splitHtml(`<div>${message.bodyHtml}</div>${message.quotedHtml}`, {
    maxLength: BODY_PAGE_LENGTH,
  });
  assertPageExists(input.pageIndex, pages.length);
  return { html: pages[input.pageIndex], pageCount: pages.length };
}
