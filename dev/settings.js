import { PORTS, PROJECT_ID } from './project.js';

export const HOST = '127.0.0.1';
export const APP_URL = `http://localhost:${PORTS.app}`;
export const MAILBOX_URL = `http://${HOST}:${PORTS.mailbox}`;
export const FILES_URL = `http://${HOST}:${PORTS.files}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;

export const DEMO_WORKSPACE_ID = 'demo';
export const DEMO_ENDPOINT_SECRET = 'local-endpoint-secret';

export const FUNCTION_PARAMETERS = {
  SMTP_HOST: HOST,
  SMTP_PORT: String(PORTS.smtp),
  SMTP_TIMEOUT_SECONDS: '24',
  CLIENT_PAGES_URL: `${FUNCTIONS_URL}/clientPages`,
};

export const FUNCTION_SECRETS = {
  SMTP_CREDENTIALS: JSON.stringify({ user: 'local', pass: 'local' }),
  VAULT_KEY_RING: JSON.stringify({ activeKeyId: 'local1', keys: { local1: `${'A'.repeat(43)}=` } }),
};
