export { TimeScreen as default } from '../../src/screens/time/TimeScreen';
