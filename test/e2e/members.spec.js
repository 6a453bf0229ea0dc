import { WORKSPACE_PATH } from '../../backend/domain/paths.js';
import { expect, getVisibleText, test, waitForMails } from './fixtures.js';

test('an invited member chooses a password and signs in with their role', async ({
  workspace,
  openApp,
  openDevice,
}) => {
  const email = `nia@${workspace.id}.example`;
  const { page } = await openApp('admin', '/members');
  await page.getByRole('button', { name: 'Invite a member' }).click();
  await page.getByLabel('Name').fill('Nia Novak');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Role: Technician' }).click();
  await page.getByRole('radio', { name: /^Sales/ }).click();
  await page.getByRole('button', { name: 'Send invite' }).click();

  const [invitation] = await waitForMails(email);
  const link = new URL(invitation.text.match(/http\S+/)[0]);
  link.searchParams.set('newPassword', 'nia-password');
  await fetch(link);
  const invitee = await openDevice();
  await invitee.page.goto('/more');
  await invitee.signIn({ email, password: 'nia-password' });

  await expect(invitee.page.getByText('Sales · Available')).toBeVisible();
});

test('restoring purchases shows the plan and the seats in use', async ({ openApp }) => {
  const { page } = await openApp('owner', '/members');

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText('7 of 12 seats in use')).toBeVisible();
});

test('a settings form asks before it loses input, and then saves it', async ({ workspace, openApp }) => {
  const { page } = await openApp('admin', '/workspace');
  await page.getByRole('button', { name: /^Hours and SLA/ }).click();
  await page.getByLabel('Urgent (hours)').fill('0,5');
  await page.getByRole('button', { name: 'Time zone: UTC' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('auckl');
  await page.getByRole('radio', { name: 'Pacific/Auckland' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getVisibleText(page, /5:00\sPM · Pacific\/Auckland/)).toBeVisible();
  expect((await workspace.get(WORKSPACE_PATH)).slaHours.urgent).toBe(0.5);
});
