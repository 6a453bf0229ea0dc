import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertMessageSize, attachmentSchema } from '../../backend/domain/attachments.js';
import { clientFieldsSchema } from '../../backend/domain/commands/clients.js';
import { parseInput } from '../../backend/domain/commands/defineCommand.js';
import { messageCommands } from '../../backend/domain/commands/messages.js';
import { newTicketCommands } from '../../backend/domain/commands/newTickets.js';
import { noteCommands } from '../../backend/domain/commands/notes.js';
import { rateCommands } from '../../backend/domain/commands/rates.js';
import { timeOffCommands } from '../../backend/domain/commands/timeOff.js';
import { vaultFieldsSchema } from '../../backend/domain/commands/vault.js';
import { workspaceCommands } from '../../backend/domain/commands/workspace.js';
import { buildMessage } from '../../backend/domain/messages.js';
import { getSendChanges } from '../../backend/domain/outboundMessages.js';
import { queryWarrantiesEnding } from '../../backend/domain/queries/assets.js';
import { queryRenewals } from '../../backend/domain/queries/contracts.js';
import { evaluateQuery } from '../../backend/domain/queries/evaluateQuery.js';
import { queryTicketsAtRisk } from '../../backend/domain/queries/radar.js';
import { queryContractAgreements } from '../../backend/domain/queries/salesDocuments.js';
import { querySavedReplies } from '../../backend/domain/queries/savedReplies.js';
import { queryTicketsRepliedOn } from '../../backend/domain/queries/time.js';
import { queryVaultSecrets } from '../../backend/domain/queries/vault.js';
import { listReportMonths } from '../../backend/domain/reports.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { buildWorkspace } from '../../backend/domain/workspace.js';
import { buildEntries } from '../../backend/services/search/buildEntries.js';
import { loadThreadPassages } from '../../backend/services/search/threadPassages.js';
import { parseTotp } from '../../backend/services/vault/totp.js';

const TICKET = { id: 't', messageId: 'm', clientId: 'c', subject: 'Printer jam' };
const DESK = { name: 'Oak IT', deskName: 'Desk', deskAddress: 'desk@oak.example', maxMessageMegabytes: 35 };
const TOTP_KEY = 'JBSWY3DPEHPK3PXP';
const DATE_RANGE = { fromDate: '2030-01-01', toDate: '2030-01-31' };

const createNames = (prefix, length) => Array.from({ length }, (_, index) => `${prefix}${index}`);
const buildRatesInput = (workType) => ({
  currency: 'USD',
  timeIncrement: 6,
  tiers: ['Standard'],
  workTypes: [{ name: 'On site', rates: ['90'], ...workType }],
});

for (const [command, input, field, maxLength] of [
  [newTicketCommands.create, TICKET, 'id', 128],
  [newTicketCommands.create, TICKET, 'subject', 300],
  [newTicketCommands.create, TICKET, 'details', 15_000],
  [timeOffCommands.decide, { requestId: 'r', status: 'rejected' }, 'note', 1000],
  [workspaceCommands.setDesk, DESK, 'deskAddress', 254],
]) {
  test(`${command.name} limits ${field} to ${maxLength} characters`, () => {
    const parseWithLength = (length) =>
      parseInput(command.schema, { ...input, [field]: (input[field] ?? '').padStart(length, 'x') });

    assert.doesNotThrow(() => parseWithLength(maxLength));
    assert.throws(() => parseWithLength(maxLength + 1), { field });
  });
}

for (const [description, schema, field, maxSize, buildInput] of [
  [
    'a reply has at most 50 To addresses',
    messageCommands.send.schema,
    'to',
    50,
    (size) => ({ id: 'm', ticketId: 't', text: 'On it.', to: Array(size).fill('dana@alder.example') }),
  ],
  [
    "an attachment's name has at most 255 characters",
    attachmentSchema,
    'fileName',
    255,
    (size) => ({ id: 'f', fileName: 'x'.repeat(size), mime: 'text/plain', sizeBytes: 1 }),
  ],
  [
    'a mail domain has at most 253 characters',
    clientFieldsSchema,
    'domains',
    253,
    (size) => ({ name: 'Alder', domains: '.example'.padStart(size, 'x') }),
  ],
  [
    "a work type's name has at most 60 characters",
    rateCommands.save.schema,
    'workTypes.0.name',
    60,
    (size) => buildRatesInput({ name: 'x'.repeat(size) }),
  ],
]) {
  test(description, () => {
    assert.doesNotThrow(() => parseInput(schema, buildInput(maxSize)));
    assert.throws(() => parseInput(schema, buildInput(maxSize + 1)), { field });
  });
}

