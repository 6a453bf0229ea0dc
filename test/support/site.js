import { assetCommands } from '../../backend/domain/commands/assets.js';
import { clientCommands, contactCommands } from '../../backend/domain/commands/clients.js';
import { vaultCommands } from '../../backend/domain/commands/vault.js';

export const FIREWALL_SECRET = 'correct horse 7 battery';

/** Adds the client `alder`, its contact `dana`, its asset `firewall` and the linked password `admin`. */
export async function seedSite(workspace) {
  const clientId = 'alder';
  await workspace.run('tech', clientCommands.create, {
    id: clientId,
    name: 'Alder Dental',
    domains: ['alder.example'],
  });
  await workspace.run('tech', contactCommands.create, {
    id: 'dana',
    clientId,
    name: 'Dana Whitlock',
    email: 'dana@alder.example',
    phone: '+1 202 555 0110',
  });
  await workspace.run('tech', assetCommands.create, {
    id: 'firewall',
    clientId,
    name: 'Practice firewall',
    label: 'ALD-7',
    userContactId: 'dana',
  });
  await workspace.run('tech', vaultCommands.create, {
    id: 'admin',
    clientId,
    assetId: 'firewall',
    title: 'Firewall admin',
    username: 'root',
    secret: FIREWALL_SECRET,
  });
  return workspace;
}

async function readDocumentTree(reference) {
  const collections = await reference.listCollections();
  const children = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  return [reference.path, (await reference.get()).data(), await Promise.all(children.map(readDocumentTree))];
}

/** Returns every document of the workspace as JSON text, server-only collections included. */
export async function dumpWorkspace({ services, id }) {
  return JSON.stringify(await readDocumentTree(services.db.doc(`workspaces/${id}`)));
}

export const CLIPBOARD_PERMISSIONS = ['clipboard-read', 'clipboard-write'];

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Presses a reveal or copy button, then gives the simulated biometric check the `answer`. */
export async function pressGuardedButton(page, name, answer = 'Pass') {
  await page.getByRole('button', { name }).click();
  await page
    .getByRole('dialog', { name: 'Simulated biometric check' })
    .getByRole('button', { name: answer, exact: true })
    .click();
}
