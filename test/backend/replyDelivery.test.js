import assert from 'node:assert/strict';
import { test } from 'node:test';
import { messageCommands } from '../../backend/domain/commands/messages.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../backend/domain/dates.js';
import { MAX_JOB_ATTEMPTS } from '../../backend/jobs/runJob.js';
import { RequestError } from '../../frontend/src/services/errors.js';
import { loadOutbox } from '../../frontend/src/services/outbox/outbox.js';
import { createVersionedStorage } from '../../frontend/src/services/versionedStorage.js';
import { startTestBackend } from '../support/backend.js';
import { startConversation } from '../support/conversation.js';
import { createMemoryStorage } from '../support/memoryStorage.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = await startTestBackend();
const { smtp } = backend;

const openConversation = async (mailFields) => startConversation(await backend.createWorkspace(), mailFields);

function refuseRecipient(responseCode, refusedAddress = 'dana@alder.example') {
  smtp.hooks.onRecipient = (address) => {
    if (address === refusedAddress) throw Object.assign(new Error('Mailbox unavailable'), { responseCode });
  };
}

async function sendRefusedReply({ workspace, sendMessage }, input) {
  refuseRecipient(550);
  const messageId = await sendMessage(input);
  await workspace.drainJobs();
  smtp.hooks.onRecipient = null;
  return messageId;
}

async function getTriageState({ getTicket }) {
  const { status, needsReply } = await getTicket();
  return { status, needsReply };
}

test('a reply clears needsReply and sets the chosen status', async () => {
  const conversation = await openConversation();

  await conversation.sendMessage({ status: 'pending' });

  assert.deepEqual(await getTriageState(conversation), { status: 'pending', needsReply: false });
});

test('client mail newer than the reply keeps the ticket open and waiting', async () => {
  const conversation = await openConversation();
  await conversation.deliverFollowUp('Now the printer is down too.');

  await conversation.sendMessage({ status: 'closed', seenInboundAt: conversation.firstMessage.sentAt });

  assert.deepEqual(await getTriageState(conversation), { status: 'open', needsReply: true });
});

test('a forward leaves needsReply', async () => {
  const { sendMessage, getTicket } = await openConversation();

  await sendMessage({ kind: 'forward', to: ['vendor@parts.example'] });

  assert.equal((await getTicket()).needsReply, true);
});

test('a viewer cannot reply', async () => {
  const { workspace, ticketId } = await openConversation();

  await assert.rejects(workspace.run('viewer', messageCommands.send, { id: 'm', ticketId, text: 'Hello' }), {
    code: 'forbidden',
  });
});

test('a reply that the outbox retries after a lost response gives one mail and one time entry', async (context) => {
  const { workspace, sendMessage } = await openConversation();
  const input = { id: 'reply-1', time: { id: 'entry-1', minutes: 15, workType: 'Remote support' } };
  let requestCount = 0;
  async function sendItem(item) {
    await sendMessage(item.input, { id: item.id });
    requestCount += 1;
    if (requestCount === 1) throw new RequestError('fault');
    return { result: null, paths: [], writtenAt: 1 };
  }
  const outbox = await loadOutbox({
    storage: createVersionedStorage(createMemoryStorage(), 'outbox/'),
    transport: { isOffline: () => false, send: sendItem },
    retryDelayMs: 1,
  });
  context.after(() => outbox.close());

  await outbox.enqueue({ id: 'command-1', summary: 'Reply', input, patches: [] });
  await waitUntil(() => outbox.getItem('command-1').state === 'applied');
  await workspace.drainJobs();

  assert.equal(requestCount, 2);
  assert.equal(smtp.mails.length, 1);
  assert.equal((await workspace.list('timeEntries')).length, 1);
});

test('a server that takes the body and then hangs gives "May have been sent" and no resend', async () => {
  const { workspace, sendMessage, getMessage } = await openConversation();
  let bodyCount = 0;
  smtp.hooks.onMail = () => {
    bodyCount += 1;
    return new Promise(() => {});
  };

  const messageId = await sendMessage();
  await workspace.drainJobs();
  await workspace.drainJobs(Date.now() + DAY_MS);

  assert.deepEqual((await getMessage(messageId)).sendError, {
    code: 'uncertain',
    message: 'May have been sent',
  });
  assert.equal(bodyCount, 1);
});

