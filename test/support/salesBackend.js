import { beforeEach } from 'node:test';
import { handleClientPage } from '../../backend/controllers/clientPage.controller.js';
import { startTestBackend } from './backend.js';
import { seedSalesClient } from './sales.js';

/** A test backend whose mailed links reach the client pages. `pageClock.now` overrides their time for a test. */
export async function startSalesBackend() {
  const backend = await startTestBackend();
  const pageClock = { now: null };
  const pagesUrl = await backend.serveFunction(handleClientPage, {
    getNow: () => pageClock.now ?? Date.now(),
  });
  const settings = { ...backend.services.settings, getClientPagesUrl: () => pagesUrl };

  beforeEach(() => {
    pageClock.now = null;
  });

  async function createWorkspace({ clientName, contactName, ...workspaceFields } = {}) {
    const workspace = await backend.createWorkspace(workspaceFields, { settings });
    await seedSalesClient(workspace, { clientName, contactName });
    return workspace;
  }

  return { smtp: backend.smtp, pagesUrl, pageClock, createWorkspace };
}
