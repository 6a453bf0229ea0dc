import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { EMULATOR_LOG_PATH } from '../../dev/stack/emulators.js';
import {
  CLIPBOARD_PERMISSIONS,
  dumpWorkspace,
  FIREWALL_SECRET,
  pressGuardedButton,
  readClipboard,
  seedSite,
} from '../support/site.js';
import { expect, getVisibleText, test } from './fixtures.js';
import { getButton } from './locators.js';

const CONTEXT_OPTIONS = { permissions: CLIPBOARD_PERMISSIONS };

test.beforeEach(({ workspace }) => seedSite(workspace));

async function importPasswordFile(page, text) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a CSV file' }).click(),
  ]);
  await fileChooser.setFiles({ name: 'passwords.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await page.getByRole('button', { name: 'Import 1 password' }).click();
  await expect(page.getByText('Import finished.')).toBeVisible();
}

test('acceptance 08: a failed check copies nothing, and a copied secret is gone after 61 seconds', async ({
  workspace,
  openApp,
}) => {
  const { page } = await openApp('tech', '/vault', CONTEXT_OPTIONS);
  await page.clock.install();
  await page.reload();
  await page.evaluate(() => navigator.clipboard.writeText('earlier text'));

  await pressGuardedButton(page, 'Copy the password', 'Fail');
  await expect(page.getByText('nothing was copied')).toBeVisible();
  expect(await readClipboard(page)).toBe('earlier text');
  expect((await workspace.list('vaultAccess')).map(({ action }) => action)).toEqual(['create']);

  await pressGuardedButton(page, 'Copy the password');
  await expect(page.getByText('Password copied')).toBeVisible();
  expect(await readClipboard(page)).toBe(FIREWALL_SECRET);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.clock.fastForward(61_000);

  await expect.poll(() => readClipboard(page)).toBe('');
});

test('a revealed password is masked again after a visit to another screen', async ({ openApp }) => {
  const { page } = await openApp('tech', '/passwords/admin');
  await pressGuardedButton(page, 'Reveal the password');
  await expect(page.getByText(FIREWALL_SECRET)).toBeVisible();

  await page.getByRole('button', { name: /^Practice firewall/ }).click();
  await expect(page.getByRole('heading', { name: 'Practice firewall' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Firewall admin' })).toBeVisible();
  expect(await page.getByText(FIREWALL_SECRET).count()).toBe(0);
});

test('a saved, imported, revealed and copied secret is in no device storage, document or log', async ({
  workspace,
  openApp,
}) => {
  const marker = `m${randomBytes(6).toString('hex')}`;
  const { page, context } = await openApp('admin', '/import/passwords', CONTEXT_OPTIONS);

  await importPasswordFile(page, `Title,Password\nImported,${marker}Imported\n`);
  await page.goto('/vault');
  await page.getByRole('button', { name: 'New password' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Saved');
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(`${marker}Saved`);
  await getButton(page, 'Save').click();

  for (const title of ['Saved', 'Imported']) {
    await page.getByRole('button', { name: title, exact: true }).click();
    await pressGuardedButton(page, `Reveal the password for ${title}`);
    await expect(getVisibleText(page, `${marker}${title}`)).toBeVisible();
    await pressGuardedButton(page, `Copy the password for ${title}`);
    await expect.poll(() => readClipboard(page)).toBe(`${marker}${title}`);
    await page.getByRole('button', { name: 'Back' }).click();
  }

  const readDeviceStorage = async () =>
    JSON.stringify([
      await context.storageState({ indexedDB: true }),
      await page.evaluate(() => ({ ...sessionStorage })),
    ]);
  await expect.poll(readDeviceStorage).toContain('Saved');
  await workspace.drainJobs();
  const textsBySource = {
    'device storage': await readDeviceStorage(),
    Firestore: await dumpWorkspace(workspace),
    'function log': await readFile(EMULATOR_LOG_PATH, 'utf8'),
  };
  expect(textsBySource.Firestore).toContain('secretCipher');
  expect(Object.keys(textsBySource).filter((source) => textsBySource[source].includes(marker))).toEqual([]);
});
