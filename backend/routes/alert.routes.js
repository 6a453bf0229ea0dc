import { markAllAlertsRead, registerDevice } from '../controllers/alert.controller.js';
import { alertCommands } from '../domain/commands/alerts.js';
import { defineRoute } from './defineRoute.js';

export const alertRoutes = [
  defineRoute(alertCommands.markAllRead, 'workspace.read', markAllAlertsRead),
  defineRoute(alertCommands.registerDevice, 'workspace.read', registerDevice),
];
