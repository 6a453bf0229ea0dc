import { clientCommands } from '../../backend/domain/commands/clients.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { getButton, getButtonContaining } from './locators.js';

test('an offline ticket with a new contact and 12 minutes is numbered on reconnect', async ({
  workspace,
  openApp,
}) => {
  await workspace.run('tech', clientCommands.create, { id: 'alder', name: 'Alder Dental', tier: 'Standard' });
  const { page, goOffline, goOnline } = await openApp('tech', '/tickets/new?clientId=alder');
  await expect(page.getByRole('button', { name: 'Client: Alder Dental' })).toBeVisible();
  await goOffline();

  await page.getByRole('button', { name: /^Contact:/ }).click();
  await page.getByRole('button', { name: 'New contact' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Noel Marsh');
  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Wi-Fi drops in room 2');
  await page.getByRole('textbox', { name: 'Details' }).fill('Moved the access point.');
  await page.getByRole('checkbox', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('12');
  await page.getByRole('button', { name: 'Create ticket' }).click();
  await expect(page.getByRole('heading', { name: 'Wi-Fi drops in room 2' })).toBeVisible();
  await getButton(page, 'Reply').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await goOnline();

  await expect(getVisibleText(page, '#1001 · Wi-Fi drops in room 2')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '#1001 · Alder Dental')).toBeVisible();
  const [contact] = await workspace.list('contacts');
  expect(await workspace.list('tickets')).toMatchObject([{ number: 1001, contactIds: [contact.id] }]);
  expect(await workspace.list('timeEntries')).toMatchObject([{ ticketNumber: 1001, minutes: 12 }]);
});

test("the client picker adds a workspace's first client, and the form keeps its text", async ({
  openApp,
}) => {
  const { page } = await openApp('tech', '/tickets/new');
  await page.getByRole('textbox', { name: 'Subject' }).fill('Wi-Fi drops in room 2');

  await getButton(page, /^Client:/).click();
  await getButton(page, 'New client').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Alder Dental');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Alder Dental' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, /^Client:/).click();
  await page.getByRole('radio', { name: 'Alder Dental' }).click();

  await expect(getButtonContaining(page, 'Client: Alder Dental')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('Wi-Fi drops in room 2');
});
