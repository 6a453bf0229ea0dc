export { AssetsScreen as default } from '../../src/screens/assets/AssetsScreen';
