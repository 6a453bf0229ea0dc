export { EditReviewScreen as default } from '../../../src/screens/people/ReviewFormScreen';
