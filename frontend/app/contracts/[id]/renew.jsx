export { RenewContractScreen as default } from '../../../src/screens/sales/contracts/RenewContractScreen';
