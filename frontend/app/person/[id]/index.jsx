export { PersonScreen as default } from '../../../src/screens/people/PersonScreen';
