export { HrScreen as default } from '../../src/screens/hr/HrScreen';
