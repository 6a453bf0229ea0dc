import { cancelCommand } from '../controllers/outbox.controller.js';
import { outboxCommands } from '../domain/commands/outbox.js';
import { defineRoute } from './defineRoute.js';

export const outboxRoutes = [defineRoute(outboxCommands.cancel, 'workspace.read', cancelCommand)];
