import * as z from 'zod';
import { addSortName, buildClient, buildContact } from '../clients.js';
import { createRecord, updateRecord } from '../patches.js';
import { createRequiredTextSchema, createTextSchema, emailSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';
import { allowBlank, createOptionalTextSchema } from './optionalFields.js';

const MAX_DOMAIN_COUNT = 20;
const DOMAIN_PATTERN = /^[^\s@<>,;:"()[\]\\/.]+(\.[^\s@<>,;:"()[\]\\/.]+)+$/;

// Mail is filed by domain, so one of these would give a client the tickets of unrelated senders.
const PUBLIC_MAIL_DOMAIN_PATTERN =
  /^(gmail|googlemail|outlook|hotmail|live|msn|yahoo|ymail|icloud|me|aol|gmx|proton|protonmail)\.(com|net|[a-z]{2}|com?\.[a-z]{2})$/;

function splitDomains(value) {
  const text = Array.isArray(value) ? value.join(' ') : (value ?? '');
  if (typeof text !== 'string') return text;
  const domains = text.toLowerCase().split(/[\s,;]+/);
  return [...new Set(domains.map((domain) => domain.replace(/^(@|www\.)/, '')))].filter(Boolean);
}

// The checks are on the list, not its items, so that an error lands on the one field that a form has.
const domainsSchema = z.preprocess(
  splitDomains,
  z
    .array(z.string())
    .max(MAX_DOMAIN_COUNT, `Enter at most ${MAX_DOMAIN_COUNT} domains.`)
    .refine(
      (domains) => domains.every((domain) => domain.length <= 253 && DOMAIN_PATTERN.test(domain)),
      'Enter domains such as example.com, separated by commas.',
    )
    .refine(
      (domains) => !domains.some((domain) => PUBLIC_MAIL_DOMAIN_PATTERN.test(domain)),
      'Leave out public mail services such as gmail.com. Add those people as contacts.',
    ),
);

// A number copied from a contacts app or a mail signature has direction marks and typographic hyphens.
const normalizePhone = (phone) =>
  phone.replace(/[\u200e\u200f\u202a-\u202e]/g, '').replace(/[\u2010-\u2015]/g, '-');

const phoneSchema = createTextSchema(40)
  .overwrite(normalizePhone)
  .regex(/^[(+\s]*\d[\d\s()./-]{2,}((x|ext\.?|,)\s?\d+)?$/i, 'Enter a phone number such as +1 555 010 0142.');

export const clientFieldsSchema = z.object({
  name: createRequiredTextSchema(120, 'Enter a name.'),
  tier: createOptionalTextSchema(60),
  domains: domainsSchema.optional(),
  address: createOptionalTextSchema(300),
  notes: createOptionalTextSchema(4000),
});

export const contactFieldsSchema = z.object({
  clientId: idSchema,
  name: createRequiredTextSchema(120, 'Enter a name.'),
  jobTitle: createOptionalTextSchema(120),
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
});

const archiveSchema = z.object({ id: idSchema, archived: z.boolean() });

// An update carries only the changed fields, so one made offline does not undo a colleague's other edits.
export const clientCommands = {
  create: defineCommand({
    name: 'client.create',
    mode: 'queued',
    schema: clientFieldsSchema.extend({ id: idSchema }),
    getPatches: ({ id, tier, ...fields }, { workspace }) => [
      createRecord(`clients/${id}`, buildClient({ ...fields, tier: tier ?? workspace.tiers[0] })),
    ],
  }),
  update: defineCommand({
    name: 'client.update',
    mode: 'queued',
    schema: z.object({ id: idSchema, changes: clientFieldsSchema.partial() }),
    getPatches: ({ id, changes }) => [updateRecord(`clients/${id}`, addSortName(changes))],
  }),
  setArchived: defineCommand({
    name: 'client.setArchived',
    mode: 'queued',
    schema: archiveSchema,
    getPatches: ({ id, archived }) => [updateRecord(`clients/${id}`, { archived })],
  }),
};

export const contactCommands = {
  create: defineCommand({
    name: 'contact.create',
    mode: 'queued',
    schema: contactFieldsSchema.extend({ id: idSchema }),
    getPatches: ({ id, ...fields }, { getRecord }) => [
      createRecord(`contacts/${id}`, buildContact(fields, getRecord(`clients/${fields.clientId}`))),
    ],
  }),
  update: defineCommand({
    name: 'contact.update',
    mode: 'queued',
    schema: z.object({ id: idSchema, changes: contactFieldsSchema.omit({ clientId: true }).partial() }),
    getPatches: ({ id, changes }) => [updateRecord(`contacts/${id}`, addSortName(changes))],
  }),
  setArchived: defineCommand({
    name: 'contact.setArchived',
    mode: 'queued',
    schema: archiveSchema,
    getPatches: ({ id, archived }) => [updateRecord(`contacts/${id}`, { archived })],
  }),
};
