export { EntryScreen as default } from '../../src/screens/time/EntryScreen';
