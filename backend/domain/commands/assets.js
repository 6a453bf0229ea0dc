import * as z from 'zod';
import { LABEL_PAPERS, LABEL_PATTERN } from '../assetLabels.js';
import { buildAsset } from '../assets.js';
import { addSortName } from '../clients.js';
import { createRecord, updateRecord } from '../patches.js';
import { createRequiredTextSchema, createTextSchema, dateSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';
import { allowBlank, createOptionalTextSchema } from './optionalFields.js';

const labelSchema = createTextSchema(40)
  .toUpperCase()
  .regex(LABEL_PATTERN, 'Use letters and digits, with spaces or . _ / - between them.');

export const assetFieldsSchema = z.object({
  clientId: idSchema,
  name: createRequiredTextSchema(120, 'Enter a name.'),
  label: allowBlank(labelSchema),
  model: createOptionalTextSchema(120),
  serial: createOptionalTextSchema(120),
  purchasedOn: allowBlank(dateSchema),
  warrantyEnd: allowBlank(dateSchema),
  userContactId: allowBlank(idSchema),
});

export const assetCommands = {
  create: defineCommand({
    name: 'asset.create',
    mode: 'queued',
    schema: assetFieldsSchema.extend({ id: idSchema }),
    getPatches: (input, { getRecord }) => [
      createRecord(`assets/${input.id}`, buildAsset(input, getRecord(`clients/${input.clientId}`))),
    ],
  }),
  update: defineCommand({
    name: 'asset.update',
    mode: 'queued',
    schema: z.object({ id: idSchema, changes: assetFieldsSchema.partial() }),
    getPatches({ id, changes }, { getRecord }) {
      const client = changes.clientId && getRecord(`clients/${changes.clientId}`);
      return [updateRecord(`assets/${id}`, { ...addSortName(changes), clientName: client?.name })];
    },
  }),
  setRetired: defineCommand({
    name: 'asset.setRetired',
    mode: 'queued',
    schema: z.object({ id: idSchema, retired: z.boolean() }),
    getPatches: ({ id, retired }) => [updateRecord(`assets/${id}`, { retired })],
  }),
  setPasswordLinked: defineCommand({
    name: 'asset.setPasswordLinked',
    mode: 'queued',
    schema: z.object({ id: idSchema, entryId: idSchema, linked: z.boolean() }),
    getPatches: ({ id, entryId, linked }) => [
      updateRecord(`assets/${id}`, {}, { [linked ? 'addTo' : 'removeFrom']: { passwordIds: [entryId] } }),
    ],
  }),
  // Prints one asset, or file number `fileIndex` of a client's assets, or of all assets.
  renderLabels: defineCommand({
    name: 'asset.renderLabels',
    mode: 'read',
    schema: z.object({
      paper: z.enum(LABEL_PAPERS),
      assetId: idSchema.optional(),
      clientId: idSchema.optional(),
      fileIndex: z.number().int().min(0).max(250).default(0),
    }),
  }),
};
