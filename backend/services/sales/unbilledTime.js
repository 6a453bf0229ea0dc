import { MAX_DESCRIPTION_LENGTH, MAX_LINE_COUNT } from '../../domain/lines.js';
import { truncateText } from '../../domain/messages.js';
import { queryUnbilledTimeEntries } from '../../domain/queries/salesDocuments.js';
import { sumEntries } from '../../domain/timeEntries.js';
import { getTimesheetPath, isWeekLocked } from '../../domain/timesheets.js';
import { formatLongDate } from '../formatLongDate.js';

// A quantity has two decimals, and 3 minutes is the shortest time that they state exactly (0.05 h).
const EXACT_HOURS_STEP_MINUTES = 3;

/** Returns the oldest `entries` that fit on one invoice. An entry without a rate is counted, never billed. */
export async function findUnbilledTime(store, { clientId, throughDate }) {
  const unbilledEntries = await store.find(queryUnbilledTimeEntries({ clientId, throughDate }));
  const ratedEntries = unbilledEntries.filter(({ rate }) => rate !== null);
  return {
    entries: ratedEntries.slice(0, MAX_LINE_COUNT),
    hasMore: ratedEntries.length > MAX_LINE_COUNT,
    unratedCount: unbilledEntries.length - ratedEntries.length,
  };
}

/** The entry's note is internal, so it stays off the line. */
export function buildTimeLine(entry, taxPct) {
  const { date, workType, minutes, rate, ticketNumber, ticketSubject } = entry;
  const ticketText = ticketNumber ? `: #${ticketNumber} ${ticketSubject}` : '';
  const desc = truncateText(
    `${formatLongDate(date)}, ${workType}, ${minutes} min${ticketText}`,
    MAX_DESCRIPTION_LENGTH,
  );
  if (minutes % EXACT_HOURS_STEP_MINUTES === 0) return { desc, qty: minutes / 60, unitPrice: rate, taxPct };
  return { desc, qty: 1, unitPrice: sumEntries([entry]).amount, taxPct };
}

export function lockTimeEntries(store, entryIds, invoiceId) {
  for (const entryId of entryIds) store.update(`timeEntries/${entryId}`, { invoiceId, locked: true });
}

/** Makes entries billable again. Those in a submitted or approved week stay locked. */
export async function releaseTimeEntries(store, entryIds) {
  const entries = await store.getMany(entryIds.map((entryId) => `timeEntries/${entryId}`));
  const timesheets = await store.getMany(
    entries.map(({ memberId, weekStart }) => getTimesheetPath(memberId, weekStart)),
  );
  entries.forEach(({ id }, index) => {
    store.update(`timeEntries/${id}`, { invoiceId: null, locked: isWeekLocked(timesheets[index]) });
  });
}
