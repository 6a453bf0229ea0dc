import { searchRecords } from '../controllers/search.controller.js';
import { searchCommands } from '../domain/commands/search.js';
import { defineRoute } from './defineRoute.js';

export const searchRoutes = [defineRoute(searchCommands.query, 'workspace.read', searchRecords)];
