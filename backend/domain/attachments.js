import * as z from 'zod';
import { CommandError } from './errors.js';
import { createRequiredTextSchema, idSchema } from './schemas.js';

const MEBIBYTE = 1024 * 1024;

// Base64 writes 57 bytes as a line of 76 characters plus CRLF.
const BASE64_EXPANSION = 78 / 57;
const MIME_PART_HEADER_BYTES = 1024;

// Upper estimate for the headers and for the text and HTML parts of a typical mail with its quote.
const BODY_ALLOWANCE_BYTES = 256 * 1024;

export const MAX_ATTACHMENT_BYTES = 25 * MEBIBYTE;
export const MAX_ATTACHMENT_COUNT = 20;

export const attachmentSchema = z.object({
  id: idSchema,
  fileName: createRequiredTextSchema(255, 'That file has no name.'),
  mime: z
    .string()
    .regex(/^[\w.+-]{1,127}\/[\w.+-]{1,127}$/)
    .catch('application/octet-stream'),
  sizeBytes: z.number().int().min(0).max(MAX_ATTACHMENT_BYTES, 'A file can be 25 MB at most.'),
});

/** Throws when a mail with `attachments` exceeds `workspace.maxMessageMegabytes` once encoded. */
export function assertMessageSize(attachments, { maxMessageMegabytes }) {
  const encodedBytes = attachments.reduce(
    (total, { sizeBytes }) => total + sizeBytes * BASE64_EXPANSION + MIME_PART_HEADER_BYTES,
    BODY_ALLOWANCE_BYTES,
  );
  if (encodedBytes > maxMessageMegabytes * MEBIBYTE) {
    throw new CommandError(
      'too-large',
      `These files make the email larger than its ${maxMessageMegabytes} MB limit. Send them in separate emails.`,
      'attachments',
    );
  }
}
