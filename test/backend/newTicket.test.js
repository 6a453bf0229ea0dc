import assert from 'node:assert/strict';
import { test } from 'node:test';
import { messageCommands } from '../../backend/domain/commands/messages.js';
import { newTicketCommands } from '../../backend/domain/commands/newTickets.js';
import { startTestBackend } from '../support/backend.js';

const CALL = {
  id: 'ticket-1',
  messageId: 'details',
  clientId: 'alder',
  contactId: 'dana',
  subject: 'Wi-Fi drops',
  details: 'Dana unplugged the access point.',
};

const backend = await startTestBackend();
const { smtp } = backend;

async function createTicket(input) {
  const workspace = await backend.createWorkspace();
  await workspace.seed({
    'clients/alder': { name: 'Alder Dental', tier: 'Standard' },
    'contacts/dana': { clientId: 'alder', name: 'Dana Whitlock', email: 'dana@alder.example' },
    'contacts/noel': { clientId: 'alder', name: 'Noel Marsh', email: '' },
    'contacts/kim': { clientId: 'birch', name: 'Kim Lowe', email: 'kim@birch.example' },
    'assets/router': { clientId: 'alder', name: 'Router' },
  });
  await workspace.run('tech', newTicketCommands.create, { ...CALL, ...input });
  await workspace.drainJobs();
  return workspace;
}

test('a new ticket is numbered and linked to its client, contact and asset', async () => {
  const workspace = await createTicket({ assetId: 'router' });

  const { number, clientName, contactIds, assetIds } = await workspace.get('tickets/ticket-1');
  assert.deepEqual([number, clientName, contactIds, assetIds], [1001, 'Alder Dental', ['dana'], ['router']]);
});

test('the time spent is logged on the new ticket', async () => {
  const workspace = await createTicket({ time: { id: 'entry-1', minutes: 12, workType: 'On site' } });

  const { ticketNumber, minutes } = await workspace.get('timeEntries/entry-1');
  assert.deepEqual({ ticketNumber, minutes }, { ticketNumber: 1001, minutes: 12 });
});

test('mailed details reach the contact under the ticket number', async () => {
  await createTicket({ shouldMail: true });

  const [{ recipients, subject, text }] = smtp.mails;
  assert.deepEqual(
    [recipients, subject, text.trim()],
    [['dana@alder.example'], 'Wi-Fi drops [#1001]', CALL.details],
  );
});

test('details that were not mailed are not quoted by a later reply', async () => {
  const workspace = await createTicket();

  await workspace.run('tech', messageCommands.send, { id: 'reply', ticketId: CALL.id, text: 'Fixed.' });
  await workspace.drainJobs();

  assert.equal(smtp.mails.length, 1);
  assert.doesNotMatch(smtp.mails[0].html + smtp.mails[0].text, /unplugged/);
});

test('details that were not mailed cannot be forwarded', async () => {
  const workspace = await createTicket();
  const forward = {
    id: 'forward',
    ticketId: CALL.id,
    kind: 'forward',
    inReplyToId: CALL.messageId,
    text: '',
  };

  await assert.rejects(
    workspace.run('tech', messageCommands.send, { ...forward, to: ['vendor@parts.example'] }),
    {
      message: 'Internal details cannot be emailed.',
    },
  );
});

test('mailing needs a contact who has an address', async () => {
  await assert.rejects(createTicket({ contactId: 'noel', shouldMail: true }), { field: 'contactId' });
});

test("another client's contact is refused", async () => {
  await assert.rejects(createTicket({ contactId: 'kim' }), { field: 'contactId' });
});
