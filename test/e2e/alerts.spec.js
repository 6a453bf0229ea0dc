import { HOUR_MS } from '../../backend/domain/dates.js';
import { createAlerts } from '../../backend/services/alerts.js';
import { receiveMail } from '../../backend/services/inbound/receiveMail.js';
import { PUSH_RELAY_URL } from '../../dev/standIns/serverPush.js';
import { buildRawMail } from '../support/buildMail.js';
import { openPath } from '../support/device.js';
import { expect, getVisibleText, test, waitForMails } from './fixtures.js';
import { getButton } from './locators.js';

const PUSH_TIMEOUT = { timeout: 45_000 };
const FIRESTORE_URL_PATTERN = '**/google.firestore.v1.Firestore/**';
const FIRST_MAIL_ID = 'first@alder.example';

const getNotification = (page) => page.getByRole('region', { name: 'Notification' });
const getClientAddress = (workspace) => `dana@client-${workspace.id}.example`;

async function fetchPushes(workspace, memberKey) {
  return (await fetch(`${PUSH_RELAY_URL}?memberId=${workspace.members[memberKey].id}`)).json();
}

async function turnOnNotifications(page, workspace) {
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect.poll(() => workspace.list('devices'), PUSH_TIMEOUT).toHaveLength(1);
}

async function signOut(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await getButton(page, 'Sign out').click();
  await expect(page.getByLabel('Work email')).toBeVisible();
}

function raiseAlerts(workspace, memberKey, alerts) {
  const defaults = { type: 'clientReplied', recipientIds: [workspace.members[memberKey].id] };
  return workspace.transact(async (context) => {
    for (const alert of alerts) await createAlerts(context, { ...defaults, ...alert });
  });
}

async function deliverMail(workspace, fields) {
  const rawMail = await buildRawMail({ from: getClientAddress(workspace), ...fields });
  return (await receiveMail(await workspace.openScope(), rawMail)).ticketId;
}

const deliverClientReply = (workspace, text) => deliverMail(workspace, { inReplyTo: FIRST_MAIL_ID, text });

/** Returns a lead's device with notifications on, and the id of an unassigned ticket. */
async function openLeadDevice({ workspace, openApp }) {
  const ticketId = await deliverMail(workspace, { messageId: FIRST_MAIL_ID });
  const device = await openApp('lead', '/alerts');
  await expect.poll(() => workspace.list('jobs'), PUSH_TIMEOUT).toEqual([]);
  await turnOnNotifications(device.page, workspace);
  return { ...device, ticketId };
}

test('acceptance 09: in quiet hours with bypass only the urgent alert is delivered', async ({
  workspace,
  openApp,
}) => {
  const memberPath = `members/${workspace.members.tech.id}`;
  const [quietStart, quietEnd] = [-HOUR_MS, HOUR_MS].map((offsetMs) =>
    new Date(Date.now() + offsetMs).toISOString().slice(11, 16),
  );
  await workspace.transact(({ store }) =>
    store.update(memberPath, { prefs: { quietStart, quietEnd, urgentBypass: false } }),
  );
  const { page } = await openApp('tech', '/alerts');
  await turnOnNotifications(page, workspace);
  await page.getByRole('button', { name: 'Alert settings' }).click();
  await page.getByRole('switch', { name: 'Let urgent alerts through' }).click();
  await page.getByRole('button', { name: /^Quiet hours/ }).click();
  await page.getByRole('switch', { name: 'Use quiet hours' }).click();
  await expect.poll(async () => (await workspace.get(memberPath)).prefs.quietDays?.length).toBe(7);

  await raiseAlerts(workspace, 'tech', [
    { title: 'Toner is low' },
    { title: 'Server is down', urgent: true },
  ]);

  await expect(getNotification(page)).toContainText('Server is down', PUSH_TIMEOUT);
  expect((await fetchPushes(workspace, 'tech')).map(({ title }) => title)).toEqual(['Server is down']);
  await getNotification(page).getByText('Server is down').click();
  await expect(getVisibleText(page, 'Toner is low')).toBeVisible();
});

