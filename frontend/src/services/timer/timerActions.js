import { timerCommands } from '@rovedesk/backend/domain/commands/time.js';
import { getTimerPath } from '@rovedesk/backend/domain/timers.js';
import { t } from 'i18next';
import { createId } from '../ids';

/** The device value that holds the id of the entry whose stop sheet is open, also across a restart. */
export const STOPPED_ENTRY_KEY = 'time.stoppedEntryId';

// The command id derives from the entry, so a tap that is delivered twice queues one stop.
function submitStop(session, stop) {
  const options = { id: `stop-${stop.entryId}-${stop.stoppedAt}`, summary: t('time.summaries.stop') };
  return session.submit(timerCommands.stop, stop, options);
}

/** Saves the timer's entry as ending at `stoppedAt`, then opens the stop sheet for it. */
export async function stopTimer(session, { entryId, stoppedAt }) {
  await submitStop(session, { entryId, stoppedAt });
  await session.deviceValues.setValue(STOPPED_ENTRY_KEY, entryId);
}

/** Starts a timer on `ticketId`. Returns the timer that it stopped and saved, or `null`. */
export async function startTimer(session, { ticketId, workType }) {
  const now = Date.now();
  const previous = session.recordCache.getRecord(getTimerPath(session.memberId))?.running ?? null;
  if (previous) await submitStop(session, { entryId: previous.entryId, stoppedAt: now });
  const input = { entryId: createId(), ticketId, workType, startedAt: now };
  await session.submit(timerCommands.start, input, { summary: t('time.summaries.start') });
  return previous;
}
