import * as z from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';
import { allowBlank, createOptionalTextSchema } from './optionalFields.js';

export const INVALID_TOTP_MESSAGE = 'Enter the setup key or the otpauth:// link that the service shows.';

// Not trimmed: a space can be part of a password.
const secretSchema = z.string('Enter a password.').max(10_000, 'Use at most 10,000 characters.');
const totpSchema = createTextSchema(1000).regex(
  /^(otpauth:\/\/totp\/.*[?&]secret=[a-z2-7]{16}.*|([a-z2-7][ -]*){16,}=*)$/i,
  INVALID_TOTP_MESSAGE,
);

export const vaultFieldsSchema = z.object({
  clientId: allowBlank(idSchema),
  title: createRequiredTextSchema(120, 'Enter a title.'),
  username: createOptionalTextSchema(254),
  url: createOptionalTextSchema(2000),
  secret: secretSchema.min(1, 'Enter a password.'),
  totp: allowBlank(totpSchema),
});

/** An empty `secret` or `totp` keeps the stored one, so that editing never needs a decryption. */
export const vaultEditSchema = vaultFieldsSchema.extend({
  secret: secretSchema.default(''),
  removeTotp: z.boolean().default(false),
});

function defineVaultCommand(name, schema, mode = 'online') {
  return defineCommand({ name, mode, schema, endpoint: 'vault' });
}

export const vaultCommands = {
  create: defineVaultCommand(
    'vault.create',
    vaultFieldsSchema.extend({ id: idSchema, assetId: idSchema.optional() }),
  ),
  update: defineVaultCommand('vault.update', vaultEditSchema.extend({ id: idSchema })),
  delete: defineVaultCommand('vault.delete', z.object({ id: idSchema })),
  decrypt: defineVaultCommand(
    'vault.decrypt',
    z.object({ id: idSchema, field: z.enum(['secret', 'totp']), action: z.enum(['reveal', 'copy']) }),
  ),
  getKeyUsage: defineVaultCommand('vault.getKeyUsage', z.object({}), 'read'),
  reencrypt: defineVaultCommand('vault.reencrypt', z.object({ afterId: idSchema.nullable().default(null) })),
};
