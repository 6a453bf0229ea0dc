export { EditProcessScreen as default } from '../../../src/screens/processes/ProcessFormScreen';
