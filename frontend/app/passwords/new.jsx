export { VaultEntryFormScreen as default } from '../../src/screens/vault/VaultEntryFormScreen';
