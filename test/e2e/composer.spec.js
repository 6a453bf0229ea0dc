import { MAX_ATTACHMENT_BYTES } from '../../backend/domain/attachments.js';
import { PORTS } from '../../dev/project.js';
import { startConversation } from '../support/conversation.js';
import { expect, getVisibleText, test as base, waitForMails } from './fixtures.js';
import { getButton } from './locators.js';

const REPLY_TEXT = 'Please restart the scanner.';
const STEPS_FILE = { name: 'steps.txt', mimeType: 'text/plain', buffer: Buffer.from('Step one') };

const test = base.extend({
  conversation: async ({ workspace }, provide) => {
    const clientAddress = `dana@${workspace.id}.example`;
    const conversation = await startConversation(workspace, { from: `Dana Whitlock <${clientAddress}>` });
    await provide({ ...conversation, clientAddress, path: `/tickets/${conversation.ticketId}` });
  },
});

const getMessageField = (page) => page.getByRole('textbox', { name: 'Message' });

async function startReply(page) {
  await expect(getVisibleText(page, 'The scanner at reception is offline.')).toBeVisible();
  await getButton(page, 'Reply').click();
  await getMessageField(page).fill(REPLY_TEXT);
}

async function attachFiles(page, files) {
  await getButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Files/ }).click();
  await (await fileChooser).setFiles(files);
}

async function listSendStates({ workspace, ticketId }) {
  const messages = await workspace.list(`tickets/${ticketId}/messages`);
  return messages.map(({ sendState }) => sendState).filter(Boolean);
}

test('acceptance 04: a reply with 15 minutes is sent and logs a 15-minute entry', async ({
  workspace,
  conversation,
  openApp,
}) => {
  const { page } = await openApp('tech', conversation.path);
  await startReply(page);

  await page.getByRole('checkbox', { name: '15m' }).click();
  await getButton(page, 'Send').click();

  const [mail] = await waitForMails(conversation.clientAddress);
  expect(mail.text).toContain(REPLY_TEXT);
  await expect(getVisibleText(page, 'Sent', { exact: true })).toBeVisible();
  expect(await workspace.list('timeEntries')).toMatchObject([
    { ticketId: conversation.ticketId, minutes: 15 },
  ]);
});

test('acceptance 05: an offline reply is queued, and sent after reconnecting', async ({
  conversation,
  openApp,
}) => {
  const { page, goOffline, goOnline } = await openApp('tech', conversation.path);
  await expect(getVisibleText(page, 'The scanner at reception is offline.')).toBeVisible();
  await goOffline();

  await startReply(page);
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, 'Queued', { exact: true })).toBeVisible();
  await goOnline();

  await waitForMails(conversation.clientAddress);
  await expect(getVisibleText(page, 'Sent', { exact: true })).toBeVisible();
  expect(await listSendStates(conversation)).toEqual(['sent']);
});

