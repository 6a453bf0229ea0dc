import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { vaultCommands } from '../../backend/domain/commands/vault.js';
import { queryVaultAccess } from '../../backend/domain/queries/vault.js';
import { createVaultCipher } from '../../backend/services/vault/cipher.js';
import { startTestBackend } from '../support/backend.js';
import { dumpWorkspace, FIREWALL_SECRET, seedSite } from '../support/site.js';

// The SHA-1 key of the test vectors in RFC 6238, in base32.
const TOTP_KEY = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
const [FIRST_KEY, SECOND_KEY] = [randomBytes(32), randomBytes(32)].map((key) => key.toString('base64'));
const ROTATING_RING = { activeKeyId: 'second', keys: { first: FIRST_KEY, second: SECOND_KEY } };
const ROTATED_RING = { activeKeyId: 'second', keys: { second: SECOND_KEY } };

const backend = await startTestBackend();
let keyRing;
let workspace;

async function createSeededWorkspace() {
  const settings = { ...backend.services.settings, getVaultKeyRing: () => keyRing };
  return seedSite(await backend.createWorkspace({}, { settings }));
}

beforeEach(async () => {
  keyRing = { activeKeyId: 'first', keys: { first: FIRST_KEY } };
  workspace = await createSeededWorkspace();
});

const createEntry = (fields) =>
  workspace.run('tech', vaultCommands.create, { id: 'new', title: 'New', secret: 'other', ...fields });
const updateEntry = (fields) =>
  workspace.run('tech', vaultCommands.update, { id: 'admin', title: 'Firewall admin', ...fields });
const decryptField = (input, options) =>
  workspace.run(
    'tech',
    vaultCommands.decrypt,
    { id: 'admin', field: 'secret', action: 'reveal', ...input },
    options,
  );

test('sales and viewers can run no vault command', async () => {
  for (const memberKey of ['sales', 'viewer']) {
    for (const command of Object.values(vaultCommands)) {
      await assert.rejects(workspace.run(memberKey, command, {}), { code: 'forbidden' });
    }
  }
});

test('a lead cannot manage encryption keys', async () => {
  for (const command of [vaultCommands.getKeyUsage, vaultCommands.reencrypt]) {
    await assert.rejects(workspace.run('lead', command, {}), { code: 'forbidden' });
  }
});

test('a password is returned exactly as saved, with its spaces and symbols', async () => {
  const secret = ' pä"ss\\word 🔑\n';
  await createEntry({ secret });

  assert.deepEqual(await decryptField({ id: 'new' }), { value: secret });
});

test('no document holds a password or a TOTP key after saving, editing and decrypting', async () => {
  await updateEntry({ secret: 'markersecret', totp: TOTP_KEY });
  await decryptField();
  await decryptField({ field: 'totp', action: 'copy' });
  await workspace.drainJobs();

  assert.doesNotMatch(
    await dumpWorkspace(workspace),
    new RegExp(`markersecret|${FIREWALL_SECRET}|${TOTP_KEY}`, 'i'),
  );
});

test('a decryption is logged with its member and action', async () => {
  await workspace.run('lead', vaultCommands.decrypt, { id: 'admin', field: 'secret', action: 'copy' });

  const accesses = await workspace.find(queryVaultAccess({ memberId: workspace.members.lead.id }));
  assert.deepEqual(
    accesses.map(({ action, entryTitle }) => [action, entryTitle]),
    [['copy', 'Firewall admin']],
  );
});

test('a repeated command id is logged again', async () => {
  await decryptField({}, { id: 'repeated' });
  await decryptField({}, { id: 'repeated' });

  assert.equal((await workspace.list('vaultAccess')).filter(({ action }) => action === 'reveal').length, 2);
});

test('a ciphertext copied to another entry does not decrypt', async () => {
  await createEntry();
  await workspace.seed({ 'vaultSecrets/new': await workspace.get('vaultSecrets/admin') });

  await assert.rejects(decryptField({ id: 'new' }), { code: 'undecryptable' });
});

test('a ciphertext copied from another workspace does not decrypt', async () => {
  const otherWorkspace = await createSeededWorkspace();
  await workspace.seed({ 'vaultSecrets/admin': await otherWorkspace.get('vaultSecrets/admin') });

  await assert.rejects(decryptField(), { code: 'undecryptable' });
});

