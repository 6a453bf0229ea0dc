import { readFile } from 'node:fs/promises';
import { buildClient } from '../../backend/domain/clients.js';
import { expect, test } from './fixtures.js';

const MARKER_SECRET = 'marker-4Zk9';

test.beforeEach(({ workspace }) =>
  workspace.seed({ 'clients/alder': buildClient({ name: 'Alder Dental', tier: 'Standard' }) }),
);

async function chooseFile(page, content) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a CSV|another) file/ }).click(),
  ]);
  await fileChooser.setFiles({ name: 'records.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test('assets are previewed with their errors, imported, and not doubled by a second run', async ({
  workspace,
  openApp,
}) => {
  const text =
    '\uFEFFAsset list\n\nWARRANTY;name;Company\n03/04/2031;Reception PC;Alder Dental\n;Printer;Nobody Ltd\n';
  const { page } = await openApp('admin', '/import');
  await page.getByRole('button', { name: 'Import assets' }).click();

  await chooseFile(page, text);
  await page.getByRole('button', { name: 'Apr 3, 2031' }).click();
  await expect(page.getByText('Row 5, Company')).toBeVisible();
  await page.getByRole('button', { name: 'Import 1 asset' }).click();
  await expect(page.getByRole('group', { name: 'Added: 1' })).toBeVisible();

  await chooseFile(page, text);
  await page.getByRole('button', { name: 'Apr 3, 2031' }).click();
  await expect(page.getByText('This file has nothing new to import.')).toBeVisible();
  expect(await workspace.list('assets')).toMatchObject([{ name: 'Reception PC', warrantyEnd: '2031-04-03' }]);
});

test('an interrupted password import keeps the secret off the screen and the device, then completes', async ({
  workspace,
  openApp,
}) => {
  const { page, context, goOffline, goOnline } = await openApp('admin', '/import/passwords');
  const importButton = page.getByRole('button', { name: 'Import 1 password' });
  await chooseFile(page, `name,login_username,login_password\nRouter,admin,${MARKER_SECRET}`);
  await expect(importButton).toBeVisible();

  await goOffline();
  await importButton.click();
  await expect(page.getByText('The import was interrupted.')).toBeVisible();
  expect(await page.content()).not.toContain(MARKER_SECRET);
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toContain(MARKER_SECRET);

  await goOnline();
  await expect(page.getByText('You are offline')).toHaveCount(0);
  await importButton.click();
  await expect(page.getByText('Import finished.')).toBeVisible();
  expect(await workspace.list('vaultEntries')).toMatchObject([{ title: 'Router' }]);
});

test('clients are exported as CSV', async ({ openApp }) => {
  const { page } = await openApp('admin', '/import');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export clients' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Alder Dental,Standard');
});
