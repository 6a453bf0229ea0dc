export { VaultScreen as default } from '../../src/screens/vault/VaultScreen';
