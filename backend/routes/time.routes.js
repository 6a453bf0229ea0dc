import { saveRates } from '../controllers/rate.controller.js';
import { removeTimeEntry, updateTimeEntry } from '../controllers/timeEntry.controller.js';
import { exportTime } from '../controllers/timeExport.controller.js';
import { startTimer, stopTimer } from '../controllers/timer.controller.js';
import { approveWeek, recallWeek, reopenWeek, submitWeek } from '../controllers/timesheet.controller.js';
import { rateCommands } from '../domain/commands/rates.js';
import { timeEntryCommands, timerCommands } from '../domain/commands/time.js';
import { timesheetCommands } from '../domain/commands/timesheets.js';
import { addTimeEntry } from '../services/timeEntries.js';
import { defineRoute } from './defineRoute.js';

export const timeRoutes = [
  defineRoute(timerCommands.start, 'desk.work', startTimer),
  defineRoute(timerCommands.stop, 'desk.work', stopTimer),
  defineRoute(timeEntryCommands.add, 'desk.work', addTimeEntry),
  defineRoute(timeEntryCommands.update, 'desk.work', updateTimeEntry),
  defineRoute(timeEntryCommands.remove, 'desk.work', removeTimeEntry),
  defineRoute(timesheetCommands.submit, 'desk.work', submitWeek),
  defineRoute(timesheetCommands.recall, 'desk.work', recallWeek),
  defineRoute(timesheetCommands.export, 'desk.work', exportTime),
  defineRoute(timesheetCommands.approve, 'workspace.manage', approveWeek),
  defineRoute(timesheetCommands.reopen, 'workspace.manage', reopenWeek),
  defineRoute(rateCommands.save, 'workspace.manage', saveRates),
];
