import * as z from 'zod';
import { linesSchema } from '../lines.js';
import { createRecord, deleteRecord, updateRecord } from '../patches.js';
import { buildDraft, getDocumentPath, getDraftChanges } from '../salesDocuments.js';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 1000;

export const recordIdSchema = z.object({ id: idSchema });
export const titleSchema = createRequiredTextSchema(150, 'Enter a title.');
export const personNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).default('');

export const sendToContactSchema = recordIdSchema.extend({ contactId: idSchema, message: noteSchema });

/** The fields that quotes and invoices have in common. */
export const pricedDraftFields = {
  contactId: idSchema.nullable().default(null),
  lines: linesSchema,
  terms: createTextSchema(10_000).default(''),
};

function addParties({ clientId, contactId }, context) {
  const { getRecord } = context;
  return {
    ...context,
    client: getRecord(`clients/${clientId}`),
    contact: contactId && getRecord(`contacts/${contactId}`),
  };
}

/** Defines the commands that every type of sales document has. `fields` is the shape of its own input. */
export function defineDraftCommands(documentType, fields) {
  const schema = recordIdSchema.extend({ clientId: idSchema, title: titleSchema, ...fields });
  const getPath = ({ id }) => getDocumentPath(documentType, id);
  return {
    create: defineCommand({
      name: `${documentType}.create`,
      mode: 'queued',
      schema,
      getPatches: (input, context) => [
        createRecord(getPath(input), buildDraft(documentType, input, addParties(input, context))),
      ],
    }),
    update: defineCommand({
      name: `${documentType}.update`,
      mode: 'queued',
      schema,
      getPatches: (input, context) => [
        updateRecord(getPath(input), getDraftChanges(documentType, input, addParties(input, context))),
      ],
    }),
    delete: defineCommand({
      name: `${documentType}.delete`,
      mode: 'queued',
      schema: recordIdSchema,
      getPatches: (input) => [deleteRecord(getPath(input))],
    }),
    getPdf: defineCommand({ name: `${documentType}.getPdf`, mode: 'read', schema: recordIdSchema }),
  };
}
