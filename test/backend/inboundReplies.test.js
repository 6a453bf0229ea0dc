import assert from 'node:assert/strict';
import { test } from 'node:test';
import { messageCommands } from '../../backend/domain/commands/messages.js';
import { listMemberAlerts } from '../support/alerts.js';
import { startTestBackend } from '../support/backend.js';
import { deliverMail } from '../support/deliverMail.js';

const backend = await startTestBackend();

/** Answers a new ticket through SMTP. `getReply` reads the stored outbound message. */
async function sendReply() {
  const workspace = await backend.createWorkspace();
  const { ticketId, messageId } = await deliverMail(workspace);
  await workspace.run('tech', messageCommands.send, {
    id: 'reply',
    ticketId,
    inReplyToId: messageId,
    text: 'On it.',
  });
  await workspace.drainJobs();
  const getReply = () => workspace.get(`tickets/${ticketId}/messages/reply`);
  return { workspace, ticketId, getReply, reply: await getReply() };
}

function buildDeliveryReport({ messageId, references }, action) {
  const lines = [
    'From: Mail Delivery Subsystem <mailer-daemon@relay.example>',
    'Subject: Delivery Status Notification',
    'Content-Type: multipart/report; report-type=delivery-status; boundary=part',
    '\r\n--part\r\nContent-Type: text/plain\r\n\r\nYour message had a problem.',
    '--part\r\nContent-Type: message/delivery-status\r\n\r\nReporting-MTA: dns; relay.example\r\n',
    `Final-Recipient: rfc822; dana@alder.example\r\nAction: ${action}\r\nDiagnostic-Code: smtp; 550 No such user`,
    '--part\r\nContent-Type: text/rfc822-headers\r\n',
    `Message-ID: <${messageId}>\r\nReferences: ${references.map((id) => `<${id}>`).join(' ')}`,
    '--part--',
  ];
  return Buffer.from(lines.join('\r\n'));
}

test('an answer to our reply joins its ticket', async () => {
  const { workspace, ticketId, reply } = await sendReply();

  assert.equal((await deliverMail(workspace, { inReplyTo: reply.messageId })).ticketId, ticketId);
});

test("an answer joins by the ticket's token when the relay replaced our Message-ID", async () => {
  const { workspace, ticketId, reply } = await sendReply();
  const references = [
    ...reply.references.filter((id) => id.includes('.rovedesk@')),
    'replaced@relay.example',
  ];

  const delivery = await deliverMail(workspace, { inReplyTo: 'replaced@relay.example', references });

  assert.equal(delivery.ticketId, ticketId);
});

test('a permanent bounce fails the reply, restores needsReply and alerts the author', async () => {
  const { workspace, ticketId, reply, getReply } = await sendReply();

  await deliverMail(workspace, buildDeliveryReport(reply, 'failed'));

  const { sendState, sendError } = await getReply();
  const alerts = await listMemberAlerts(workspace, 'tech');
  assert.equal(sendState, 'failed');
  assert.equal(sendError.message, 'Not delivered to dana@alder.example: 550 No such user');
  assert.equal((await workspace.get(`tickets/${ticketId}`)).needsReply, true);
  assert.deepEqual(
    alerts.map(({ type }) => type),
    ['sendFailed'],
  );
});

test('a bounce finds the reply when the relay replaced our Message-ID', async () => {
  const { workspace, reply, getReply } = await sendReply();

  await deliverMail(
    workspace,
    buildDeliveryReport({ ...reply, messageId: 'replaced@relay.example' }, 'failed'),
  );

  assert.equal((await getReply()).sendState, 'failed');
});

test('a bounce names at most 5 recipients', async () => {
  const { workspace, reply, getReply } = await sendReply();
  const addresses = Array.from({ length: 6 }, (_, index) => `person${index}@alder.example`);

  await deliverMail(workspace, {
    from: 'mailer-daemon@relay.example',
    inReplyTo: reply.messageId,
    headers: { 'X-Failed-Recipients': addresses.join(', ') },
    text: '550 No such user',
  });

  const { sendError } = await getReply();
  assert.equal(sendError.message, `Not delivered to ${addresses.slice(0, 5).join(', ')}: 550 No such user`);
});

test('a delay warning leaves the reply sent', async () => {
  const { workspace, reply, getReply } = await sendReply();

  await deliverMail(workspace, buildDeliveryReport(reply, 'delayed'));

  assert.equal((await getReply()).sendState, 'sent');
});

test('our own reply, routed back to the desk, is dropped', async () => {
  const { workspace, ticketId } = await sendReply();

  const { outcome } = await deliverMail(workspace, Buffer.from(backend.smtp.mails[0].raw));

  assert.equal(outcome, 'loop');
  assert.equal((await workspace.list(`tickets/${ticketId}/messages`)).length, 2);
});

test('our own reply is dropped by its Message-ID when a relay stripped our header', async () => {
  const { workspace, reply } = await sendReply();

  assert.equal((await deliverMail(workspace, { messageId: reply.messageId })).outcome, 'loop');
});

test("another workspace's reply is ordinary mail", async () => {
  await sendReply();

  const delivery = await deliverMail(await backend.createWorkspace(), Buffer.from(backend.smtp.mails[0].raw));

  assert.equal(delivery.outcome, 'stored');
});
