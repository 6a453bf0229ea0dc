export { ImportExportScreen as default } from '../../src/screens/imports/ImportExportScreen';
