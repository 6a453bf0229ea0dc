import { refreshEntitlements } from '../controllers/billing.controller.js';
import { billingCommands } from '../domain/commands/billing.js';
import { defineRoute } from './defineRoute.js';

export const billingRoutes = [defineRoute(billingCommands.refresh, 'workspace.manage', refreshEntitlements)];
