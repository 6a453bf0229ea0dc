export { AlertTypesScreen as default } from '../../src/screens/settings/AlertTypesScreen';
