import { readFullBodyPage, readOriginalPage } from '../controllers/originalMail.controller.js';
import { inboundMailCommands } from '../domain/commands/inboundMail.js';
import { defineRoute } from './defineRoute.js';

export const inboundMailRoutes = [
  defineRoute(inboundMailCommands.readOriginal, 'workspace.read', readOriginalPage),
  defineRoute(inboundMailCommands.readFullBody, 'workspace.read', readFullBodyPage),
];
