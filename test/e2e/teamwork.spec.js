import { MINUTE_MS } from '../../backend/domain/dates.js';
import { startConversation } from '../support/conversation.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { getButton } from './locators.js';

const TYPING_DEADLINE_MS = 2000;

test('acceptance 06: a colleague sees "typing…" within 2 s, with a clock that is minutes off', async ({
  workspace,
  openApp,
}) => {
  const { ticketId } = await startConversation(workspace);
  const { page: writer } = await openApp('tech', `/tickets/${ticketId}/reply`);
  const { page: reader } = await openApp('tech2', '/more');
  await reader.clock.install({ time: Date.now() + 7 * MINUTE_MS });
  await reader.goto(`/tickets/${ticketId}`);
  await expect(reader.getByText('Viewing: 2, with Tess Turner')).toBeVisible();

  await writer.getByRole('textbox', { name: 'Message' }).press('H');

  await expect(reader.getByText('Tess Turner typing…')).toBeVisible({ timeout: TYPING_DEADLINE_MS });
  await expect(reader.getByText('typing…')).toBeHidden();

  await getButton(reader, 'Reply').click();
  await writer.getByRole('textbox', { name: 'Message' }).press('i');
  await expect(reader.getByText('Tess Turner is also typing a reply.')).toBeVisible();
  await expect(getButton(reader, 'Send')).toBeEnabled();
});

test('a chat: mention, unread count, seen-by, reaction and edit', async ({ workspace, openApp }) => {
  const { ticketId, listAlerts } = await startConversation(workspace);
  const { page: author } = await openApp('tech', `/tickets/${ticketId}?segment=team`);
  const { page: colleague } = await openApp('tech2', `/tickets/${ticketId}`);
  const noteField = author.getByRole('textbox', { name: 'Team note' });
  await expect(author.getByText('Team only.')).toBeVisible();

  await test.step('the author mentions a colleague', async () => {
    await noteField.pressSequentially('@to');
    await author.getByRole('button', { name: 'Mention Tom Tanaka' }).click();
    await author.keyboard.type('try port 12');
    await author.getByRole('button', { name: 'Send to team' }).click();
    await expect.poll(() => listAlerts('tech2')).toMatchObject([{ type: 'mentioned' }]);
  });

  await test.step('the colleague reads it', async () => {
    await colleague.getByRole('tab', { name: 'Team 1' }).click();
    await expect(getVisibleText(colleague, '@Tom Tanaka try port 12', { exact: true })).toBeVisible();
    await expect(colleague.getByRole('tab', { name: 'Team', exact: true })).toBeVisible();
    await expect(author.getByText('Seen by Tom Tanaka')).toBeVisible();
  });

  await test.step('the colleague can react but not edit', async () => {
    await colleague.getByRole('button', { name: 'Actions for the note by Tess Turner' }).click();
    await expect(colleague.getByRole('dialog')).not.toContainText('Edit note');
    await colleague.getByRole('checkbox', { name: 'React with 👍' }).click();
    await expect(author.getByRole('checkbox', { name: '👍 1' })).toBeVisible();
  });

  await test.step('the author edits it', async () => {
    await author.getByRole('button', { name: 'Actions for the note by Tess Turner' }).click();
    await author.getByRole('button', { name: 'Edit note' }).click();
    await noteField.fill('@Tom Tanaka try port 21');
    await author.getByRole('button', { name: 'Save note' }).click();
    await expect(colleague.getByText('try port 21')).toBeVisible();
    await expect(colleague.getByText(/· edited$/)).toBeVisible();
  });
});
