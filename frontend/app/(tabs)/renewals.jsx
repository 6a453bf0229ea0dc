export { RenewalsScreen as default } from '../../src/screens/renewals/RenewalsScreen';
