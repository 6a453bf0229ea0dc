import {
  createInvoice,
  createInvoiceFromQuote,
  createInvoiceFromTime,
  deleteInvoice,
  exportInvoices,
  previewUnbilledTime,
  sendInvoice,
  setInvoicePaid,
  updateInvoice,
  voidInvoice,
} from '../controllers/invoice.controller.js';
import { createPdfController } from '../controllers/salesDocument.controller.js';
import { invoiceCommands } from '../domain/commands/invoices.js';
import { defineRoute } from './defineRoute.js';

export const invoiceRoutes = [
  defineRoute(invoiceCommands.create, 'sales.work', createInvoice),
  defineRoute(invoiceCommands.createFromQuote, 'sales.work', createInvoiceFromQuote),
  defineRoute(invoiceCommands.previewUnbilledTime, 'sales.work', previewUnbilledTime),
  defineRoute(invoiceCommands.createFromTime, 'sales.work', createInvoiceFromTime),
  defineRoute(invoiceCommands.update, 'sales.work', updateInvoice),
  defineRoute(invoiceCommands.delete, 'sales.work', deleteInvoice),
  defineRoute(invoiceCommands.getPdf, 'sales.work', createPdfController('invoice')),
  defineRoute(invoiceCommands.send, 'sales.work', sendInvoice),
  defineRoute(invoiceCommands.setPaid, 'sales.work', setInvoicePaid),
  defineRoute(invoiceCommands.void, 'sales.work', voidInvoice),
  defineRoute(invoiceCommands.exportCsv, 'sales.work', exportInvoices),
];
