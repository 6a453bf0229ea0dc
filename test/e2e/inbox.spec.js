import { ticketCommands } from '../../backend/domain/commands/tickets.js';
import { WORKSPACE_PATH } from '../../backend/domain/paths.js';
import { getReadMarkPath } from '../../backend/domain/tickets.js';
import { VIEWPORTS } from '../support/device.js';
import { openTicketByMail, seedTickets } from '../support/tickets.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { getButton } from './locators.js';

const getRow = (page, subject) =>
  page.getByRole('button').filter({ has: page.getByText(subject, { exact: true }) });
const getUnreadDot = (page, subject) => getRow(page, subject).getByRole('img', { name: 'Unread' });

async function swipeRow(page, subject, direction) {
  await getRow(page, subject).hover();
  const { x, y, width, height } = await getRow(page, subject).boundingBox();
  await page.mouse.down();
  await page.mouse.move(direction === 'right' ? x + width - 5 : x + 5, y + height / 2, { steps: 6 });
  await page.mouse.up();
}

async function longPressRow(page, subject) {
  await getRow(page, subject).hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
}

async function chooseView(page, name) {
  await page.getByRole('button', { name: /^Change view/ }).click();
  await page.getByRole('radio', { name }).click();
}

async function chooseMenuAction(page, name) {
  await getButton(page, 'More actions').click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

function addNetworkTag(workspace) {
  const tags = [{ id: 'network', name: 'Network', tone: 'blue' }];
  return workspace.transact(({ store }) => store.update(WORKSPACE_PATH, { tags }));
}

function expectTicket(workspace, ticketId, expectedFields) {
  return expect.poll(() => workspace.get(`tickets/${ticketId}`)).toMatchObject(expectedFields);
}

test('acceptance 01: a technician with no tickets sees "Nothing here" in Mine', async ({ openApp }) => {
  const { page } = await openApp('tech');
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(getButton(page, 'Change view: Mine')).toBeVisible();
  await expect(getVisibleText(page, 'Nothing here')).toBeVisible();
});

test('acceptance 02: swiping right moves an unassigned ticket to Mine', async ({ workspace, openApp }) => {
  const { ticketId } = await openTicketByMail(workspace, { subject: 'Printer jam' });
  const { page } = await openApp('tech', '/inbox?view=unassigned');

  await swipeRow(page, 'Printer jam', 'right');
  await expect(getVisibleText(page, 'Nothing here')).toBeVisible();
  await chooseView(page, 'Mine');
  await expect(getRow(page, 'Printer jam').getByLabel('Assigned to Tess Turner')).toBeVisible();
  await expectTicket(workspace, ticketId, { assigneeId: workspace.members.tech.id });
});

test('a take that a colleague won says who, and leaves nothing in the outbox', async ({
  workspace,
  openApp,
}) => {
  const [ticketId] = await seedTickets(workspace, [{ subject: 'Printer jam' }]);
  const { page, goOffline, goOnline } = await openApp('tech', '/inbox?view=all');
  await expect(getRow(page, 'Printer jam')).toBeVisible();

  await goOffline();
  await swipeRow(page, 'Printer jam', 'right');
  await expect(page.getByLabel('Assigned to Tess Turner')).toBeVisible();
  await workspace.run('tech2', ticketCommands.take, { ticketId, seenAssigneeId: null });
  await goOnline();

  await expect(page.getByText('Tom Tanaka already has #1001.')).toBeVisible();
  await expect(page.getByLabel('Assigned to Tom Tanaka')).toBeVisible();
  await expect(page.getByText('1 change needs your attention.')).toBeHidden();
});

test("a dispatcher clears the morning's queue", async ({ workspace, openApp }) => {
  const subjects = ['Server down', 'New starter', 'New leaver', 'Newsletter', 'Order toner'];
  await seedTickets(
    workspace,
    subjects.map((subject) => ({ subject })),
  );
  const { page } = await openApp('lead', '/inbox?view=unassigned');

  await test.step('assigns two tickets at once', async () => {
    await longPressRow(page, 'New starter');
    await page.getByRole('checkbox', { name: 'New leaver' }).click();
    await getButton(page, 'Assign').click();
    await page.getByRole('radio', { name: 'Tom Tanaka Available · 0 open' }).click();
    await expect(page.getByText('2 tickets assigned to Tom Tanaka')).toBeVisible();
    await expectTicket(workspace, 'ticket-2', { assigneeId: workspace.members.tech2.id });
  });

  await test.step('archives a newsletter', async () => {
    await getButton(page, 'Select tickets').click();
    await page.getByRole('checkbox', { name: 'Newsletter' }).click();
    await getButton(page, 'Archive').click();
    await expectTicket(workspace, 'ticket-3', { status: 'closed', archived: true });
  });

  await test.step('snoozes with a swipe, then changes the time', async () => {
    await swipeRow(page, 'Order toner', 'left');
    await getButton(page, 'Change').click();
    await page.getByRole('button', { name: 'In 4 hours' }).click();
    await expect(page.getByRole('tab', { name: 'Snoozed 1' })).toBeVisible();
    await expectTicket(workspace, 'ticket-4', { status: 'snoozed' });
  });

  await test.step('escalates and takes an outage', async () => {
    await getRow(page, 'Server down').click();
    await getButton(page, 'Priority: Normal').click();
    await page.getByRole('radio', { name: 'Urgent' }).click();
    await chooseMenuAction(page, 'Take');
    await expect(page.getByText('Lena Lowe changed the priority from Normal to Urgent')).toBeVisible();
    await expect(page.getByText('Lena Lowe took the ticket')).toBeVisible();
  });

  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'Nothing here')).toBeVisible();
});

