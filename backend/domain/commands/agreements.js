import * as z from 'zod';
import { MAX_SIGNER_COUNT } from '../agreements.js';
import { createRequiredTextSchema, emailSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';
import { defineDraftCommands, noteSchema, personNameSchema, recordIdSchema } from './salesDocuments.js';

function rejectRepeatedEmails(signers, context) {
  signers.forEach(({ email }, index) => {
    if (signers.findIndex((other) => other.email === email) === index) return;
    context.addIssue({
      code: 'custom',
      path: [index, 'email'],
      message: 'Each signer needs their own address.',
    });
  });
}

const signersSchema = z
  .array(z.object({ name: personNameSchema, email: emailSchema }), 'Add at least one signer.')
  .min(1, 'Add at least one signer.')
  .max(MAX_SIGNER_COUNT, { error: `Use at most ${MAX_SIGNER_COUNT} signers.`, abort: true })
  .superRefine(rejectRepeatedEmails);

export const agreementCommands = {
  ...defineDraftCommands('agreement', {
    contractId: idSchema.nullable().default(null),
    text: createRequiredTextSchema(100_000, 'Enter the text to be signed.'),
    signers: signersSchema,
  }),
  send: defineCommand({
    name: 'agreement.send',
    mode: 'online',
    schema: recordIdSchema.extend({ message: noteSchema }),
  }),
  resend: defineCommand({
    name: 'agreement.resend',
    mode: 'online',
    schema: recordIdSchema.extend({ recipientIds: z.array(idSchema).min(1).max(MAX_SIGNER_COUNT) }),
  }),
  void: defineCommand({ name: 'agreement.void', mode: 'online', schema: recordIdSchema }),
};
