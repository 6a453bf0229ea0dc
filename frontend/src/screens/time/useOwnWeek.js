import { timesheetCommands } from '@rovedesk/backend/domain/commands/timesheets.js';
import { queryOwnWeekEntries } from '@rovedesk/backend/domain/queries/time.js';
import { findSubmitError, getTimesheetPath, getWeekStatus } from '@rovedesk/backend/domain/timesheets.js';
import { t } from 'i18next';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useCommands } from '../../hooks/useCommands';
import { useQuery } from '../../hooks/useQuery';
import { useRecord } from '../../hooks/useRecord';
import { buildUndoAction } from '../../utils/prompts';
import { formatWeek } from './timeFormat';

/** The member's entries and timesheet for the week that begins on `weekStart`, and the actions on it. */
export function useOwnWeek(weekStart) {
  const { memberId } = useSession();
  const commands = useCommands();
  const toaster = useToaster();
  const result = useQuery(queryOwnWeekEntries({ memberId, weekStart }));
  const { record: timesheet } = useRecord(getTimesheetPath(memberId, weekStart));
  const week = formatWeek(weekStart);

  function recallWeek() {
    const summary = t('time.summaries.recall', { week });
    return commands.submit(timesheetCommands.recall, { weekStart }, { summary });
  }

  async function submitWeek() {
    const error = findSubmitError(result.records);
    if (error) {
      toaster.showError(error);
      return;
    }
    const summary = t('time.summaries.submit', { week });
    const { ok } = await commands.submit(timesheetCommands.submit, { weekStart }, { summary });
    const undoAction = buildUndoAction(recallWeek);
    if (ok) toaster.show({ message: t('time.week.submitted'), actions: [undoAction] });
  }

  return {
    weekStart,
    result,
    entries: result.records,
    timesheet,
    status: getWeekStatus(timesheet),
    submitWeek,
    recallWeek,
  };
}
