import { buildAsset } from '../../backend/domain/assets.js';
import { assetCommands } from '../../backend/domain/commands/assets.js';
import { receiveMail } from '../../backend/services/inbound/receiveMail.js';
import { buildRawMail } from '../support/buildMail.js';
import { seedSite } from '../support/site.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { getButton } from './locators.js';

test.beforeEach(({ workspace }) => seedSite(workspace));

test('a client and its contact made offline show at once and reach the server', async ({
  workspace,
  openApp,
}) => {
  const { page, goOffline, goOnline } = await openApp('sales', '/clients');
  await expect(page.getByText('Alder Dental')).toBeVisible();
  await goOffline();

  await getButton(page, 'New client').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Birch Legal');
  await page.getByRole('textbox', { name: 'Mail domains' }).fill('Birch.example');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Birch Legal' })).toBeVisible();
  await expect(getVisibleText(page, /^No tickets/)).toBeVisible();
  await getButton(page, 'New contact').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Kim Osei');
  await page.getByRole('textbox', { name: 'Phone' }).fill('202 555 0121');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'Call Kim Osei' })).toBeVisible();
  await goOnline();

  await expect
    .poll(() => workspace.list('contacts'))
    .toContainEqual(expect.objectContaining({ name: 'Kim Osei', clientName: 'Birch Legal' }));
});

test('an unknown sender is filed as a contact from the ticket', async ({ workspace, openApp }) => {
  const rawMail = await buildRawMail({ from: 'Pat Lee <pat@home.example>' });
  const { ticketId } = await receiveMail(await workspace.openScope(), rawMail);
  const { page } = await openApp('tech', `/tickets/${ticketId}`);

  await getButton(page, 'Add contact').click();
  await getButton(page.getByRole('dialog'), 'Client: Choose').click();
  await page.getByRole('radio', { name: 'Alder Dental' }).click();
  await getButton(page.getByRole('dialog'), 'Add contact').click();

  await expect.poll(() => workspace.get(`tickets/${ticketId}`)).toMatchObject({ clientId: 'alder' });
  const { contactIds } = await workspace.get(`tickets/${ticketId}`);
  expect(await workspace.get(`contacts/${contactIds[0]}`)).toMatchObject({
    name: 'Pat Lee',
    email: 'pat@home.example',
  });
});

test('a label link leads to a ticket and a running timer with no typing', async ({ workspace, openApp }) => {
  const { page } = await openApp('tech', '/label/ALD-7');

  await getButton(page, 'New ticket for this asset').click();
  await getButton(page, 'Create ticket').click();
  await getButton(page, 'Start timer').click();

  await expect.poll(() => workspace.list('timers')).toHaveLength(1);
  expect(await workspace.list('tickets')).toMatchObject([{ assetIds: ['firewall'], clientId: 'alder' }]);
});

test('a warranty picked as 10 March in Los Angeles is 10 March everywhere', async ({
  workspace,
  openApp,
}) => {
  await workspace.run('tech', assetCommands.update, {
    id: 'firewall',
    changes: { warrantyEnd: '2041-03-20' },
  });
  const { page } = await openApp('tech', '/asset/firewall', { timezoneId: 'America/Los_Angeles' });

  await getButton(page, 'More actions').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Warranty ends: Mar 20, 2041').click();
  await page.getByTestId('react-native-paper-dates-day-2041-2-10').click();
  await page.getByTestId('react-native-paper-dates-save').click();
  await expect(page.getByTestId('react-native-paper-dates-save')).toBeHidden();
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Ends Mar 10, 2041')).toBeVisible();
  await expect.poll(() => workspace.get('assets/firewall')).toMatchObject({ warrantyEnd: '2041-03-10' });
});

test('the list finds an asset beyond its first page by its serial number', async ({ workspace, openApp }) => {
  const fillers = Array.from({ length: 200 }, (_, index) => [
    `assets/a${index}`,
    buildAsset(
      { clientId: 'alder', name: `Access point ${index}`, label: `T-${index}` },
      { name: 'Alder Dental' },
    ),
  ]);
  await workspace.seed(Object.fromEntries(fillers));
  await workspace.run('tech', assetCommands.update, { id: 'firewall', changes: { serial: 'FGT60FTK22' } });
  await expect.poll(() => workspace.list('jobs')).toEqual([]);
  const { page } = await openApp('tech', '/inventory');

  await page.getByRole('textbox', { name: 'Search name, label or serial' }).fill('fgt60');

  await expect(page.getByText('Practice firewall')).toBeVisible();
});

test('sales see an asset without its passwords', async ({ openApp }) => {
  const { page } = await openApp('sales', '/asset/firewall');

  await expect(page.getByText('Dana Whitlock')).toBeVisible();
  await expect(page.getByText(/Passwords|Firewall admin/)).toBeHidden();
});