test('an altered ciphertext does not decrypt', async () => {
  const bytes = Buffer.from((await workspace.get('vaultSecrets/admin')).secretCipher, 'base64');
  bytes[25] ^= 1;
  await workspace.seed({ 'vaultSecrets/admin': { keyId: 'first', secretCipher: bytes.toString('base64') } });

  await assert.rejects(decryptField(), { code: 'undecryptable' });
});

test('an edit with an empty password keeps the stored one', async () => {
  await updateEntry({ title: 'Renamed', secret: '', totp: TOTP_KEY });

  assert.equal((await decryptField()).value, FIREWALL_SECRET);
});

test('a new password keeps the one-time code', async () => {
  await updateEntry({ totp: TOTP_KEY });

  await updateEntry({ secret: 'changed' });

  assert.equal((await decryptField({ field: 'totp' }, { now: 59_000 })).value, '287082');
});

test('a removed one-time code cannot be read', async () => {
  await updateEntry({ totp: TOTP_KEY });

  await updateEntry({ removeTotp: true });

  await assert.rejects(decryptField({ field: 'totp' }), { code: 'not-found' });
});

for (const [description, totp, value, nextValue] of [
  ['a spaced lower-case key', TOTP_KEY.toLowerCase().replace(/..../g, '$& '), '287082', '359152'],
  ['an otpauth link', `otpauth://totp/Alder:root?secret=${TOTP_KEY}&digits=8`, '94287082', '37359152'],
]) {
  test(`${description} gives the standard one-time codes`, async () => {
    await updateEntry({ totp });

    assert.deepEqual(await decryptField({ field: 'totp' }, { now: 59_000 }), {
      value,
      nextValue,
      validForMs: 1000,
    });
  });
}

test('an unusable TOTP link is refused on its field', async () => {
  await assert.rejects(createEntry({ totp: `otpauth://totp/a?secret=${TOTP_KEY}&algorithm=MD5` }), {
    field: 'totp',
  });
});

test('deleting an entry erases its ciphertext and links, and keeps its log', async () => {
  await workspace.run('tech', vaultCommands.delete, { id: 'admin' });
  await workspace.drainJobs();

  assert.deepEqual(await workspace.list('vaultSecrets'), []);
  assert.deepEqual((await workspace.get('assets/firewall')).passwordIds, []);
  assert.equal((await workspace.find(queryVaultAccess({ entryId: 'admin' })))[0].action, 'delete');
});

test('a password survives adding a key, re-encrypting and retiring the old key', async () => {
  keyRing = ROTATING_RING;
  await workspace.run('admin', vaultCommands.reencrypt, {});
  keyRing = ROTATED_RING;

  assert.equal((await decryptField()).value, FIREWALL_SECRET);
});

test('re-encrypting page by page moves every entry to the active key', async () => {
  const cipher = createVaultCipher(await workspace.openScope());
  const entryIds = Array.from({ length: 210 }, (_, index) => `e${index}`);
  await workspace.seed(
    Object.fromEntries(entryIds.map((id) => [`vaultSecrets/${id}`, cipher.encrypt(id, { secret: id })])),
  );
  keyRing = ROTATING_RING;

  const firstPage = await workspace.run('admin', vaultCommands.reencrypt, {});
  const lastPage = await workspace.run('admin', vaultCommands.reencrypt, { afterId: firstPage.nextAfterId });

  const { keys } = await workspace.run('admin', vaultCommands.getKeyUsage, {});
  assert.equal(lastPage.nextAfterId, null);
  assert.deepEqual(
    keys.map(({ entryCount }) => entryCount),
    [0, 211],
  );
});

test('entries under a key that was retired too early are reported and left recoverable', async () => {
  keyRing = ROTATED_RING;

  const { failedCount } = await workspace.run('admin', vaultCommands.reencrypt, {});
  const { orphanCount } = await workspace.run('admin', vaultCommands.getKeyUsage, {});
  keyRing = ROTATING_RING;

  assert.deepEqual([failedCount, orphanCount], [1, 1]);
  assert.equal((await decryptField()).value, FIREWALL_SECRET);
});

test('a key of the wrong length stops with a message that names the setting', async () => {
  keyRing = { activeKeyId: 'short', keys: { short: 'c2hvcnQ=' } };

  await assert.rejects(createEntry(), /key short of VAULT_KEY_RING is not 32 bytes/);
});
