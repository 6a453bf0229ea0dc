export { ProcessScreen as default } from '../../../src/screens/processes/ProcessScreen';
