import { getZonedDate } from '../domain/dates.js';
import { queryAbsencesDueForTransition } from '../domain/queries/hr.js';
import { advanceAbsence } from '../services/absences.js';

function advanceDueAbsences({ workspace, now, transact }) {
  const query = queryAbsencesDueForTransition({ today: getZonedDate(now, workspace.timeZone) });
  return transact(async (context) => {
    for (const absence of await context.store.find(query)) await advanceAbsence(context, absence);
  });
}

export const hrJobs = { handlers: {}, sweepTasks: [advanceDueAbsences] };
