import { getAssetKeys } from '../assets.js';
import { getClientKey, getContactKey } from '../clients.js';
import { assetFieldsSchema } from '../commands/assets.js';
import { clientFieldsSchema, contactFieldsSchema } from '../commands/clients.js';
import { vaultFieldsSchema } from '../commands/vault.js';
import { getVaultEntryKey } from '../vault.js';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_CELL_LENGTH = 10_000;
export const IMPORT_BATCH_SIZE = 250;

const CLIENT_ALIASES = [
  'client name',
  'company',
  'company name',
  'customer',
  'customer name',
  'organisation',
  'organisation name',
  'organization',
  'organization name',
];
const CLIENT_COLUMN = { field: 'clientName', header: 'Client', aliases: CLIENT_ALIASES };

/**
 * Describes each kind of record that moves as CSV. A column is found by its `header` or, in order of
 * preference, one of its `aliases`. `isImportOnly` columns are never exported. `getKeys(record)` gives the
 * natural keys that detect a duplicate, from the stored `keyFields`.
 */
export const IMPORT_TYPES = {
  clients: {
    collection: 'clients',
    schema: clientFieldsSchema,
    keyFields: ['name', 'domains', 'archived'],
    getKeys: (client) => [getClientKey(client)],
    columns: [
      { field: 'name', header: 'Name', aliases: ['client', ...CLIENT_ALIASES], isRequired: true },
      { field: 'tier', header: 'Tier' },
      { field: 'domains', header: 'Domains', aliases: ['domain', 'mail domains', 'email domain'] },
      { field: 'address', header: 'Address' },
      { field: 'notes', header: 'Notes', aliases: ['site notes', 'note'] },
    ],
  },
  contacts: {
    collection: 'contacts',
    schema: contactFieldsSchema,
    keyFields: ['clientId', 'name', 'email'],
    getKeys: (contact) => [getContactKey(contact)],
    columns: [
      { ...CLIENT_COLUMN, isRequired: true },
      {
        field: 'name',
        header: 'Name',
        aliases: ['full name', 'contact', 'contact name', 'display name', 'first name'],
        isRequired: true,
      },
      { field: 'lastName', header: 'Last name', aliases: ['surname'], isImportOnly: true },
      {
        field: 'email',
        header: 'Email',
        aliases: ['email address', 'primary email', 'email 1 value', 'mail', 'user principal name'],
      },
      {
        field: 'phone',
        header: 'Phone',
        aliases: ['phone number', 'telephone', 'business phone', 'phone 1 value'],
      },
      { field: 'mobile', header: 'Mobile', aliases: ['mobile phone', 'cell phone'], isImportOnly: true },
      {
        field: 'jobTitle',
        header: 'Job title',
        aliases: ['position', 'organization title', 'role', 'title'],
      },
    ],
  },
  assets: {
    collection: 'assets',
    schema: assetFieldsSchema,
    keyFields: ['clientId', 'name', 'label', 'serial'],
    getKeys: getAssetKeys,
    columns: [
      { ...CLIENT_COLUMN, isRequired: true },
      {
        field: 'name',
        header: 'Name',
        aliases: ['asset', 'asset name', 'device', 'device name', 'computer name', 'hostname'],
        isRequired: true,
      },
      { field: 'label', header: 'Label', aliases: ['asset label', 'asset tag', 'tag'] },
      { field: 'model', header: 'Model' },
      { field: 'serial', header: 'Serial', aliases: ['serial number', 'serial no', 's/n', 'service tag'] },
      {
        field: 'purchasedOn',
        header: 'Purchased on',
        aliases: ['purchase date', 'purchased at', 'purchased'],
        isDate: true,
      },
      {
        field: 'warrantyEnd',
        header: 'Warranty end',
        aliases: [
          'warranty end date',
          'warranty expiry',
          'warranty expires',
          'warranty expires at',
          'warranty expiration',
          'warranty expiration date',
          'warranty expiry date',
          'warranty',
        ],
        isDate: true,
      },
      { field: 'user', header: 'User', aliases: ['assigned to', 'assigned user', 'user email', 'contact'] },
    ],
  },
  passwords: {
    collection: 'vaultEntries',
    schema: vaultFieldsSchema,
    keyFields: ['clientId', 'title', 'username'],
    getKeys: (entry) => [getVaultEntryKey(entry)],
    columns: [
      CLIENT_COLUMN,
      { field: 'title', header: 'Title', aliases: ['name', 'account'], isRequired: true },
      { field: 'username', header: 'Username', aliases: ['login username', 'login name', 'login', 'user'] },
      { field: 'url', header: 'URL', aliases: ['login uri', 'website', 'address'] },
      {
        field: 'secret',
        header: 'Password',
        aliases: ['login password', 'secret'],
        isRequired: true,
        isVerbatim: true,
        isImportOnly: true,
      },
      {
        field: 'totp',
        header: 'TOTP',
        aliases: ['login totp', 'otp secret', 'otpauth', 'otp'],
        isImportOnly: true,
      },
    ],
  },
};

export const IMPORT_TYPE_NAMES = Object.keys(IMPORT_TYPES);
