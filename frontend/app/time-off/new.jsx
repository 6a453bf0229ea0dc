export { TimeOffFormScreen as default } from '../../src/screens/hr/TimeOffFormScreen';
