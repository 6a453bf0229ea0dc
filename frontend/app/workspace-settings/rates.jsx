export { RatesScreen as default } from '../../src/screens/time/rates/RatesScreen';