test('my own changes leave no unread dot, and client mail leaves one that a colleague cannot clear', async ({
  workspace,
  openApp,
}) => {
  const { ticketId, sendFollowUp } = await openTicketByMail(workspace, { subject: 'Printer jam' });
  await addNetworkTag(workspace);
  const { page } = await openApp('tech', '/inbox?view=all');
  await expect(getUnreadDot(page, 'Printer jam')).toBeVisible();

  await getRow(page, 'Printer jam').click();
  await page.getByRole('tab', { name: 'Details' }).click();
  await page.getByRole('button', { name: /^Tags/ }).click();
  await page.getByRole('checkbox', { name: 'Network' }).click();
  await getButton(page, 'Done').click();
  await chooseMenuAction(page, 'Take');
  await expectTicket(workspace, ticketId, { tagIds: ['network'], assigneeId: workspace.members.tech.id });
  await getButton(page, 'Back').click();
  await expect(getRow(page, 'Printer jam')).toBeVisible();
  await expect(getUnreadDot(page, 'Printer jam')).toBeHidden();

  await sendFollowUp();
  await openApp('tech2', `/tickets/${ticketId}`);
  await expect
    .poll(() => workspace.get(getReadMarkPath(workspace.members.tech2.id, ticketId)))
    .not.toBeNull();
  await expect(getUnreadDot(page, 'Printer jam')).toBeVisible();
});

test('offline, my ticket is readable and closes, and newer client mail keeps it open', async ({
  workspace,
  openApp,
}) => {
  const text = 'Tray two jams on every page.';
  const { ticketId, sendFollowUp } = await openTicketByMail(workspace, { subject: 'Printer jam', text });
  await workspace.run('tech', ticketCommands.take, { ticketId, seenAssigneeId: null });
  const { page, goOffline, goOnline } = await openApp('tech', '/inbox');
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('/messages/')));

  await goOffline();
  await page.reload();
  await getRow(page, 'Printer jam').click();
  await expect(getVisibleText(page, text, { exact: true })).toBeVisible();
  await chooseMenuAction(page, 'Close ticket');
  await expect(getButton(page, 'Status: Closed')).toBeVisible();

  await sendFollowUp();
  await goOnline();
  await expect(page.getByText('#1001 Printer jam stays open: the client wrote again.')).toBeVisible();
  await getButton(page, 'OK').click();
  await expect(getButton(page, 'Status: Open')).toBeVisible();
});

test('undo brings an archived ticket back', async ({ workspace, openApp }) => {
  const [ticketId] = await seedTickets(workspace, [{ subject: 'Printer jam' }]);
  const { page } = await openApp('tech', '/inbox?view=all');

  await longPressRow(page, 'Printer jam');
  await getButton(page, 'Archive').click();
  await expect(getRow(page, 'Printer jam')).toBeHidden();
  await getButton(page, 'Undo').click();

  await expect(getRow(page, 'Printer jam')).toBeVisible();
  await expect
    .poll(() => workspace.list('ticketEvents'))
    .toContainEqual(expect.objectContaining({ type: 'restored' }));
  await expectTicket(workspace, ticketId, { status: 'open', archived: false });
});

test('a pin beyond the first page comes first, and Select all stops at 200', async ({
  workspace,
  openApp,
}) => {
  await seedTickets(workspace, [
    ...Array(205).fill({}),
    { subject: 'Oldest', pinnedBy: [workspace.members.lead.id] },
  ]);
  const { page } = await openApp('lead', '/inbox?view=unassigned');
  await expect(getRow(page, 'Oldest')).toBeInViewport();

  await getButton(page, 'Select tickets').click();
  await getButton(page, 'Select all').click();
  await expect(page.getByText('200 selected')).toBeVisible();
  await getButton(page, 'Status').click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(page.getByText('6 open tickets')).toBeVisible();
  await expectTicket(workspace, 'ticket-198', { status: 'closed' });
});

test('a tablet restores the last view and opens a ticket beside the list, read-only for a viewer', async ({
  workspace,
  openApp,
}) => {
  await openTicketByMail(workspace, { subject: 'Printer jam' });
  const { page } = await openApp('viewer', '/inbox', { viewport: VIEWPORTS.tablet });
  await chooseView(page, 'Needs reply');
  await page.reload();
  await expect(getButton(page, 'Change view: Needs reply')).toBeVisible();

  await getRow(page, 'Printer jam').click();
  await expect(page.getByRole('heading', { name: 'Printer jam' })).toBeVisible();
  await expect(getButton(page, 'Status: Open')).toBeHidden();
  await expect(getUnreadDot(page, 'Printer jam')).toBeHidden();
  await chooseMenuAction(page, 'Mark unread');
  await expect(getUnreadDot(page, 'Printer jam')).toBeVisible();
});
