import { createReview, removeReview, updateReview } from '../controllers/review.controller.js';
import { clockIn, clockOut, correctShift, removeShift } from '../controllers/shift.controller.js';
import { cancelTimeOff, decideTimeOff, requestTimeOff } from '../controllers/timeOff.controller.js';
import { reviewCommands } from '../domain/commands/reviews.js';
import { shiftCommands } from '../domain/commands/shifts.js';
import { timeOffCommands } from '../domain/commands/timeOff.js';
import { defineRoute } from './defineRoute.js';

export const hrRoutes = [
  defineRoute(shiftCommands.clockIn, 'desk.work', clockIn),
  defineRoute(shiftCommands.clockOut, 'desk.work', clockOut),
  defineRoute(shiftCommands.correct, 'desk.work', correctShift),
  defineRoute(shiftCommands.remove, 'desk.work', removeShift),
  defineRoute(timeOffCommands.request, 'desk.work', requestTimeOff),
  defineRoute(timeOffCommands.cancel, 'desk.work', cancelTimeOff),
  defineRoute(timeOffCommands.decide, 'workspace.manage', decideTimeOff),
  defineRoute(reviewCommands.create, 'workspace.manage', createReview),
  defineRoute(reviewCommands.update, 'workspace.manage', updateReview),
  defineRoute(reviewCommands.remove, 'workspace.manage', removeReview),
];
