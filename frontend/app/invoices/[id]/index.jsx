export { SalesRecordScreen as default } from '../../../src/screens/sales/SalesRecordScreen';
