import { seedTickets } from '../support/tickets.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { getButton } from './locators.js';

const NOTE_TEXT = 'Rack key is with reception.';
const DRAFT_TEXT = 'Half a thought';

/** As the technician, offline: queues one note, leaves a draft, and opens More. */
async function queueNoteOffline(workspace, openApp) {
  await seedTickets(workspace, [{}]);
  const device = await openApp('tech', '/tickets/ticket-0');
  const { page } = device;
  await page.getByRole('tab', { name: 'Team' }).click();
  await device.goOffline();
  await page.getByRole('textbox').fill(NOTE_TEXT);
  await page.getByRole('button', { name: /^Send/ }).click();
  await expect(page.getByRole('textbox')).toBeEmpty();
  await page.getByRole('textbox').fill(DRAFT_TEXT);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();
  return device;
}

async function signOut(page, expectedTitle) {
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
  await getButton(page, 'Sign out').click();
  await expect(page.getByLabel('Work email')).toBeVisible();
}

test("the next member on a phone gets none of the last one's cache, drafts or queue", async ({
  workspace,
  openApp,
}) => {
  const { tech, tech2 } = workspace.members;
  await workspace.createLogin('tech2');
  const { page, goOnline, signIn } = await queueNoteOffline(workspace, openApp);
  await signOut(page, '1 change has not been sent');
  await goOnline();

  await page.goto('/tickets/ticket-0');
  await signIn(tech2);
  await page.getByRole('tab', { name: 'Team' }).click();

  await expect(page.getByRole('textbox')).toBeEmpty();
  await expect(page.getByText(NOTE_TEXT)).toBeHidden();
  expect(await workspace.list('tickets/ticket-0/notes')).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(`${tech.id}/cache/`);
});

test('unsent work is sent when its member signs in again', async ({ workspace, openApp }) => {
  const { page, goOnline, signIn } = await queueNoteOffline(workspace, openApp);
  await signOut(page, '1 change has not been sent');
  await goOnline();

  await signIn(workspace.members.tech);

  await expect
    .poll(() => workspace.list('tickets/ticket-0/notes'))
    .toMatchObject([{ text: NOTE_TEXT, authorId: workspace.members.tech.id }]);
});

test('a refused change shows its reason in the Outbox and can be discarded', async ({
  workspace,
  openApp,
}) => {
  const { page, goOnline } = await queueNoteOffline(workspace, openApp);
  const { transact } = await workspace.openScope();
  await transact(({ store }) => store.delete('tickets/ticket-0'));
  await getButton(page, 'View').click();
  await expect(getVisibleText(page, 'Waiting', { exact: true })).toBeVisible();

  await goOnline();
  await expect(getVisibleText(page, 'Failed', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, 'no longer exists').first()).toBeVisible();
  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();

  await expect(page.getByText('Everything is sent')).toBeVisible();
});
