import { getEntryChanges } from '../domain/timeEntries.js';
import { buildStartedTimer, getTimerPath, getTimerPeriod } from '../domain/timers.js';
import { getEntryTicket, saveTimerEntry, stopRunningTimer } from '../services/timeEntries.js';

/** Of two timers, the one that started later runs, and the other is saved as ending at that start. */
export async function startTimer(context, input) {
  const { store, member } = context;
  const timerPath = getTimerPath(member.id);
  const [currentTimer, ticket] = await Promise.all([
    store.get(timerPath),
    getEntryTicket(store, input.ticketId),
  ]);
  const current = currentTimer?.running;
  if (current?.entryId === input.entryId) return;
  const timer = buildStartedTimer(member.id, input, ticket);

  if (current && current.startedAt > input.startedAt) {
    await saveTimerEntry(context, timer.running, { stoppedAt: current.startedAt, isEndInferred: true });
    return;
  }
  if (current) await saveTimerEntry(context, current, { stoppedAt: input.startedAt, isEndInferred: true });
  store.set(timerPath, timer);
}

/** The first stop received stands. It also shortens an end that was only inferred from another start. */
export async function stopTimer(context, { entryId, stoppedAt }) {
  const { store, member } = context;
  if (await stopRunningTimer(context, { entryId, stoppedAt })) return;

  const entry = await store.get(`timeEntries/${entryId}`);
  const isCorrectable = entry?.memberId === member.id && entry.isEndInferred && !entry.locked;
  if (!isCorrectable || stoppedAt >= entry.end) return;
  const period = getTimerPeriod(entry.start, stoppedAt);
  store.update(`timeEntries/${entryId}`, getEntryChanges(entry, { period }, context));
}
