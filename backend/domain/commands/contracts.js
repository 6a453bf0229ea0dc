import * as z from 'zod';
import { buildContract, getContractChanges, getRenewalChanges } from '../contracts.js';
import { amountSchema } from '../money.js';
import { createRecord, updateRecord } from '../patches.js';
import { createTextSchema, dateSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';
import { recordIdSchema, titleSchema } from './salesDocuments.js';

function createTermSchema(otherFields = {}) {
  const message = 'Choose a date on or after the start.';
  return recordIdSchema
    .extend({
      ...otherFields,
      start: dateSchema,
      end: dateSchema,
      renewalDate: dateSchema,
      value: amountSchema,
    })
    .refine(({ start, end }) => start <= end, { path: ['end'], message })
    .refine(({ start, renewalDate }) => start <= renewalDate, { path: ['renewalDate'], message });
}

const detailFields = { title: titleSchema, notes: createTextSchema(5000).default('') };

function createPatchBuilder(getChanges) {
  return function getPatches(input, { getRecord }) {
    const path = `contracts/${input.id}`;
    const contract = getRecord(path);
    return contract ? [updateRecord(path, getChanges(contract, input))] : [];
  };
}

export const contractCommands = {
  create: defineCommand({
    name: 'contract.create',
    mode: 'queued',
    schema: createTermSchema({ clientId: idSchema, ...detailFields }),
    getPatches(input, context) {
      const client = context.getRecord(`clients/${input.clientId}`);
      return [createRecord(`contracts/${input.id}`, buildContract(input, { ...context, client }))];
    },
  }),
  update: defineCommand({
    name: 'contract.update',
    mode: 'queued',
    schema: createTermSchema(detailFields),
    getPatches: createPatchBuilder(getContractChanges),
  }),
  renew: defineCommand({
    name: 'contract.renew',
    mode: 'queued',
    schema: createTermSchema(),
    getPatches: createPatchBuilder(getRenewalChanges),
  }),
  setStatus: defineCommand({
    name: 'contract.setStatus',
    mode: 'queued',
    schema: recordIdSchema.extend({ status: z.enum(['active', 'ended']) }),
    getPatches: ({ id, status }) => [updateRecord(`contracts/${id}`, { status })],
  }),
};
