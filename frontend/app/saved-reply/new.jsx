export { SavedReplyEditorScreen as default } from '../../src/screens/savedReplies/SavedReplyEditorScreen';
