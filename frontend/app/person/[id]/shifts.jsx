export { PersonShiftsScreen as default } from '../../../src/screens/people/PersonShiftsScreen';
