export { AlertsScreen as default } from '../../src/screens/alerts/AlertsScreen';
