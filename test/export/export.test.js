import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import '../../dev/environment.js';
import { PROJECT_ID } from '../../dev/project.js';

const MAX_IOS_BYTECODE_BYTES = 6_000_000;

function listBundleFiles(platform, extension) {
  const directory = `frontend/dist/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

before(() => execFileSync('npm', ['run', 'export'], { stdio: 'pipe' }));

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} release holds the app and nothing from dev/, test/ or the server`, () => {
    const sourceMaps = listBundleFiles(platform, '.map').map((file) => readFileSync(file, 'utf8'));
    const sources = sourceMaps.flatMap((text) => JSON.parse(text).sources);

    assert.ok(sources.includes('/frontend/src/startApp.jsx'));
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
