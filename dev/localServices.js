import './environment.js';
import { createServices } from '@rovedesk/backend/services/createServices.js';
import { initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { createServerStandIns } from './functions/standIns.js';
import { PORTS, PROJECT_ID } from './project.js';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS, HOST } from './settings.js';

const localSettings = {
  getSmtp: () => ({
    host: HOST,
    port: PORTS.smtp,
    timeoutMs: FUNCTION_PARAMETERS.SMTP_TIMEOUT_SECONDS * 1000,
  }),
  getClientPagesUrl: () => FUNCTION_PARAMETERS.CLIENT_PAGES_URL,
  getVaultKeyRing: () => JSON.parse(FUNCTION_SECRETS.VAULT_KEY_RING),
};

/** The backend's services for scripts and tests that run its code in their own process. */
export function createLocalServices({ projectId = PROJECT_ID, settings, ...vendors } = {}) {
  return createServices({
    app: initializeApp({ projectId }, randomUUID()),
    settings: { ...localSettings, ...settings },
    ...createServerStandIns(),
    ...vendors,
  });
}
