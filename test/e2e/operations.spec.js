import { buildClient } from '../../backend/domain/clients.js';
import { checklistCommands } from '../../backend/domain/commands/checklists.js';
import { buildRadarRequest } from '../support/operations.js';
import { expect, getVisibleText, test } from './fixtures.js';

test.beforeEach(({ workspace }) =>
  workspace.seed({ 'clients/alder': buildClient({ name: 'Alder Dental' }) }),
);

test('a monitoring alert is acknowledged and made into a ticket', async ({ workspace, openApp }) => {
  const { page } = await openApp('tech', '/radar');
  await expect(page.getByText('All clear')).toBeVisible();
  const event = { client: 'Alder Dental', asset: 'FS01', condition: 'Disk full', summary: 'C: is 99% full.' };
  const { url, ...request } = buildRadarRequest(workspace, event);
  await fetch(url, request);

  await page.getByRole('button', { name: /Disk full/ }).click();
  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(page.getByText('Acknowledged by Tess Turner')).toBeVisible();
  await page.getByRole('button', { name: 'Make a ticket' }).click();

  await expect(getVisibleText(page, '#1001').first()).toBeVisible();
  await expect(getVisibleText(page, 'C: is 99% full.')).toBeVisible();
  expect(await workspace.list('tickets')).toMatchObject([{ subject: 'Disk full: FS01', clientId: 'alder' }]);
});

test("a checklist from a new template keeps an offline tick and a colleague's", async ({
  workspace,
  openApp,
}) => {
  const { page, goOffline, goOnline } = await openApp('tech', '/processes');
  await page.getByRole('tab', { name: 'Templates' }).click();
  await page.getByRole('button', { name: 'New template' }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Leaver');
  await page.getByRole('textbox', { name: 'Step 1' }).fill('Block sign-in');
  await page.getByRole('button', { name: 'Add a step' }).click();
  await page.getByRole('textbox', { name: 'Step 2' }).fill('Collect the laptop');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Start a checklist' }).click();
  await page.getByRole('button', { name: 'For a client' }).click();
  await page.getByRole('radio', { name: 'Alder Dental' }).click();
  await expect.poll(() => workspace.list('checklists')).toHaveLength(1);
  const [{ id: checklistId }] = await workspace.list('checklists');

  await goOffline();
  await page.getByRole('checkbox', { name: 'Block sign-in' }).click();
  await expect(getVisibleText(page, '1 of 2 done')).toBeVisible();
  await workspace.run('tech2', checklistCommands.tick, {
    checklistId,
    itemIndex: 1,
    done: true,
    tickedAt: Date.now(),
  });
  await goOnline();

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Tess Turner/, /Tom Tanaka/]);
  await expect.poll(() => workspace.get(`checklists/${checklistId}`)).toMatchObject({ status: 'complete' });
});
