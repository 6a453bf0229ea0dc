export { AttachmentScreen as default } from '../../../../../src/screens/thread/AttachmentScreen';
