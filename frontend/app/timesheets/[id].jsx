export { TimesheetScreen as default } from '../../src/screens/time/timesheets/TimesheetScreen';
