import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildClient, buildContact } from '../../backend/domain/clients.js';
import { DAY_MS } from '../../backend/domain/dates.js';
import { changeTicket } from '../../backend/services/tickets.js';
import { listMemberAlerts } from '../support/alerts.js';
import { startTestBackend } from '../support/backend.js';
import { buildRawMail } from '../support/buildMail.js';
import { deliverMail, getDeliveredMessage } from '../support/deliverMail.js';
import { DESK_ADDRESS } from '../support/testWorkspace.js';

const backend = await startTestBackend();
const AUTO_REPLY_HEADERS = { 'Auto-Submitted': 'auto-replied' };

async function createAlderWorkspace() {
  const workspace = await backend.createWorkspace();
  const client = buildClient({ name: 'Alder Dental', domains: ['alder.example'] });
  await workspace.seed({
    'clients/alder': client,
    'contacts/pat': buildContact({ clientId: 'alder', name: 'Pat Reyes', email: 'pat@home.example' }, client),
  });
  return workspace;
}

async function deliverAndGetTicket(workspace, mail) {
  return workspace.get(`tickets/${(await deliverMail(workspace, mail)).ticketId}`);
}

async function createChangedTicket(workspace, changes) {
  const ticket = await deliverAndGetTicket(workspace, { messageId: 'first@alder.example' });
  await workspace.transact((context) => changeTicket(context, ticket, { needsReply: false, ...changes }));
  return workspace.get(`tickets/${ticket.id}`);
}

const listLeadAlerts = (workspace) => listMemberAlerts(workspace, 'lead');

test('a first mail opens a numbered ticket that needs a reply', async () => {
  const ticket = await deliverAndGetTicket(await backend.createWorkspace(), { cc: 'Lee@Alder.example' });

  assert.equal(ticket.number, 1001);
  assert.equal(ticket.needsReply, true);
  assert.equal(ticket.preview, 'The scanner at reception is offline.');
  assert.deepEqual(ticket.participants, ['dana@alder.example', 'lee@alder.example']);
  assert.ok(ticket.slaDueAt > ticket.lastInboundAt);
});

for (const [description, mail, clientId, contactIds] of [
  ['a contact', { from: 'PAT@home.example' }, 'alder', ['pat']],
  ["a client's own domain", { from: 'new@alder.example' }, 'alder', []],
  [
    'the Reply-To of a web form',
    { from: 'forms@web.example', replyTo: 'pat@home.example' },
    'alder',
    ['pat'],
  ],
  ["nothing when only a contact's domain is shared", { from: 'kim@home.example' }, null, []],
]) {
  test(`a sender is matched by ${description}`, async () => {
    const ticket = await deliverAndGetTicket(await createAlderWorkspace(), mail);

    assert.deepEqual([ticket.clientId, ticket.contactIds], [clientId, contactIds]);
  });
}

for (const [description, mail] of [
  ['In-Reply-To', { from: 'other@birch.example', inReplyTo: 'first@alder.example' }],
  ['any of References', { references: ['a@x.example', 'first@alder.example', 'b@x.example'] }],
  ['its number, from an address already on it', { subject: 'Still broken [#1001]' }],
]) {
  test(`mail joins a ticket by ${description}`, async () => {
    const workspace = await backend.createWorkspace();
    const first = await deliverMail(workspace, { messageId: 'first@alder.example' });

    assert.equal((await deliverMail(workspace, mail)).ticketId, first.ticketId);
  });
}

test("a stranger who quotes a ticket's number gets a new ticket, and that ticket is untouched", async () => {
  const workspace = await createAlderWorkspace();
  const alderTicket = await deliverAndGetTicket(workspace);

  const { ticketNumber } = await deliverMail(workspace, {
    from: 'kim@birch.example',
    subject: 'Re: [#1001]',
  });

  assert.equal(ticketNumber, 1002);
  assert.deepEqual(await workspace.get(`tickets/${alderTicket.id}`), alderTicket);
  assert.equal((await workspace.list(`tickets/${alderTicket.id}/messages`)).length, 1);
});

test("another sender's use of a Message-ID does not redirect the replies to it", async () => {
  const workspace = await backend.createWorkspace();
  const first = await deliverMail(workspace, { messageId: 'first@alder.example' });
  await deliverMail(workspace, { from: 'kim@birch.example', messageId: 'first@alder.example' });

  assert.equal((await deliverMail(workspace, { inReplyTo: 'first@alder.example' })).ticketId, first.ticketId);
});

test('a mail delivered three times, twice at once, makes one message and one alert', async () => {
  const workspace = await backend.createWorkspace();
  const rawMail = await buildRawMail();
  const relayedCopy = Buffer.concat([Buffer.from('Received: from second-relay\r\n'), rawMail]);

  await Promise.all([deliverMail(workspace, rawMail), deliverMail(workspace, relayedCopy)]);
  const { outcome, ticketId } = await deliverMail(workspace, rawMail);

  assert.equal(outcome, 'repeat');
  for (const collection of ['tickets', `tickets/${ticketId}/messages`, 'mailChunks']) {
    assert.equal((await workspace.list(collection)).length, 1, collection);
  }
  assert.equal((await listLeadAlerts(workspace)).length, 1);
});

