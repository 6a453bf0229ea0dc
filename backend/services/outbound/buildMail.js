import { assertMessageSize } from '../../domain/attachments.js';
import { getMessagePath } from '../../domain/outboundMessages.js';
import { loadFullMessage } from '../inbound/originalMail.js';
import { PermanentJobError } from '../jobQueue.js';
import { renderQuote } from './renderQuote.js';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const HTML_TO_TEXT_OPTIONS = {
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'img', format: 'skip' },
  ],
};

// An object is never parsed, so an address cannot expand into several.
const toAddressObject = (address) => ({ name: '', address });

async function downloadAttachment(media, { fileName, mime, storageKey, contentId, isInline }) {
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const response = await fetch(await media.getUrl(storageKey), { signal });
  if (response.status === 404)
    throw new PermanentJobError('file-missing', `${fileName} is no longer stored.`);
  if (!response.ok) throw new Error(`MediaStore answered ${response.status} for storageKey ${storageKey}`);
  const content = Buffer.from(await response.arrayBuffer());
  return { filename: fileName, contentType: mime, content, ...(isInline && { cid: contentId }) };
}

async function downloadAttachments({ services, workspace }, { attachments }) {
  const files = await Promise.all(attachments.map((file) => downloadAttachment(services.media, file)));
  // The sizes in the command were declared by the app.
  const actualSizes = files.map(({ content }) => ({ sizeBytes: content.length }));
  try {
    assertMessageSize(actualSizes, workspace);
  } catch (error) {
    throw new PermanentJobError(error.code, error.message, { cause: error });
  }
  return files;
}

async function renderBody(scope, message, source) {
  if (!source) return { html: message.bodyHtml, text: message.bodyText };
  const quotedSource = message.kind === 'forward' ? await loadFullMessage(scope, source) : source;
  const quoteHtml = renderQuote(message, quotedSource, scope.workspace);
  const { convert: convertHtmlToText } = await import('html-to-text');
  return {
    html: `${message.bodyHtml}<br />${quoteHtml}`,
    text: `${message.bodyText}\n\n${convertHtmlToText(quoteHtml, HTML_TO_TEXT_OPTIONS)}`,
  };
}

/** Returns the nodemailer fields of a stored outbound `message`. It reads messages only, never notes. */
export async function buildMail(scope, message) {
  const { store, workspace } = scope;
  const source =
    message.inReplyToId && (await store.get(getMessagePath(message.ticketId, message.inReplyToId)));
  return {
    from: { name: `${message.fromName} (${workspace.deskName})`, address: workspace.deskAddress },
    to: message.to.map(toAddressObject),
    cc: message.cc.map(toAddressObject),
    subject: message.subject,
    messageId: message.messageId,
    inReplyTo: source?.messageId,
    references: message.references,
    ...(await renderBody(scope, message, source)),
    attachments: await downloadAttachments(scope, message),
  };
}
