export { NewReviewScreen as default } from '../../src/screens/people/ReviewFormScreen';
