import { clientCommands } from '../../backend/domain/commands/clients.js';
import { noteCommands } from '../../backend/domain/commands/notes.js';
import { searchCommands } from '../../backend/domain/commands/search.js';
import { deliverMail } from '../support/deliverMail.js';
import { buildLongChat, buildLongThread } from '../support/sampleMails.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { getButton } from './locators.js';

async function waitUntilIndexed(workspace, text) {
  await workspace.drainJobs();
  await expect
    .poll(async () => (await workspace.run('tech', searchCommands.query, { text })).groups)
    .not.toEqual([]);
}

test('a search leads through every match in mail, history and Team, and is remembered', async ({
  workspace,
  openApp,
}) => {
  const { ticketId } = await deliverMail(workspace, {
    messageId: 'first@alder.example',
    text: 'The Tóner light is on.',
  });
  await deliverMail(workspace, {
    inReplyTo: 'first@alder.example',
    text: 'Any news?\n\nOn 5 Jan 2027 at 09:00, Lee <lee@alder.example> wrote:\n> Did you order toner?',
  });
  await workspace.run('tech2', noteCommands.add, {
    id: 'note',
    ticketId,
    text: 'Spare toner is in the van.',
  });
  await workspace.run('tech', clientCommands.create, { id: 'shop', name: 'Toner Town' });
  for (const text of ['van', 'town']) await waitUntilIndexed(workspace, text);
  const { page } = await openApp('tech', '/search');

  await page.getByLabel('Search everything').fill('toner');
  await expect(page.getByRole('heading', { name: 'Clients' })).toBeVisible();
  await page.getByRole('button', { name: 'Mail from Dana Whitlock: The Tóner light is on.' }).click();

  await expect(page.getByText('1 of 3')).toBeVisible();
  await page.getByRole('button', { name: 'Next match' }).click();
  await expect(getVisibleText(page, 'Did you order toner?')).toBeInViewport();
  await page.getByRole('button', { name: 'Next match' }).click();
  await expect(page.getByText('3 of 3')).toBeVisible();
  await expect(getVisibleText(page, 'Spare toner is in the van.')).toBeInViewport();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByLabel('Search everything').clear();
  await expect(getButton(page, 'toner')).toBeVisible();
});

test('a match deep in a long thread or chat is scrolled to', async ({ workspace, openApp }) => {
  await workspace.seed({
    ...buildLongThread('long', 200),
    ...buildLongChat('long', 200, workspace.members.tech),
  });

  const { page } = await openApp('tech', '/tickets/long?highlight=137');

  await expect(page.getByText('Desk 137 is patched.')).toBeInViewport();
  await expect(page.getByText('1 of 3')).toBeVisible();
  await getButton(page, 'Previous match').click();
  await expect(page.getByText('Checked port 137.')).toBeInViewport();
});

test('offline, search covers what is on the device and says so', async ({ workspace, openApp }) => {
  await deliverMail(workspace);
  const { page, goOffline } = await openApp('tech', '/inbox?view=all');
  await expect(getVisibleText(page, 'Scanner is offline')).toBeVisible();

  await goOffline();
  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByLabel('Search everything').fill('whitl');

  await expect(page.getByText('Searching only what is saved on this device.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sender: Dana Whitlock' })).toBeVisible();
});
