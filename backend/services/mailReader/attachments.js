import { createHash } from 'node:crypto';
import { unescape as decodePercentEscapes } from 'node:querystring';
import { detectExtension } from 'nodemailer/lib/mime-funcs';
import { normalizeText } from './normalizeText.js';

const DATA_URI_IMAGE =
  /(<img\b[^<>]{0,2000}?\ssrc\s{0,9}=\s{0,9})(?:"data:([^"]*)"|'data:([^']*)'|data:([^\s>]*))/gi;
const BASE64_IMAGE_PREFIX = /^(image\/[\w.+-]{1,40})[^,]{0,200};base64,/i;
// Bidirectional overrides can disguise an extension.
const UNSAFE_NAME_CHARACTERS = /[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

function sanitizeFileName(fileName) {
  const safeName = normalizeText(fileName ?? '')
    .replace(UNSAFE_NAME_CHARACTERS, '')
    .replace(/[/\\]/g, '_')
    .trim();
  return /^\.*$/.test(safeName) ? null : safeName;
}

/** Returns the MIME attachments of a parsed `message`, each with a file name that is not a path. */
export function readAttachments(message) {
  return message.attachments.map(({ filename, mimeType, content, contentId }, index) => ({
    fileName: sanitizeFileName(filename) ?? `attachment-${index + 1}.${detectExtension(mimeType)}`,
    mime: mimeType || 'application/octet-stream',
    content: Buffer.from(content),
    contentId: contentId?.replace(/[<>]/g, '').trim() || null,
  }));
}

/**
 * Replaces base64 `data:` images in `sourceHtml` with `cid:` references and returns them as attachments.
 * It runs before HTML parsing, because parse5 needs tens of bytes for each character of an attribute.
 */
export function extractDataImages(sourceHtml) {
  const imagesByContentId = new Map();
  const html = sourceHtml.replace(DATA_URI_IMAGE, (_match, tagStart, doubleQuoted, singleQuoted, bare) => {
    const payload = doubleQuoted ?? singleQuoted ?? bare;
    const prefix = BASE64_IMAGE_PREFIX.exec(payload);
    if (!prefix) return `${tagStart}""`;

    const mime = prefix[1].toLowerCase();
    const content = Buffer.from(decodePercentEscapes(payload.slice(prefix[0].length)), 'base64');
    const contentId = `${createHash('sha256').update(content).digest('hex').slice(0, 24)}@embedded`;
    if (!imagesByContentId.has(contentId)) {
      const fileName = `image-${imagesByContentId.size + 1}.${detectExtension(mime)}`;
      imagesByContentId.set(contentId, { fileName, mime, content, contentId });
    }
    return `${tagStart}"cid:${contentId}"`;
  });
  return { html, images: [...imagesByContentId.values()] };
}
