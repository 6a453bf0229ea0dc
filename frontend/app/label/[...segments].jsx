export { LabelScreen as default } from '../../src/screens/assets/LabelScreen';
