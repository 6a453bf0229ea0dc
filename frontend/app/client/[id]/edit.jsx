export { ClientFormScreen as default } from '../../../src/screens/clients/ClientFormScreen';
