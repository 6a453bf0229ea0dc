import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

const smtpHost = defineString('SMTP_HOST', { description: 'Host name of the SMTP server' });
const smtpPort = defineInt('SMTP_PORT', { description: '587 for STARTTLS, 465 for TLS', default: 587 });
const smtpTimeoutSeconds = defineInt('SMTP_TIMEOUT_SECONDS', {
  description: 'How long a silent SMTP server is waited for, at most 120',
  default: 60,
});
const clientPagesUrl = defineString('CLIENT_PAGES_URL', {
  description: 'Public URL of the clientPages function, used in mailed links',
});

export const smtpCredentials = defineSecret('SMTP_CREDENTIALS');
export const vaultKeyRing = defineSecret('VAULT_KEY_RING');

function getRequiredValue(parameter) {
  const value = parameter.value();
  if (!value) throw new Error(`Missing configuration: ${parameter.name} is not set`);
  return value;
}

function getJsonSecret(secret) {
  const text = getRequiredValue(secret);
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes its input, which is secret.
    throw new Error(`Invalid configuration: ${secret.name} is not JSON`);
  }
}

// Getters, because parameters have no value while the CLI analyses the source for a deploy.
export const settings = {
  getSmtp: () => ({
    host: getRequiredValue(smtpHost),
    port: getRequiredValue(smtpPort),
    timeoutMs: Math.min(getRequiredValue(smtpTimeoutSeconds), 120) * 1000,
    auth: getJsonSecret(smtpCredentials),
  }),
  getClientPagesUrl: () => getRequiredValue(clientPagesUrl),
  getVaultKeyRing: () => getJsonSecret(vaultKeyRing),
};
