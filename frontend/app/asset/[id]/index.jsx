export { AssetScreen as default } from '../../../src/screens/assets/AssetScreen';
