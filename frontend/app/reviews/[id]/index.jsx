export { ReviewScreen as default } from '../../../src/screens/people/ReviewScreen';
