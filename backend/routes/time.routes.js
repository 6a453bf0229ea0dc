import { removeTimeEntry, updateTimeEntry } from '../controllers/timeEntry.controller.js';
import { startTimer, stopTimer } from '../controllers/timer.controller.js';
import { timeEntryCommands, timerCommands } from '../domain/commands/time.js';
import { addTimeEntry } from '../services/timeEntries.js';
import { defineRoute } from './defineRoute.js';

export const timeRoutes = [
  defineRoute(timerCommands.start, 'desk.work', startTimer),
  defineRoute(timerCommands.stop, 'desk.work', stopTimer),
  defineRoute(timeEntryCommands.add, 'desk.work', addTimeEntry),
  defineRoute(timeEntryCommands.update, 'desk.work', updateTimeEntry),
  defineRoute(timeEntryCommands.remove, 'desk.work', removeTimeEntry),
];
