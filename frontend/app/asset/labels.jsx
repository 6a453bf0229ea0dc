export { LabelsScreen as default } from '../../src/screens/assets/LabelsScreen';
