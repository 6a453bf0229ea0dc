import { agreementRoutes } from './agreement.routes.js';
import { alertRoutes } from './alert.routes.js';
import { assetRoutes } from './asset.routes.js';
import { billingRoutes } from './billing.routes.js';
import { checklistRoutes } from './checklist.routes.js';
import { clientRoutes } from './client.routes.js';
import { contractRoutes } from './contract.routes.js';
import { hrRoutes } from './hr.routes.js';
import { importRoutes } from './import.routes.js';
import { inboundMailRoutes } from './inboundMail.routes.js';
import { invoiceRoutes } from './invoice.routes.js';
import { memberRoutes } from './member.routes.js';
import { messageRoutes } from './message.routes.js';
import { noteRoutes } from './note.routes.js';
import { outboxRoutes } from './outbox.routes.js';
import { quoteRoutes } from './quote.routes.js';
import { radarRoutes } from './radar.routes.js';
import { reportRoutes } from './report.routes.js';
import { savedReplyRoutes } from './savedReply.routes.js';
import { searchRoutes } from './search.routes.js';
import { ticketRoutes } from './ticket.routes.js';
import { timeRoutes } from './time.routes.js';
import { workspaceRoutes } from './workspace.routes.js';

/** The routes of the `api` function. The `vault` function has its own, in vault.routes.js. */
export const apiRoutes = [
  ...agreementRoutes,
  ...alertRoutes,
  ...assetRoutes,
  ...billingRoutes,
  ...checklistRoutes,
  ...clientRoutes,
  ...contractRoutes,
  ...hrRoutes,
  ...importRoutes,
  ...inboundMailRoutes,
  ...invoiceRoutes,
  ...memberRoutes,
  ...messageRoutes,
  ...noteRoutes,
  ...outboxRoutes,
  ...quoteRoutes,
  ...radarRoutes,
  ...reportRoutes,
  ...savedReplyRoutes,
  ...searchRoutes,
  ...ticketRoutes,
  ...timeRoutes,
  ...workspaceRoutes,
];
