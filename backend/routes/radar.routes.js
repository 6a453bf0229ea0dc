import { createRadarTicket, setRadarStatus } from '../controllers/radar.controller.js';
import { radarCommands } from '../domain/commands/radar.js';
import { defineRoute } from './defineRoute.js';

export const radarRoutes = [
  defineRoute(radarCommands.setStatus, 'site.work', setRadarStatus),
  defineRoute(radarCommands.createTicket, 'site.work', createRadarTicket),
];
