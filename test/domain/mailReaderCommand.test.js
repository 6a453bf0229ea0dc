import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { buildRawMail } from '../support/buildMail.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../dev/scripts/readMail.js', import.meta.url));

const inputDirectory = await mkdtemp(path.join(tmpdir(), 'rovedesk-mail-'));
await writeFile(path.join(inputDirectory, 'valid.eml'), await buildRawMail({ subject: 'Scanner' }));
await writeFile(path.join(inputDirectory, 'note.txt'), 'Buy toner');
after(() => rm(inputDirectory, { recursive: true }));

function runCommand(...filePaths) {
  const env = { ...process.env, INIT_CWD: inputDirectory };
  return spawnSync(process.execPath, [SCRIPT_PATH, ...filePaths], { env, encoding: 'utf8' });
}

test('mail:read resolves a relative path against INIT_CWD', () => {
  const { status, stdout } = runCommand('valid.eml');
  assert.equal(status, 0);
  assert.equal(JSON.parse(stdout).subject, 'Scanner');
});

test('mail:read reports each unreadable file and prints the others', () => {
  const { status, stdout, stderr } = runCommand('missing.eml', 'note.txt', 'valid.eml');
  assert.equal(status, 1);
  assert.match(stderr, /^missing\.eml: No such file\nnote\.txt: Not an email.*\n$/);
  assert.equal(JSON.parse(stdout).subject, 'Scanner');
});
