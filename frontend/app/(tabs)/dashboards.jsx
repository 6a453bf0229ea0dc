export { DashboardScreen as default } from '../../src/screens/dashboards/DashboardScreen';
