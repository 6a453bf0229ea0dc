export { DeskScreen as default } from '../../src/screens/workspace/DeskScreen';
