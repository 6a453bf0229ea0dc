import {
  createAgreement,
  deleteAgreement,
  resendAgreement,
  sendAgreement,
  updateAgreement,
  voidAgreement,
} from '../controllers/agreement.controller.js';
import { createPdfController } from '../controllers/salesDocument.controller.js';
import { agreementCommands } from '../domain/commands/agreements.js';
import { defineRoute } from './defineRoute.js';

export const agreementRoutes = [
  defineRoute(agreementCommands.create, 'sales.work', createAgreement),
  defineRoute(agreementCommands.update, 'sales.work', updateAgreement),
  defineRoute(agreementCommands.delete, 'sales.work', deleteAgreement),
  defineRoute(agreementCommands.getPdf, 'sales.work', createPdfController('agreement')),
  defineRoute(agreementCommands.send, 'sales.work', sendAgreement),
  defineRoute(agreementCommands.resend, 'sales.work', resendAgreement),
  defineRoute(agreementCommands.void, 'sales.work', voidAgreement),
];
