export { ProcessesScreen as default } from '../../src/screens/processes/ProcessesScreen';
