export { WholeMessageScreen as default } from '../../../../../src/screens/thread/WholeMessageScreen';
