export { QuietHoursScreen as default } from '../../src/screens/settings/QuietHoursScreen';
