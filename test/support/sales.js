import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { buildClient, buildContact } from '../../backend/domain/clients.js';
import { agreementCommands } from '../../backend/domain/commands/agreements.js';
import { quoteCommands } from '../../backend/domain/commands/quotes.js';
import { addDays, getZonedDate } from '../../backend/domain/dates.js';
import { buildTimeEntry, getTicketFields } from '../../backend/domain/timeEntries.js';

export const getDateFromToday = (dayCount) => addDays(getZonedDate(Date.now(), 'UTC'), dayCount);

export function buildLine(fields) {
  return { desc: 'Access point', qty: 3, unitPrice: '100.00', taxPct: 10, ...fields };
}

export const LARGEST_DOCUMENT_FIELDS = {
  lines: Array.from({ length: 200 }, (_, index) => buildLine({ desc: `Part ${index}` })),
  text: `${'The supplier keeps the network running. '.repeat(10)}\n\n`.repeat(248),
};

function buildDraftInput(fields) {
  return { id: randomUUID(), clientId: 'alder', title: 'Wi-Fi refresh', ...fields };
}

export function buildQuoteInput(fields) {
  return buildDraftInput({ lines: [buildLine()], validUntil: getDateFromToday(30), ...fields });
}

export function buildInvoiceInput(fields) {
  return buildDraftInput({ lines: [buildLine()], dueDate: getDateFromToday(30), ...fields });
}

export function buildAgreementInput(fields) {
  const signers = [
    { name: 'Dana Whitlock', email: 'dana@alder.example' },
    { name: 'Omar Haddad', email: 'omar@alder.example' },
  ];
  return buildDraftInput({
    title: 'Service agreement',
    text: 'We look after your network.',
    signers,
    ...fields,
  });
}

export function buildContractInput(fields) {
  const term = {
    start: getDateFromToday(-200),
    end: getDateFromToday(165),
    renewalDate: getDateFromToday(165),
  };
  return buildDraftInput({ title: 'Managed IT', ...term, value: '12000.00', ...fields });
}

/** A billable entry of the client `alder` on Monday 3 March 2025, at 90 an hour. */
export function buildUnbilledEntry({ minutes = 30, ...fields } = {}) {
  const details = {
    period: { start: Date.UTC(2025, 2, 3, 9), minutes },
    workType: 'Remote support',
    billable: true,
    note: '',
  };
  const ticketFields = getTicketFields({
    id: 'ticket',
    number: 1001,
    subject: 'Scanner is offline',
    clientId: 'alder',
  });
  const entry = buildTimeEntry(details, ticketFields, {
    member: { id: 'technician' },
    workspace: { timeZone: 'UTC' },
  });
  return { ...entry, rate: '90.00', ...fields };
}

/** Seeds the client `alder` and its contact `dana`, and returns her address, which no other workspace has. */
export async function seedSalesClient(
  workspace,
  { clientName = 'Alder Dental', contactName = 'Dana Whitlock' } = {},
) {
  const email = `dana@alder.${workspace.id}.example`;
  const client = buildClient({ name: clientName, tier: 'Standard' });
  await workspace.seed({
    'clients/alder': client,
    'contacts/dana': buildContact({ clientId: 'alder', name: contactName, email }, client),
  });
  return email;
}

/** Creates a quote as the sales member, requests its mail and returns its id. */
export async function createSentQuote(workspace, { contactId = 'dana', ...fields } = {}, options = {}) {
  const input = buildQuoteInput(fields);
  await workspace.run('sales', quoteCommands.create, input, options);
  await workspace.run('sales', quoteCommands.send, { id: input.id, contactId }, options);
  return input.id;
}

/** Creates an agreement as the sales member, requests its mails and returns its id. */
export async function createSentAgreement(workspace, fields) {
  const input = buildAgreementInput(fields);
  await workspace.run('sales', agreementCommands.create, input);
  await workspace.run('sales', agreementCommands.send, { id: input.id });
  return input.id;
}

export function getMailedLink(mail) {
  return mail.text.match(/http\S+/)[0];
}

export function postForm(url, fields) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields) });
}

/** Returns the `text` and `totalPages` of a base64 PDF. */
export function readPdf(base64) {
  return extractText(new Uint8Array(Buffer.from(base64, 'base64')), { mergePages: true });
}
