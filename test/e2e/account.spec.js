import { memberCommands } from '../../backend/domain/commands/members.js';
import { expect, getVisibleText, test, waitForMails } from './fixtures.js';
import { getButton } from './locators.js';

const UNINVITED_MESSAGE = 'Ask your workspace owner for an invite';

async function requestMailedLink(page, email, buttonName) {
  await page.goto('/');
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: buttonName }).click();
  const [mail] = await waitForMails(email);
  return mail.text.match(/http\S+/)[0];
}

const getMoreTab = (page) => page.getByRole('tab', { name: 'More' });

test('a wrong password is explained and the address is kept', async ({ workspace, openDevice }) => {
  await workspace.createLogin('tech');
  const { page, signIn } = await openDevice();
  await page.goto('/');

  await signIn({ email: workspace.members.tech.email, password: 'incorrect' });

  await expect(page.getByText('That email and password do not match.')).toBeVisible();
  await expect(page.getByLabel('Work email')).toHaveValue(workspace.members.tech.email);
});

test('an account with no invite is signed out and told whom to ask', async ({ workspace, openDevice }) => {
  const login = { email: `stranger@${workspace.id}.example`, password: 'stranger-password' };
  await workspace.services.auth.createUser(login);
  const { page, signIn } = await openDevice();
  await page.goto('/');

  await signIn(login);

  await expect(page.getByText(UNINVITED_MESSAGE)).toBeVisible();
});

test('an email link signs in on the device that asked for it', async ({ workspace, openDevice }) => {
  await workspace.createLogin('tech');
  const { page } = await openDevice();

  await page.goto(await requestMailedLink(page, workspace.members.tech.email, 'Email me a sign-in link'));

  await expect(getMoreTab(page)).toBeVisible();
});

test('an email link opened on another device asks for the address', async ({ workspace, openDevice }) => {
  const { email } = workspace.members.tech;
  await workspace.createLogin('tech');
  const link = await requestMailedLink((await openDevice()).page, email, 'Email me a sign-in link');
  const { page } = await openDevice();

  await page.goto(link);
  await expect(page.getByText('Confirm your email')).toBeVisible();
  await page.getByLabel('Work email').fill(email);
  await getButton(page, 'Sign in').click();

  await expect(getMoreTab(page)).toBeVisible();
});

test('a password reset link sets a password that signs in', async ({ workspace, openDevice }) => {
  const { email } = workspace.members.tech;
  await workspace.createLogin('tech');
  const { page, signIn } = await openDevice();
  const link = new URL(await requestMailedLink(page, email, 'Forgot password?'));

  link.searchParams.set('newPassword', 'a-new-password');
  await fetch(link);
  await signIn({ email, password: 'a-new-password' });

  await expect(getMoreTab(page)).toBeVisible();
});

test('the session resumes after a restart with no connection', async ({ openApp }) => {
  const { page, goOffline } = await openApp('tech', '/more');
  await expect(page.getByText('Tess Turner')).toBeVisible();

  await goOffline();
  await page.reload();

  await expect(page.getByText('Tess Turner')).toBeVisible();
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
});

test('a demoted member loses a section while the app is open', async ({ workspace, openApp }) => {
  const { page } = await openApp('tech', '/more');
  await expect(page.getByRole('button', { name: /^Vault/ })).toBeVisible();

  await workspace.run('owner', memberCommands.setRole, {
    memberId: workspace.members.tech.id,
    role: 'viewer',
  });

  await expect(page.getByText('Viewer · Available')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Vault/ })).toBeHidden();
});

test('a removed member is signed out while the app is open', async ({ workspace, openApp }) => {
  const { page } = await openApp('tech', '/more');
  await expect(page.getByText('Tess Turner')).toBeVisible();

  await workspace.run('owner', memberCommands.remove, { memberId: workspace.members.tech.id });

  await expect(page.getByText(UNINVITED_MESSAGE)).toBeVisible();
});
