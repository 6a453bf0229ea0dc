import {
  deleteChecklist,
  deleteProcess,
  saveProcess,
  startChecklist,
  tickChecklistItem,
} from '../controllers/checklist.controller.js';
import { checklistCommands, processCommands } from '../domain/commands/checklists.js';
import { defineRoute } from './defineRoute.js';

export const checklistRoutes = [
  defineRoute(processCommands.save, 'desk.work', saveProcess),
  defineRoute(processCommands.delete, 'desk.work', deleteProcess),
  defineRoute(checklistCommands.start, 'desk.work', startChecklist),
  defineRoute(checklistCommands.tick, 'desk.work', tickChecklistItem),
  defineRoute(checklistCommands.delete, 'desk.work', deleteChecklist),
];
