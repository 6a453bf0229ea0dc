export { ImageSendersScreen as default } from '../../src/screens/settings/ImageSendersScreen';
