export { NewProcessScreen as default } from '../../src/screens/processes/ProcessFormScreen';
