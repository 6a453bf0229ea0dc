import { importPasswords } from '../controllers/import.controller.js';
import {
  createEntry,
  decryptField,
  deleteEntry,
  getKeyUsage,
  reencryptEntries,
  updateEntry,
} from '../controllers/vault.controller.js';
import { importBatchCommands } from '../domain/commands/imports.js';
import { vaultCommands } from '../domain/commands/vault.js';
import { defineRoute } from './defineRoute.js';

export const vaultRoutes = [
  defineRoute(vaultCommands.create, 'site.work', createEntry),
  defineRoute(vaultCommands.update, 'site.work', updateEntry),
  defineRoute(vaultCommands.delete, 'site.work', deleteEntry),
  defineRoute(vaultCommands.decrypt, 'site.work', decryptField, { hasSecretResult: true }),
  defineRoute(vaultCommands.getKeyUsage, 'workspace.manage', getKeyUsage),
  defineRoute(vaultCommands.reencrypt, 'workspace.manage', reencryptEntries),
  defineRoute(importBatchCommands.passwords, 'workspace.manage', importPasswords),
];
