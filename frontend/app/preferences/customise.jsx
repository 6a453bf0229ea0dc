export { CustomiseScreen as default } from '../../src/screens/settings/CustomiseScreen';