test('acceptance 05: the queued reply, its file and the lists survive an offline restart', async ({
  conversation,
  openApp,
}) => {
  const { page, goOffline, goOnline } = await openApp('tech', '/inbox?view=unassigned');
  await getVisibleText(page, 'Scanner is offline').click();
  await startReply(page);
  await goOffline();
  await attachFiles(page, STEPS_FILE);
  await expect(getButton(page, 'Remove steps.txt')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Undo')).toBeVisible();

  await page.goto('/inbox?view=unassigned');
  await getVisibleText(page, 'Scanner is offline').click();
  await expect(getVisibleText(page, 'Queued', { exact: true })).toBeVisible();
  await goOnline();

  const [mail] = await waitForMails(conversation.clientAddress);
  expect(mail.attachments).toMatchObject([{ filename: 'steps.txt', content: btoa('Step one') }]);
  await expect.poll(() => listSendStates(conversation)).toEqual(['sent']);
});

test('a reply stays queued while the MediaStore is unreachable, then arrives with its file', async ({
  conversation,
  openApp,
}) => {
  const { page, network } = await openApp('tech', conversation.path);
  network.setConditions({ blockedPorts: [PORTS.files] });
  await startReply(page);
  await attachFiles(page, STEPS_FILE);
  await expect(getButton(page, 'Remove steps.txt')).toBeVisible();

  await getButton(page, 'Send').click();
  await page.waitForEvent('requestfailed', (request) => request.url().includes(`:${PORTS.files}/files`));
  await expect(getVisibleText(page, 'Queued', { exact: true })).toBeVisible();
  network.setConditions({ blockedPorts: [] });

  const [mail] = await waitForMails(conversation.clientAddress);
  expect(mail.attachments).toMatchObject([{ filename: 'steps.txt' }]);
});

test('a file over 25 MB is refused and the others are attached', async ({ conversation, openApp }) => {
  const { page } = await openApp('tech', `${conversation.path}/reply`);
  const oversizedFile = { ...STEPS_FILE, name: 'dump.txt', buffer: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1) };

  await attachFiles(page, [oversizedFile, STEPS_FILE]);

  await expect(page.getByText('a file can be 25 MB at most: dump.txt')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove .*\.txt$/ })).toHaveAccessibleName(
    'Remove steps.txt',
  );
});

test('Undo takes a reply back into a draft that survives a restart', async ({
  workspace,
  conversation,
  openApp,
}) => {
  const { page } = await openApp('tech', conversation.path);
  await startReply(page);
  await page.getByRole('textbox', { name: 'Cc' }).fill('lena');
  await page.getByRole('button', { name: /^Lena Lowe/ }).click();

  await getButton(page, 'Send').click();
  await getButton(page, 'Undo').click();
  await expect(page).toHaveURL(/draftId=/);
  await page.reload();

  await expect(getMessageField(page)).toHaveValue(REPLY_TEXT);
  await expect(getButton(page, `Remove ${workspace.members.lead.email}`)).toBeVisible();
  expect(await listSendStates(conversation)).toEqual([]);
});

test('a Team draft stays in Team when a reply is sent', async ({ conversation, openApp }) => {
  const { page } = await openApp('tech', `${conversation.path}?segment=team`);
  await page.getByRole('textbox', { name: 'Team note' }).fill('They never pay on time');

  await page.getByRole('tab', { name: 'Mail' }).click();
  await getButton(page, 'Reply').click();
  await getMessageField(page).pressSequentially('Done.');
  await getButton(page, 'Send').click();
  await page.getByRole('tab', { name: 'Team' }).click();

  await expect(page.getByRole('textbox', { name: 'Team note' })).toHaveValue('They never pay on time');
  const [mail] = await waitForMails(conversation.clientAddress);
  expect(mail.text).not.toContain('never pay');
});

test('the composer shows mail that arrives while writing', async ({ conversation, openApp }) => {
  const { page } = await openApp('tech', conversation.path);
  await startReply(page);

  await conversation.deliverFollowUp('It works again.');

  await expect(page.getByText('New mail from Dana Whitlock came while you were writing.')).toBeVisible();
  await getButton(page, 'Read').click();
  await expect(page.getByRole('dialog').getByText('It works again.')).toBeVisible();
});

test('a new personal saved reply is inserted with its placeholders filled', async ({
  workspace,
  conversation,
  openApp,
}) => {
  const { page } = await openApp('tech', `${conversation.path}/reply`);
  await getButton(page, 'Insert a saved reply').click();
  await getButton(page, 'New saved reply').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Greeting');
  await page.getByRole('textbox', { name: 'Reply' }).pressSequentially('Hi ');
  await getButton(page, "Contact's first name").click();
  await getButton(page, 'Save').click();

  await getButton(page, 'Insert a saved reply').click();
  await page.getByRole('radio', { name: /^Greeting/ }).click();

  await expect(getMessageField(page)).toHaveValue('Hi Dana');
  await expect
    .poll(() => workspace.list('savedReplies'))
    .toMatchObject([{ ownerId: workspace.members.tech.id }]);
});
