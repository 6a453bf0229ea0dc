export { QuoteEditorScreen as default } from '../../../src/screens/sales/quotes/QuoteEditorScreen';
