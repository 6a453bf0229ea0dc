export { RadarItemScreen as default } from '../../src/screens/radar/RadarItemScreen';
