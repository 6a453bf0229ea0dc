export { AccessLogScreen as default } from '../../src/screens/vault/AccessLogScreen';
