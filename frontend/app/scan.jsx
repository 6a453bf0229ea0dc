export { ScanScreen as default } from '../src/screens/assets/ScanScreen';
