export { DocumentPdfScreen as default } from '../../../src/screens/sales/document/DocumentPdfScreen';
