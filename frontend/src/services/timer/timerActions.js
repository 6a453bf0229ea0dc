import { timerCommands } from '@rovedesk/backend/domain/commands/time.js';
import { getTimerPath } from '@rovedesk/backend/domain/timers.js';
import { t } from 'i18next';
import { createId } from '../ids';

/** The device value that holds the id of the entry whose stop sheet is open, also across a restart. */
export const STOPPED_ENTRY_KEY = 'time.stoppedEntryId';

export function getRunningTimer({ recordCache, memberId }) {
  return recordCache.getRecord(getTimerPath(memberId))?.running ?? null;
}

function submitStop(session, stop) {
  return session.submit(timerCommands.stop, stop, { summary: t('time.summaries.stop') });
}

/** Saves the timer's entry as ending at `stoppedAt`, then opens the stop sheet for it. */
export async function stopTimer(session, { entryId, stoppedAt }) {
  const wasRunning = getRunningTimer(session)?.entryId === entryId;
  // The cache may not know the timer, so the stop is always sent. The server ignores a repeat.
  await Promise.all([
    submitStop(session, { entryId, stoppedAt }),
    wasRunning && session.deviceValues.setValue(STOPPED_ENTRY_KEY, entryId),
  ]);
}

/** Starts a timer on `ticketId`. Returns the timer that it stopped and saved, or `null`. */
export async function startTimer(session, { ticketId, workType }) {
  const now = Date.now();
  const previous = getRunningTimer(session);
  if (previous?.ticketId === ticketId) return null;
  if (previous) await submitStop(session, { entryId: previous.entryId, stoppedAt: now });
  const input = { entryId: createId(), ticketId, workType, startedAt: now };
  await session.submit(timerCommands.start, input, { summary: t('time.summaries.start') });
  return previous;
}