for (const [description, command, field, input] of [
  [
    'a reaction with an unlisted emoji',
    noteCommands.setReaction,
    'emoji',
    { ticketId: 't', noteId: 'n', emoji: '🔥', isReacted: true },
  ],
  ['a negative hourly rate', rateCommands.save, 'workTypes.0.rates.0', buildRatesInput({ rates: ['-1'] })],
  [
    'a mail limit under 1 MiB',
    workspaceCommands.setDesk,
    'maxMessageMegabytes',
    { ...DESK, maxMessageMegabytes: 0.99 },
  ],
]) {
  test(`${description} is refused`, () => {
    assert.throws(() => parseInput(command.schema, input), { field });
  });
}

for (const [description, query] of [
  ['saved replies are listed', querySavedReplies({ ownerId: null })],
  ['vault entries are read for one re-encryption request', queryVaultSecrets()],
]) {
  test(`at most 200 ${description}`, () => {
    const records = Array.from({ length: 201 }, (_, index) => ({
      id: `r${index}`,
      ownerId: null,
      title: '',
    }));

    assert.equal(evaluateQuery(records, query).length, 200);
  });
}

test('a ticket keeps its first 200 participants', () => {
  const participants = Array.from({ length: 200 }, (_, index) => `person${index}@alder.example`);
  const message = buildMessage({ kind: 'reply', to: ['new@alder.example'], sentAt: 0 });

  const changes = getSendChanges(buildTicket({ participants }, 0), message, { timeZone: 'UTC' });

  assert.deepEqual(changes.participants, participants);
});

test("a message's plain text is truncated to 20,000 characters", () => {
  assert.equal(buildMessage({ bodyText: 'x'.repeat(20_001) }).bodyText.length, 20_000);
});

test('a one-time code has at most 10 digits', async () => {
  const parseWithDigits = (digitCount) =>
    parseTotp(`otpauth://totp/a?secret=${TOTP_KEY}&digits=${digitCount}`);

  await assert.doesNotReject(parseWithDigits(10));
  await assert.rejects(parseWithDigits(11), { field: 'totp' });
});

test('a TOTP key has at least 16 characters', () => {
  const parseWithKey = (totp) => parseInput(vaultFieldsSchema, { title: 'Router', secret: 'x', totp });

  assert.doesNotThrow(() => parseWithKey(TOTP_KEY));
  assert.throws(() => parseWithKey(TOTP_KEY.slice(1)), { field: 'totp' });
});

for (const [description, query, dateField] of [
  ['tickets at risk', queryTicketsAtRisk({ now: 0 }), 'slaRiskAt'],
  ['ending warranties', queryWarrantiesEnding(DATE_RANGE), 'warrantyEnd'],
  ['renewals', queryRenewals(DATE_RANGE), 'date'],
]) {
  test(`the radar check reads the earliest 100 ${description}`, () => {
    assert.deepEqual([query.limit, query.orderBy], [100, [[dateField, 'asc']]]);
  });
}

test("a contract's latest 5 agreements are read", () => {
  const agreements = createNames('agreement', 6).map((id, createdAt) => ({ id, createdAt, contractId: 'c' }));

  const records = evaluateQuery(agreements, queryContractAgreements({ contractId: 'c' }));

  assert.deepEqual(records, agreements.slice(1).reverse());
});

test("at most 100 answered tickets are read for a day's time suggestions", () => {
  const tickets = createNames('ticket', 101).map((id) => ({ id, repliedOn: ['tech_2030-01-01'] }));
  const query = queryTicketsRepliedOn({ memberId: 'tech', date: '2030-01-01' });

  assert.equal(evaluateQuery(tickets, query).length, 100);
});

test("a new workspace's mail limit is 35 MiB", () => {
  const workspace = buildWorkspace({ name: 'Oak IT', deskAddress: 'desk@oak.example', timeZone: 'UTC' });

  assert.equal(workspace.maxMessageMegabytes, 35);
});

test("a mail's body counts as 256 KiB towards the mail limit", () => {
  const assertBodyFits = (kibibytes) => assertMessageSize([], { maxMessageMegabytes: kibibytes / 1024 });

  assert.doesNotThrow(() => assertBodyFits(256));
  assert.throws(() => assertBodyFits(255), { code: 'too-large' });
});

test('the oldest period of a report starts 24 months before the current one', () => {
  assert.equal(listReportMonths('monthly', '2030-03-15').at(-1), '2028-03');
});

test("a ticket's latest 1,000 messages are searched", async () => {
  const messages = createNames('message', 1001).map((id, index) =>
    buildMessage({ id, sentAt: index, createdAt: index }),
  );
  const find = async (query) => evaluateQuery(query.collection.endsWith('messages') ? messages : [], query);

  const [oldestPassage] = await loadThreadPassages({ store: { find } }, 'ticket');

  assert.equal(oldestPassage.sourceId, 'message1');
});

test("a record's second search entry repeats 1,000 of its name terms", () => {
  const [, secondEntry] = buildEntries([
    { text: createNames('name', 1100).join(' '), matching: 'prefix' },
    { text: createNames('word', 4000).join(' '), matching: 'word' },
  ]);

  assert.equal(Object.keys(secondEntry.terms).filter((term) => !term.startsWith('word')).length, 1000);
});
