export { SalesScreen as default } from '../../src/screens/sales/SalesScreen';
