import { readFile } from 'node:fs/promises';
import { describeSeenTickets, ticketCommands } from '../../backend/domain/commands/tickets.js';
import { timerCommands } from '../../backend/domain/commands/time.js';
import { getZonedDate, MINUTE_MS } from '../../backend/domain/dates.js';
import { addEntry, seedTimeFixtures, WORK_TYPE } from '../support/timeFixtures.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { getButton } from './locators.js';

const expectEntries = (workspace, entries) =>
  expect.poll(() => workspace.list('timeEntries')).toMatchObject(entries);

function startTimer(workspace, startedAt) {
  return workspace.run('tech', timerCommands.start, {
    entryId: 'timed',
    ticketId: 'printer',
    workType: WORK_TYPE,
    startedAt,
  });
}

/** Types `clockTime` into the time picker of the field `label`. The locale must have a 24-hour clock. */
async function pickTime(page, label, clockTime) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await getButton(page, 'toggle keyboard').click();
  for (const [index, digits] of clockTime.split(':').entries()) {
    const input = page.locator('input[maxlength="2"]').nth(index);
    await input.click(); // Focus reformats the value, which would undo the selection that `fill` makes.
    await input.fill(digits);
  }
  await getButton(page, 'OK').click();
}

test('acceptance 07: a timer shows on the lock screen, and stopping it there creates an entry', async ({
  workspace,
  openApp,
}) => {
  await seedTimeFixtures(workspace);
  const { page } = await openApp('tech', '/tickets/printer');
  await getButton(page, 'Start timer').click();

  await getButton(page, 'Lock the phone').click();
  const lockScreen = page.getByRole('dialog', { name: 'Lock screen' });
  await expect(lockScreen).toContainText('#1001 Printer jams');
  await expect(lockScreen.getByRole('timer')).toHaveText(/^0:(?!00:00)\d\d:\d\d$/);
  await getButton(lockScreen, 'Stop').click();

  await expect(lockScreen.getByRole('timer')).toBeHidden();
  await expectEntries(workspace, [{ ticketId: 'printer', minutes: 6, rate: '90.00' }]);
});

test('a timer started offline survives a restart, and is saved with its note', async ({
  workspace,
  openApp,
}) => {
  await seedTimeFixtures(workspace);
  const { page, goOffline, goOnline } = await openApp('tech', '/tickets/printer');
  await expect(getButton(page, 'Start timer')).toBeVisible();
  await goOffline();
  await getButton(page, 'Start timer').click();
  await expect(getButton(page, 'Stop')).toBeVisible();

  await page.reload();
  await getButton(page, 'Stop').click();
  await page.getByLabel('Note', { exact: true }).fill('Cleared the roller');
  await page.getByRole('switch', { name: 'Billable' }).click();
  await getButton(page, 'Done').click();
  await goOnline();

  await expectEntries(workspace, [{ note: 'Cleared the roller', billable: false, minutes: 6 }]);
});

test('a timer left on over a weekend stops and asks when the work ended', async ({ workspace, openApp }) => {
  await startTimer(await seedTimeFixtures(workspace), Date.parse('2026-06-05T16:00Z'));
  const { page } = await openApp('tech', '/time', { locale: 'en-GB' });

  await getButton(page, 'Stop').click();
  await expect(page.getByText('If you left it running, correct the end.')).toBeVisible();
  await pickTime(page, 'End', '16:40');
  await getButton(page, 'Done').click();

  await expectEntries(workspace, [{ date: '2026-06-05', minutes: 42 }]);
});

test('a timer on a ticket that a colleague closed can be stopped from Home', async ({
  workspace,
  openApp,
}) => {
  await seedTimeFixtures(workspace, { assigneeId: workspace.members.tech.id });
  await startTimer(workspace, Date.now() - 25 * MINUTE_MS);
  const { page } = await openApp('tech', '/home');
  await expect(getButton(page, /^My open tickets.* 1$/)).toBeVisible();
  const seenTickets = describeSeenTickets([await workspace.get('tickets/printer')]);
  await workspace.run('tech2', ticketCommands.setStatus, { ...seenTickets, status: 'closed' });
  await expect(getButton(page, /^My open tickets.* 0$/)).toBeVisible();

  await getButton(page, 'Stop timer').click();

  await expectEntries(workspace, [{ ticketId: 'printer', minutes: 30 }]);
});

