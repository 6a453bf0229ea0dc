export { ComposerScreen as default } from '../../../src/screens/composer/ComposerScreen';
