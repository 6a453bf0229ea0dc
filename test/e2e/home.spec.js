import { ticketCommands } from '../../backend/domain/commands/tickets.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { expect, getVisibleText, test } from './fixtures.js';

const getTabs = (page) => page.getByRole('tablist', { name: 'Sections' }).getByRole('tab');
const getPrefs = async (workspace, memberKey) =>
  (await workspace.get(`members/${workspace.members[memberKey].id}`)).prefs;

test('Home follows an assignment live, and its alert is marked read offline', async ({
  workspace,
  openApp,
}) => {
  await workspace.seed({ 'tickets/t1': buildTicket({ number: 1001, subject: 'Printer jam' }, Date.now()) });
  const { page, goOffline } = await openApp('tech', '/home');
  await expect(page.getByRole('button', { name: /^My open tickets.* 0$/ })).toBeVisible();

  await workspace.run('lead', ticketCommands.assign, {
    ticketIds: ['t1'],
    assigneeId: workspace.members.tech.id,
  });
  await expect(page.getByRole('button', { name: /^My open tickets.* 1$/ })).toBeVisible();
  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  await goOffline();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByText('Nothing unread')).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /^My open tickets.* 1$/ }).click();
  await expect(getVisibleText(page, 'Printer jam')).toBeVisible();
});

test('tabs, hidden sections and the start screen follow the member to another device', async ({
  workspace,
  openApp,
}) => {
  const { page } = await openApp('tech', '/preferences/customise');
  await page.getByRole('switch', { name: 'Time', exact: true }).click();
  await page.getByRole('button', { name: /^Start screen/ }).click();
  await page.getByRole('radio', { name: 'Home' }).click();
  await page.getByRole('button', { name: /^Tabs/ }).click();
  await page.getByRole('button', { name: 'Add Processes' }).click();
  await page.getByRole('button', { name: 'Move Processes up' }).click();
  await expect
    .poll(() => getPrefs(workspace, 'tech'))
    .toMatchObject({ tabs: ['inbox', 'home', 'processes', 'search'] });

  const otherDevice = await openApp('tech');

  await expect(otherDevice.page).toHaveURL('/home');
  await expect(getTabs(otherDevice.page)).toContainText(['Inbox', 'Home', 'Processes', 'Search', 'More']);
});

test("the member's time zone follows the device", async ({ workspace, openApp }) => {
  await openApp('tech', '/home', { timezoneId: 'Pacific/Auckland' });

  await expect.poll(() => getPrefs(workspace, 'tech')).toMatchObject({ timeZone: 'Pacific/Auckland' });
});