test('a reply typed on a notification with no signal is mailed on reconnect', async ({
  workspace,
  openApp,
}) => {
  const { page, goOffline, goOnline, ticketId } = await openLeadDevice({ workspace, openApp });
  await deliverClientReply(workspace, 'Any news?');
  await getNotification(page).getByRole('button', { name: 'Reply', exact: true }).click(PUSH_TIMEOUT);
  await goOffline();

  await getNotification(page).getByLabel('Email the client').fill('On my way.');
  await getNotification(page).getByRole('button', { name: 'Send', exact: true }).click();
  await expect(getVisibleText(page, '1 change is waiting')).toBeVisible();
  await goOnline();

  const [mail] = await waitForMails(getClientAddress(workspace));
  expect(mail.text).toContain('On my way.');
  expect((await workspace.get(`tickets/${ticketId}`)).needsReply).toBe(false);
});

test('Take and Snooze on a notification change the ticket', async ({ workspace, openApp }) => {
  const { page, ticketId } = await openLeadDevice({ workspace, openApp });
  const getTicket = () => workspace.get(`tickets/${ticketId}`);

  await deliverClientReply(workspace, 'Any news?');
  await getNotification(page).getByRole('button', { name: 'Take' }).click(PUSH_TIMEOUT);
  await expect.poll(getTicket).toMatchObject({ assigneeId: workspace.members.lead.id });

  await deliverClientReply(workspace, 'Tomorrow is fine.');
  await getNotification(page).getByRole('button', { name: 'Snooze' }).click(PUSH_TIMEOUT);
  await expect.poll(getTicket).toMatchObject({ status: 'snoozed' });
});

test('a tap after the listener has dropped opens the ticket with its new mail', async ({
  workspace,
  openApp,
}) => {
  const { page, goOffline, goOnline, ticketId } = await openLeadDevice({ workspace, openApp });
  await openPath(page, `/tickets/${ticketId}`);
  await expect(getVisibleText(page, 'The scanner at reception')).toBeVisible();
  await openPath(page, '/more');
  await goOffline();
  await page.route(FIRESTORE_URL_PATTERN, (route) => route.abort());
  await deliverClientReply(workspace, 'Now it is smoking.');
  await goOnline();
  await expect(getNotification(page)).toContainText('Now it is smoking.', PUSH_TIMEOUT);
  await page.unroute(FIRESTORE_URL_PATTERN);

  await getNotification(page).getByText('Now it is smoking.').click();

  await expect(page).toHaveURL(`/tickets/${ticketId}`);
  await expect(getNotification(page)).toBeHidden();
  await expect(getVisibleText(page, 'Now it is smoking.')).toBeVisible();
});

test('a tap that starts the app opens the ticket with its new mail', async ({ workspace, openApp }) => {
  const ticketId = await deliverMail(workspace, { messageId: FIRST_MAIL_ID });
  const { page } = await openApp('lead', `/tickets/${ticketId}`);
  await expect(getVisibleText(page, 'The scanner at reception')).toBeVisible();
  const findPush = async () =>
    (await fetchPushes(workspace, 'lead')).find(({ body }) => body.includes('smoking'));
  await page.goto('about:blank');
  await deliverClientReply(workspace, 'Now it is smoking.');
  await expect.poll(findPush, PUSH_TIMEOUT).toBeDefined();

  await page.goto(`/#${new URLSearchParams({ launchAlert: JSON.stringify(await findPush()) })}`);

  await expect(page).toHaveURL(new RegExp(`/tickets/${ticketId}`));
  await expect(getVisibleText(page, 'Now it is smoking.')).toBeVisible();
});

test("after an offline sign-out, the next member sees none of the first one's alerts", async ({
  workspace,
  openApp,
}) => {
  await workspace.createLogin('tech2');
  const { page, goOffline, goOnline, signIn } = await openApp('tech', '/alerts');
  await turnOnNotifications(page, workspace);
  await goOffline();
  await signOut(page);
  await raiseAlerts(workspace, 'tech', [{ title: 'For Tess' }]);
  await expect.poll(() => fetchPushes(workspace, 'tech'), PUSH_TIMEOUT).toHaveLength(1);

  await goOnline();
  await expect.poll(() => workspace.list('devices'), PUSH_TIMEOUT).toEqual([]);
  await signIn(workspace.members.tech2);
  await expect
    .poll(() => workspace.list('devices'))
    .toMatchObject([{ memberId: workspace.members.tech2.id }]);
  await raiseAlerts(workspace, 'tech2', [{ title: 'For Tom' }]);

  await expect(getNotification(page)).toContainText('For Tom', PUSH_TIMEOUT);
  await getNotification(page).getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText('For Tess')).toBeHidden();
});
