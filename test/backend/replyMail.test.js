import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestBackend } from '../support/backend.js';
import { startConversation } from '../support/conversation.js';
import { DESK_ADDRESS } from '../support/testWorkspace.js';

const MEBIBYTE = 1024 * 1024;
const FORWARD = { kind: 'forward', to: ['vendor@parts.example'] };
const MAIL_WITH_FILE = { attachments: [{ filename: 'error.log', content: 'Paper jam' }] };

const backend = await startTestBackend();
const { smtp } = backend;

async function openConversation(mailFields, workspaceFields, serviceOverrides) {
  return startConversation(await backend.createWorkspace(workspaceFields, serviceOverrides), mailFields);
}

async function sendAndReadMail({ workspace, sendMessage }, input) {
  await sendMessage(input);
  await workspace.drainJobs();
  return smtp.mails.at(-1);
}

async function uploadFile(content, { fileName = 'steps.txt', sizeBytes = content.length } = {}) {
  const file = { id: 'file-1', fileName, mime: 'text/plain', sizeBytes };
  const { storageKey } = await backend.services.media.upload({ ...file, content });
  return { attachments: [file], storageKeys: { [file.id]: storageKey } };
}

const listAddresses = (mailboxes) => mailboxes.map(({ address }) => address);
const listFiles = (mail) => mail.attachments.map(({ filename, content }) => [filename, atob(content)]);

test('a reply leaves from the desk as HTML and text, quoting the mail it answers', async () => {
  const mail = await sendAndReadMail(await openConversation(), { text: 'Restart it.\nThen call me.' });

  assert.equal(mail.from.address, DESK_ADDRESS);
  assert.equal(mail.subject, 'Re: Scanner is offline [#1001]');
  assert.match(mail.html, /Restart it\.<br \/>Then call me\./);
  assert.match(mail.text, /^Restart it\.\nThen call me\.[^]*> The scanner at reception is offline\./);
});

test('a reply is threaded under the mail it answers', async () => {
  const mail = await sendAndReadMail(await openConversation({ messageId: 'first@alder.example' }));

  assert.equal(mail.inReplyTo, '<first@alder.example>');
  assert.match(mail.references, /<first@alder\.example>$/);
});

test("the client's answer to a reply joins the same ticket", async () => {
  const conversation = await openConversation();
  const mail = await sendAndReadMail(conversation);

  const { ticketId } = await conversation.deliverMail({ subject: 'Thanks', inReplyTo: mail.messageId });

  assert.equal(ticketId, conversation.ticketId);
});

test('Reply All goes to Reply-To, copies the others and never the desk', async () => {
  const headers = { from: 'forms@alder.example', replyTo: 'pat@alder.example', cc: 'lee@alder.example' };

  const mail = await sendAndReadMail(await openConversation(headers));

  assert.deepEqual(listAddresses(mail.to), ['pat@alder.example']);
  assert.deepEqual(listAddresses(mail.cc), ['lee@alder.example']);
  assert.deepEqual(mail.recipients, ['pat@alder.example', 'lee@alder.example']);
});

test('a team note is in no Reply, Reply All or Forward', async () => {
  const conversation = await openConversation({ cc: 'lee@alder.example' });
  await conversation.addNote('tech', 'The alarm code is ZEBRA-41.');

  for (const input of [{ to: ['dana@alder.example'] }, {}, FORWARD])
    await sendAndReadMail(conversation, input);

  assert.equal(smtp.mails.length, 3);
  for (const { raw, html, text } of smtp.mails) assert.doesNotMatch(raw + html + text, /ZEBRA/);
});

test('markup in a reply and in the quoted sender name stays text', async () => {
  const from = { name: '<b>Dana</b>', address: 'dana@alder.example' };

  const mail = await sendAndReadMail(await openConversation({ from }), {
    text: '<script>go()</script> & more',
  });

  assert.match(mail.html, /&lt;script&gt;go\(\)&lt;\/script&gt; &amp; more/);
  assert.doesNotMatch(mail.html, /<script>|<b>/);
});

test('a line break in the subject, the author name or a file name adds no header', async () => {
  const conversation = await openConversation();
  const { workspace, ticketId } = conversation;
  const suffix = '\r\nBcc: spy@other.example';
  await workspace.transact(({ store }) => {
    store.update(`tickets/${ticketId}`, { subject: `Help${suffix}` });
    store.update(`members/${workspace.members.tech.id}`, { name: `Tess${suffix}` });
  });

  const mail = await sendAndReadMail(conversation, await uploadFile('x', { fileName: `a.txt${suffix}` }));

  assert.deepEqual(mail.recipients, ['dana@alder.example']);
  assert.doesNotMatch(mail.raw, /^Bcc:/im);
});

test('a recipient that holds a line break or a second address is refused', async () => {
  const { sendMessage } = await openConversation();

  for (const address of ['a@b.example\r\nBcc: spy@other.example', 'a@b.example, spy@other.example'])
    await assert.rejects(sendMessage({ to: [address] }), { code: 'invalid', field: 'to' });
});

test('an attached file reaches the recipient', async () => {
  const mail = await sendAndReadMail(await openConversation(), await uploadFile('Step one'));

  assert.deepEqual(listFiles(mail), [['steps.txt', 'Step one']]);
});

test('a forward carries the text and the files of the original', async () => {
  const mail = await sendAndReadMail(await openConversation(MAIL_WITH_FILE), FORWARD);

  assert.equal(mail.subject, 'Fwd: Scanner is offline [#1001]');
  assert.match(mail.text, /From: Dana Whitlock <dana@alder\.example>[^]*The scanner at reception/);
  assert.deepEqual(listFiles(mail), [['error.log', 'Paper jam']]);
});

test('a forward neither carries nor names the files that its author removed', async () => {
  const conversation = await openConversation(MAIL_WITH_FILE);
  const omittedAttachmentIds = conversation.firstMessage.attachmentIds;

  const mail = await sendAndReadMail(conversation, { ...FORWARD, omittedAttachmentIds });

  assert.deepEqual(listFiles(mail), []);
  assert.doesNotMatch(mail.text, /error\.log/);
});

test('a forward of a mail too long for one document is complete', async () => {
  const text = `${'A line of the log.\n'.repeat(8000)}The last line.`;

  const mail = await sendAndReadMail(await openConversation({ text }), FORWARD);

  assert.ok(mail.html.includes('The last line.'));
});

test('with no MediaStore, a forward names the files that it cannot include', async () => {
  const mail = await sendAndReadMail(await openConversation(MAIL_WITH_FILE, {}, { media: null }), FORWARD);

  assert.match(mail.text, /Files not included: error\.log/);
});

test('a file that was never uploaded is refused', async () => {
  const { sendMessage } = await openConversation();

  await assert.rejects(sendMessage({ ...(await uploadFile('x')), storageKeys: {} }), {
    field: 'attachments',
  });
});

test("files over the workspace's message limit are refused", async () => {
  const { sendMessage } = await openConversation({}, { maxMessageMegabytes: 1 });

  await assert.rejects(sendMessage(await uploadFile('x', { sizeBytes: MEBIBYTE })), { code: 'too-large' });
});

test('the message limit also holds for a file that is larger than declared', async () => {
  const { workspace, sendMessage, getMessage } = await openConversation({}, { maxMessageMegabytes: 1 });

  const messageId = await sendMessage(await uploadFile('x'.repeat(MEBIBYTE), { sizeBytes: 1 }));
  await workspace.drainJobs();

  assert.equal((await getMessage(messageId)).sendError.code, 'too-large');
  assert.equal(smtp.mails.length, 0);
});
