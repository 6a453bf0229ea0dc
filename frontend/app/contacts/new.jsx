export { ContactFormScreen as default } from '../../src/screens/clients/ContactFormScreen';
