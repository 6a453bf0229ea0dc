import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

test('a copy of backend/ installs on its own and loads every module', async (context) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'rovedesk-backend-'));
  context.after(() => rm(directory, { recursive: true }));
  await cp('backend', directory, { recursive: true, filter: (source) => !source.includes('node_modules') });
  await cp('package-lock.json', path.join(directory, 'package-lock.json'));
  // Services load some libraries lazily, so index.js alone would not show a missing dependency.
  const servicePaths = (await readdir('backend/services', { recursive: true })).filter((name) =>
    name.endsWith('.js'),
  );
  const script = `${servicePaths.map((name) => `import './services/${name}';`).join('')}
    console.log(Object.keys(await import('./index.js')).join());`;

  execFileSync('npm', ['install', '--prefer-offline', '--ignore-scripts', '--no-audit'], { cwd: directory });
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: directory,
    encoding: 'utf8',
  });

  assert.equal(
    output.trim(),
    'api,clientPages,inboundMail,jobRunner,radarWebhook,sweep,unregisterDevice,vault',
  );
});
