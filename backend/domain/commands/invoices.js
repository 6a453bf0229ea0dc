import * as z from 'zod';
import { getPaymentChanges } from '../invoices.js';
import { taxPercentSchema } from '../lines.js';
import { updateRecord } from '../patches.js';
import { createDateRangeSchema, dateSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';
import {
  defineDraftCommands,
  pricedDraftFields,
  recordIdSchema,
  sendToContactSchema,
} from './salesDocuments.js';

const unbilledTimeSchema = z.object({ clientId: idSchema, throughDate: dateSchema });

function getPaymentPatches({ id, paidOn }, context) {
  const path = `invoices/${id}`;
  const invoice = context.getRecord(path);
  return invoice ? [updateRecord(path, getPaymentChanges(invoice, paidOn, context))] : [];
}

export const invoiceCommands = {
  ...defineDraftCommands('invoice', { ...pricedDraftFields, dueDate: dateSchema }),
  createFromQuote: defineCommand({
    name: 'invoice.createFromQuote',
    mode: 'online',
    schema: recordIdSchema.extend({ quoteId: idSchema }),
  }),
  previewUnbilledTime: defineCommand({
    name: 'invoice.previewUnbilledTime',
    mode: 'read',
    schema: unbilledTimeSchema,
  }),
  createFromTime: defineCommand({
    name: 'invoice.createFromTime',
    mode: 'online',
    schema: unbilledTimeSchema.extend({ id: idSchema, taxPct: taxPercentSchema.default(0) }),
  }),
  send: defineCommand({ name: 'invoice.send', mode: 'online', schema: sendToContactSchema }),
  setPaid: defineCommand({
    name: 'invoice.setPaid',
    mode: 'queued',
    schema: recordIdSchema.extend({ paidOn: dateSchema.nullable() }),
    getPatches: getPaymentPatches,
  }),
  void: defineCommand({ name: 'invoice.void', mode: 'online', schema: recordIdSchema }),
  exportCsv: defineCommand({
    name: 'invoice.exportCsv',
    mode: 'read',
    schema: createDateRangeSchema(),
  }),
};