test('Sunday 23:50 to 00:20 is one Sunday entry, marked as ending the next day', async ({
  workspace,
  openApp,
}) => {
  await seedTimeFixtures(workspace);
  await addEntry(workspace, {
    period: { start: Date.parse('2026-06-07T23:00Z'), end: Date.parse('2026-06-07T23:55Z') },
  });
  const { page } = await openApp('tech', '/time?date=2026-06-07', { locale: 'en-GB' });

  await getButton(page, 'Add time').click();
  await page.getByRole('radio', { name: 'Start and end' }).click();
  await pickTime(page, 'Start', '23:50');
  await pickTime(page, 'End', '00:20');
  await expect(page.getByText('This overlaps #1001 Printer jams')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: /^No ticket 30m.*23:50 – 0?0:20 next day/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Sun.*7 Jun: 1h 30m/ })).toBeVisible();
});

test('10 March picked in Los Angeles stays 10 March through an edit', async ({ workspace, openApp }) => {
  await seedTimeFixtures(workspace);
  const { page } = await openApp('tech', '/time?view=week&date=2026-03-12', {
    timezoneId: 'America/Los_Angeles',
  });
  await getButton(page, 'Add time').click();
  await page.getByRole('button', { name: 'Date:' }).click();
  await page.getByTestId('react-native-paper-dates-day-2026-2-10').click();
  await page.getByTestId('react-native-paper-dates-save').click();
  await page.getByLabel('Duration').fill('1h 30m');
  await getButton(page, 'Save').click();
  await expectEntries(workspace, [{ date: '2026-03-10', minutes: 90 }]);

  await page.getByRole('button', { name: 'No ticket' }).click();
  await expect(getButton(page, 'Date: Mar 10, 2026')).toBeVisible();
  await page.getByLabel('Duration').fill('0:45');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Tue, Mar 10')).toBeVisible();
  await expectEntries(workspace, [{ date: '2026-03-10', minutes: 45 }]);
});

test('an answered ticket is logged in one tap, and suggested again once that entry is deleted', async ({
  workspace,
  openApp,
}) => {
  const date = getZonedDate(Date.now(), 'UTC');
  await seedTimeFixtures(workspace, { repliedOn: [`${workspace.members.tech.id}_${date}`] });
  const { page } = await openApp('tech', `/time?date=${date}`);
  const suggestion = getButton(page, 'Log 15m on #1001 Printer jams');

  await suggestion.click();
  await expect(suggestion).toBeHidden();
  await expectEntries(workspace, [{ ticketId: 'printer', minutes: 15, date }]);

  await page.getByRole('button', { name: /^#1001 Printer jams/ }).click();
  await getButton(page, 'Delete entry').click();
  await getButton(page, 'Delete').click();
  await expect(suggestion).toBeVisible();
  await expectEntries(workspace, []);
});

test('a week is submitted, approved and reopened', async ({ workspace, openApp }) => {
  await addEntry(await seedTimeFixtures(workspace), { start: Date.parse('2026-06-02T09:00Z') });
  const { page } = await openApp('tech', '/time?view=week&date=2026-06-02');
  const { page: adminPage } = await openApp('admin', '/timesheets');

  await getButton(page, 'Submit week').click();
  await expect(getButton(page, 'Recall')).toBeVisible();

  await adminPage.getByRole('button', { name: 'Tess Turner' }).click();
  await getButton(adminPage, 'Approve').click();
  await expect(page.getByText('This week is approved.')).toBeVisible();

  await getButton(adminPage, 'Reopen').click();
  await adminPage.getByLabel('Reason').fill('Friday is missing');
  await getButton(adminPage, 'Reopen week').click();
  await expect(page.getByText('Adam Archer reopened this week: Friday is missing')).toBeVisible();
});

test('a week is exported as CSV', async ({ workspace, openApp }) => {
  await addEntry(await seedTimeFixtures(workspace), { start: Date.parse('2026-06-02T09:00Z') });
  const { page } = await openApp('tech', '/time?date=2026-06-02');

  await getButton(page, 'Export time').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('2026-06-02,Tess Turner,Cedar School');
});

test('an admin adds a tier and gives it a rate', async ({ workspace, openApp }) => {
  const { page } = await openApp('admin', '/workspace-settings/rates');
  const onSiteRates = page.getByRole('group', { name: 'On site' });
  await onSiteRates.getByLabel('Standard').fill('100');

  await getButton(page, 'Add tier').click();
  await page.getByLabel('Name').fill('Gold');
  await getButton(page, 'Add').click();
  await onSiteRates.getByLabel('Gold').fill('142,50');
  await getButton(page, 'Remove Remote support').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await workspace.get('settings/rates'))?.rates)
    .toEqual([
      { workType: 'On site', tier: 'Standard', rate: '100.00' },
      { workType: 'On site', tier: 'Gold', rate: '142.50' },
    ]);
});
