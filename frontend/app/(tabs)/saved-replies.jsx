export { SavedRepliesScreen as default } from '../../src/screens/savedReplies/SavedRepliesScreen';
