import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assetCommands } from '../../backend/domain/commands/assets.js';
import { getLaunchOptions } from '../support/device.js';
import { extractQrModules, writeQrVideo } from '../support/fakeCamera.js';
import {
  CLIPBOARD_PERMISSIONS,
  FIREWALL_SECRET,
  pressGuardedButton,
  readClipboard,
  seedSite,
} from '../support/site.js';
import { expect, getVisibleText, test } from './fixtures.js';

const VIDEO_PATH = path.join(tmpdir(), `rovedesk-camera-${process.pid}.y4m`);
const launchOptions = getLaunchOptions();
launchOptions.args.push(
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  '--deny-permission-prompts',
);

test.use({ launchOptions });
test.beforeEach(({ workspace }) => seedSite(workspace));
test.afterAll(() => rm(VIDEO_PATH, { force: true }));

async function typeLabel(page, code) {
  await page.getByRole('textbox', { name: 'Type the label' }).fill(code);
  await page.getByRole('button', { name: 'Find' }).click();
}

test('acceptance 10: with the camera denied, scan shows the explanation and the manual field', async ({
  openApp,
}) => {
  const { page } = await openApp('tech', '/inventory');

  await page.getByRole('button', { name: 'Scan a label' }).click();

  await expect(page.getByText('Rovedesk needs the camera to read asset labels')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await typeLabel(page, 'ald-7');
  await expect(page.getByRole('heading', { name: 'Practice firewall' })).toBeVisible();
});

test('a printed label is scanned, and its password copied, in two taps and the check', async ({
  workspace,
  openApp,
}) => {
  const { base64 } = await workspace.run('tech', assetCommands.renderLabels, {
    paper: 'a4',
    assetId: 'firewall',
  });
  await writeQrVideo(VIDEO_PATH, extractQrModules(Buffer.from(base64, 'base64')));
  const { page, network } = await openApp('tech', '/inventory', {
    permissions: ['camera', ...CLIPBOARD_PERMISSIONS],
  });

  await page.getByRole('button', { name: 'Scan a label' }).click();
  await pressGuardedButton(page, 'Copy the password for Firewall admin');

  await expect.poll(() => readClipboard(page)).toBe(FIREWALL_SECRET);
  expect(network.externalUrls.filter((url) => url.includes('jsdelivr'))).toEqual([]);
});

test('an unknown label is not recognised, and can be registered', async ({ workspace, openApp }) => {
  const { page } = await openApp('tech', '/scan');

  await typeLabel(page, 'it/00 42');
  await expect(getVisibleText(page, 'Label not recognised')).toBeVisible();
  await page.getByRole('button', { name: 'Register this label' }).click();
  await page.getByRole('button', { name: 'Client: Choose' }).click();
  await page.getByRole('radio', { name: 'Alder Dental' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Spare switch');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Spare switch' })).toBeVisible();
  await expect
    .poll(() => workspace.list('assets'))
    .toContainEqual(expect.objectContaining({ label: 'IT/00 42', name: 'Spare switch' }));
});

test('offline, a label opens an asset that was seen, and another is not called unknown', async ({
  openApp,
}) => {
  const { page, goOffline } = await openApp('tech', '/inventory');
  await expect(page.getByText('Practice firewall')).toBeVisible();
  await page.getByRole('button', { name: 'Scan a label' }).click();
  await goOffline();

  await typeLabel(page, 'ALD-8');
  await expect(getVisibleText(page, 'ALD-8 opens as soon as you are connected')).toBeVisible();
  await page.getByRole('button', { name: 'Scan another' }).click();
  await typeLabel(page, 'ROVEDESK://label/ald-7');

  await expect(page.getByRole('heading', { name: 'Practice firewall' })).toBeVisible();
});
