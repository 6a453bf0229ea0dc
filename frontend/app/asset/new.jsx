export { AssetFormScreen as default } from '../../src/screens/assets/AssetFormScreen';
