export { TimesheetsScreen as default } from '../../src/screens/time/timesheets/TimesheetsScreen';
