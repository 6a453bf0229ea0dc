export { NewEntryScreen as default } from '../../src/screens/time/EntryScreen';
