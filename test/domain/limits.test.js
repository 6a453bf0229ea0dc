import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInput } from '../../backend/domain/commands/defineCommand.js';
import { newTicketCommands } from '../../backend/domain/commands/newTickets.js';
import { timeOffCommands } from '../../backend/domain/commands/timeOff.js';
import { vaultFieldsSchema } from '../../backend/domain/commands/vault.js';
import { workspaceCommands } from '../../backend/domain/commands/workspace.js';
import { buildMessage } from '../../backend/domain/messages.js';
import { getSendChanges } from '../../backend/domain/outboundMessages.js';
import { evaluateQuery } from '../../backend/domain/queries/evaluateQuery.js';
import { querySavedReplies } from '../../backend/domain/queries/savedReplies.js';
import { queryVaultSecrets } from '../../backend/domain/queries/vault.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { parseTotp } from '../../backend/services/vault/totp.js';

const TICKET = { id: 't', messageId: 'm', clientId: 'c', subject: 'Printer jam' };
const DESK = { name: 'Oak IT', deskName: 'Desk', deskAddress: 'desk@oak.example', maxMessageMegabytes: 35 };
const TOTP_KEY = 'JBSWY3DPEHPK3PXP';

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
