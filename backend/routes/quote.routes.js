import {
  createQuote,
  createRenewalQuote,
  deleteQuote,
  recordQuoteDecision,
  reviseQuote,
  sendQuote,
  updateQuote,
  withdrawQuote,
} from '../controllers/quote.controller.js';
import { createPdfController } from '../controllers/salesDocument.controller.js';
import { quoteCommands } from '../domain/commands/quotes.js';
import { defineRoute } from './defineRoute.js';

export const quoteRoutes = [
  defineRoute(quoteCommands.create, 'sales.work', createQuote),
  defineRoute(quoteCommands.createRenewal, 'sales.work', createRenewalQuote),
  defineRoute(quoteCommands.update, 'sales.work', updateQuote),
  defineRoute(quoteCommands.delete, 'sales.work', deleteQuote),
  defineRoute(quoteCommands.getPdf, 'sales.work', createPdfController('quote')),
  defineRoute(quoteCommands.send, 'sales.work', sendQuote),
  defineRoute(quoteCommands.revise, 'sales.work', reviseQuote),
  defineRoute(quoteCommands.withdraw, 'sales.work', withdrawQuote),
  defineRoute(quoteCommands.recordDecision, 'sales.work', recordQuoteDecision),
];
