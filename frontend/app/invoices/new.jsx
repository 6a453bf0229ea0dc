export { InvoiceEditorScreen as default } from '../../src/screens/sales/invoices/InvoiceEditorScreen';
