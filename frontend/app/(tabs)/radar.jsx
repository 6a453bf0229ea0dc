export { RadarScreen as default } from '../../src/screens/radar/RadarScreen';
