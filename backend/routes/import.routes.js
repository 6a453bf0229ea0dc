import {
  importAssets,
  importClients,
  importContacts,
  listImportKeys,
} from '../controllers/import.controller.js';
import { exportRecords } from '../controllers/recordExport.controller.js';
import { importBatchCommands, importCommands } from '../domain/commands/imports.js';
import { defineRoute } from './defineRoute.js';

// Passwords are imported by the `vault` function, in vault.routes.js.
export const importRoutes = [
  defineRoute(importCommands.listKeys, 'workspace.manage', listImportKeys),
  defineRoute(importBatchCommands.clients, 'workspace.manage', importClients),
  defineRoute(importBatchCommands.contacts, 'workspace.manage', importContacts),
  defineRoute(importBatchCommands.assets, 'workspace.manage', importAssets),
  defineRoute(importCommands.export, 'workspace.manage', exportRecords),
];
