import { chromium, expect } from '@playwright/test';
import express from 'express';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import '../../dev/environment.js';
import { PROJECT_ID } from '../../dev/project.js';
import { startHttpServer } from '../../dev/servers/listen.js';
import { getLaunchOptions } from '../support/device.js';

const MAX_IOS_BYTECODE_BYTES = 6_000_000;

function listBundleFiles(platform, extension) {
  const directory = `frontend/dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

// Built with no configuration, so that the bundle that a test starts cannot reach a real project.
const env = {
  ...process.env,
  EXPO_PUBLIC_FIREBASE_API_KEY: '',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: '',
  EXPO_NO_DOTENV: '1',
};
before(() => execFileSync('npm', ['run', 'export'], { env, stdio: 'pipe' }));

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} release holds the app and nothing from dev/, test/ or the server`, () => {
    const sourceMaps = listBundleFiles(platform, '.map').map((file) => readFileSync(file, 'utf8'));
    const sources = sourceMaps.flatMap((text) => JSON.parse(text).sources);

    assert.ok(sources.includes('/frontend/src/startApp.jsx'));
    assert.ok(sources.includes('/frontend/src/locales/en/index.js'));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|backend(?!\/domain))\//.test(source)),
      [],
    );
    assert.ok(sourceMaps.every((text) => !text.includes(PROJECT_ID)));
  });
}

test('the iOS bytecode is within its size budget', (context) => {
  const { size } = statSync(listBundleFiles('ios', '.hbc')[0]);

  context.diagnostic(`${size} bytes`);
  assert.ok(size <= MAX_IOS_BYTECODE_BYTES, `${size} bytes is over ${MAX_IOS_BYTECODE_BYTES}`);
});

test('the web release starts, and names its missing configuration', async (context) => {
  const { url, stop } = await startHttpServer(express().use(express.static('frontend/dist')));
  context.after(stop);
  const browser = await chromium.launch(getLaunchOptions());
  context.after(() => browser.close());
  const page = await browser.newPage();

  await page.goto(url);

  await page.getByText('Rovedesk hit a problem').waitFor();
  await expect(
    page.getByText('Missing configuration: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
  ).toBeVisible();
});
