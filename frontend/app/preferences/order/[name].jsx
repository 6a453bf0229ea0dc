export { OrderedPrefScreen as default } from '../../../src/screens/settings/OrderedPrefScreen';
