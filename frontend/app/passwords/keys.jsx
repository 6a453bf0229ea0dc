export { EncryptionKeysScreen as default } from '../../src/screens/vault/EncryptionKeysScreen';