test("a deferred reply holds back the ticket's later mail, and both leave in order", async () => {
  const { workspace, sendMessage, getMessage } = await openConversation();
  refuseRecipient(451);
  const firstId = await sendMessage();
  await sendMessage({ to: ['lee@alder.example'] });
  await workspace.drainJobs();
  assert.equal((await getMessage(firstId)).sendState, 'queued');

  smtp.hooks.onRecipient = null;
  await workspace.drainJobs(Date.now() + HOUR_MS);

  const recipients = smtp.mails.flatMap((mail) => mail.recipients);
  assert.deepEqual(recipients, ['dana@alder.example', 'lee@alder.example']);
});

test('the eighth delivery attempt follows the seventh by 64 minutes', async () => {
  const { workspace, sendMessage } = await openConversation();
  await workspace.drainJobs();
  refuseRecipient(451);
  await sendMessage();
  await workspace.drainJobs();
  const [job] = await workspace.list('jobs');
  await workspace.seed({ [`jobs/${job.id}`]: { ...job, attemptCount: 6 } });

  await workspace.drainJobs(job.runAt);

  assert.equal((await workspace.get(`jobs/${job.id}`)).runAt - job.runAt, 64 * MINUTE_MS);
});

test('a reply that is deferred on every attempt fails', async () => {
  const { workspace, sendMessage, getMessage } = await openConversation();
  refuseRecipient(451);

  const messageId = await sendMessage();
  for (let attempt = 0; attempt < MAX_JOB_ATTEMPTS; attempt += 1)
    await workspace.drainJobs(Date.now() + attempt * DAY_MS);

  assert.equal((await getMessage(messageId)).sendState, 'failed');
});

test('a refused reply fails with the reason and alerts its author', async () => {
  const conversation = await openConversation();

  const message = await conversation.getMessage(await sendRefusedReply(conversation));

  assert.equal(message.sendState, 'failed');
  assert.match(message.sendError.message, /Mailbox unavailable/);
  assert.equal((await conversation.listAlerts('tech'))[0].type, 'sendFailed');
});

test('a refused "send and close" reopens the ticket and restores needsReply', async () => {
  const conversation = await openConversation();

  await sendRefusedReply(conversation, { status: 'closed' });

  assert.deepEqual(await getTriageState(conversation), { status: 'open', needsReply: true });
});

test('a refused follow-up does not restore needsReply when an earlier reply was sent', async () => {
  const conversation = await openConversation();
  await conversation.sendMessage();
  await conversation.workspace.drainJobs();

  await sendRefusedReply(conversation);

  assert.equal((await conversation.getTicket()).needsReply, false);
});

test('two members who retry a failed reply send it once', async () => {
  const conversation = await openConversation();
  const { workspace, ticketId } = conversation;
  const messageId = await sendRefusedReply(conversation);

  await workspace.run('tech', messageCommands.retry, { ticketId, messageId });
  await workspace.run('lead', messageCommands.retry, { ticketId, messageId });
  await workspace.drainJobs();

  assert.equal(smtp.mails.length, 1);
  assert.equal((await conversation.getMessage(messageId)).sendState, 'sent');
  assert.equal((await conversation.getTicket()).needsReply, false);
});

test('a partly refused reply is sent and names the refused address', async () => {
  const { workspace, sendMessage, getMessage } = await openConversation({ cc: 'lee@alder.example' });
  refuseRecipient(550, 'lee@alder.example');

  const messageId = await sendMessage();
  await workspace.drainJobs();

  const { sendState, sendError } = await getMessage(messageId);
  assert.equal(sendState, 'sent');
  assert.deepEqual(sendError, { code: 'partial', message: 'The mail server refused lee@alder.example.' });
});

test('a delivery whose last attempt crashed fails, and the next mail of its ticket leaves', async () => {
  const { workspace, sendMessage, getMessage } = await openConversation();
  const crashedId = await sendMessage();
  const job = (await workspace.list('jobs')).find(({ type }) => type === 'message.deliver');
  await workspace.seed({ [`jobs/${job.id}`]: { ...job, attemptCount: MAX_JOB_ATTEMPTS } });
  const nextId = await sendMessage();

  await workspace.drainJobs();

  assert.equal((await getMessage(crashedId)).sendState, 'failed');
  assert.equal((await getMessage(nextId)).sendState, 'sent');
});