test('a device that reuses its Message-ID for new content is not a repeat', async () => {
  const workspace = await backend.createWorkspace();
  const mail = { messageId: 'fixed@ups.example', date: Date.UTC(2030, 0) };
  await deliverMail(workspace, { ...mail, text: 'On battery' });

  assert.equal((await deliverMail(workspace, { ...mail, text: 'Battery low' })).outcome, 'stored');
});

test('an alarm with no id and no date is a repeat on the same day only', async () => {
  const workspace = await backend.createWorkspace();
  const rawMail = Buffer.from('From: ups@alder.example\r\nSubject: Alarm\r\n\r\nOn battery');
  const noon = Date.UTC(2030, 0, 7, 12);
  await deliverMail(workspace, rawMail, noon);

  assert.equal((await deliverMail(workspace, rawMail, noon + 1000)).outcome, 'repeat');
  assert.equal((await deliverMail(workspace, rawMail, noon + DAY_MS)).outcome, 'stored');
});

for (const [state, changes] of Object.entries({
  pending: { status: 'pending' },
  snoozed: { status: 'snoozed', snoozeUntil: Date.now() + DAY_MS },
  closed: { status: 'closed' },
  archived: { status: 'closed', archived: true },
})) {
  test(`mail from a person opens a ticket that is ${state}`, async () => {
    const workspace = await backend.createWorkspace();
    await createChangedTicket(workspace, changes);

    const ticket = await deliverAndGetTicket(workspace, { inReplyTo: 'first@alder.example' });

    assert.deepEqual(
      [ticket.status, ticket.needsReply, ticket.archived, ticket.snoozeUntil],
      ['open', true, false, null],
    );
  });
}

test('an auto-reply to a closed ticket is stored, changes nothing and pushes nothing', async () => {
  const workspace = await backend.createWorkspace();
  const closedTicket = await createChangedTicket(workspace, { status: 'closed' });
  await workspace.drainJobs();
  const pushCount = backend.pushes.length;

  const delivery = await deliverMail(workspace, {
    inReplyTo: 'first@alder.example',
    headers: AUTO_REPLY_HEADERS,
  });
  await workspace.drainJobs();

  assert.equal((await getDeliveredMessage(workspace, delivery)).automatic, 'autoReply');
  assert.deepEqual(await workspace.get(`tickets/${delivery.ticketId}`), closedTicket);
  assert.equal(backend.pushes.length, pushCount);
});

test('an auto-reply that belongs to no ticket is filed as closed, with no alert', async () => {
  const workspace = await backend.createWorkspace();

  const ticket = await deliverAndGetTicket(workspace, { headers: AUTO_REPLY_HEADERS });

  assert.equal(ticket.status, 'closed');
  assert.deepEqual(await listLeadAlerts(workspace), []);
});

test("a scanner that sends from the desk's own address still opens a ticket", async () => {
  const { outcome } = await deliverMail(await backend.createWorkspace(), { from: DESK_ADDRESS });

  assert.equal(outcome, 'stored');
});

for (const [referenceCount, isJoined] of [
  [100, true],
  [101, false],
]) {
  test(`the oldest of ${referenceCount} References ${isJoined ? 'joins its ticket' : 'is ignored'}`, async () => {
    const workspace = await backend.createWorkspace();
    const references = Array.from({ length: referenceCount }, (_, index) => `mail${index}@alder.example`);
    const { ticketId } = await deliverMail(workspace, { messageId: references[0] });

    const delivery = await deliverMail(workspace, { references, text: 'Any news?' });

    assert.equal(delivery.ticketId === ticketId, isJoined);
  });
}

test('inbound mail adds at most 200 participants to a ticket', async () => {
  const workspace = await backend.createWorkspace();
  const addresses = Array.from({ length: 200 }, (_, index) => `person${index}@alder.example`);

  const { ticketId } = await deliverMail(workspace, {
    to: addresses.slice(0, 100),
    cc: addresses.slice(100),
  });

  assert.equal((await workspace.get(`tickets/${ticketId}`)).participants.length, 200);
});

test('oversized headers are cut to their limits', async () => {
  const workspace = await backend.createWorkspace();
  const addresses = Array.from({ length: 300 }, (_, index) => `person${index}@alder.example`);

  const delivery = await deliverMail(workspace, {
    subject: 'long '.repeat(500),
    cc: addresses,
    references: addresses,
  });

  const { subject, cc, references } = await getDeliveredMessage(workspace, delivery);
  assert.deepEqual([subject.length, cc.length, references.length], [300, 100, 20]);
});
