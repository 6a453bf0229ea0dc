export { TimeOffScreen as default } from '../../src/screens/hr/TimeOffScreen';
