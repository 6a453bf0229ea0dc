export { VaultEntryScreen as default } from '../../../src/screens/vault/VaultEntryScreen';
