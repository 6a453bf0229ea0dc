export { ChecklistScreen as default } from '../../src/screens/processes/ChecklistScreen';
