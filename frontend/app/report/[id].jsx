export { ReportScreen as default } from '../../src/screens/reports/ReportScreen';
