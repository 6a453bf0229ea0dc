import {
  queryEntriesWithoutRate,
  queryTicketEntries,
  queryTimersDueForReminder,
} from '../domain/queries/time.js';
import { getTicketFields } from '../domain/timeEntries.js';
import { getTimerPath } from '../domain/timers.js';
import { createAlerts } from '../services/alerts.js';
import { processPages } from '../services/paging.js';
import { getRateFields } from '../services/rates.js';
import { getTicket } from '../services/tickets.js';

async function refreshEntries({ store }, ids) {
  for (const entry of await store.getMany(ids.map((id) => `timeEntries/${id}`))) {
    if (!entry?.ticketId || entry.invoiceId) continue;
    const ticketFields = getTicketFields(await getTicket(store, entry.ticketId));
    const rateFields = await getRateFields(store, { ...entry, ...ticketFields }, entry);
    if (ticketFields.clientId !== entry.clientId || rateFields.rate !== entry.rate) {
      store.update(`timeEntries/${entry.id}`, { ...ticketFields, ...rateFields });
    }
  }
}

/** Gives each uninvoiced entry of `query` its ticket's current client, and the rate that follows from it. */
function refreshMatchingEntries(scope, query) {
  return processPages(query, async (after) => {
    const entries = await scope.store.find(query, { after });
    const ids = entries.map(({ id }) => id);
    await scope.transact((context) => refreshEntries(context, ids));
    return entries;
  });
}

async function remindMember(context, memberId) {
  const { store, now } = context;
  const { running, remindAt } = await store.get(getTimerPath(memberId));
  if (remindAt === null || remindAt > now) return;
  store.update(getTimerPath(memberId), { remindAt: null });
  await createAlerts(context, {
    type: 'timerReminder',
    recipientIds: [memberId],
    title: 'Your timer has run for over 4 hours',
    body: `#${running.ticketNumber} ${running.ticketSubject}`,
    ticketId: running.ticketId,
  });
}

async function sendTimerReminders(scope) {
  for (const { memberId } of await scope.store.find(queryTimersDueForReminder({ now: scope.now }))) {
    await scope.transact((context) => remindMember(context, memberId));
  }
}

export const timeJobs = {
  handlers: {
    'time.fillMissingRates': { run: (scope) => refreshMatchingEntries(scope, queryEntriesWithoutRate()) },
    'time.moveTicketEntries': {
      run: (scope, { ticketId }) => refreshMatchingEntries(scope, queryTicketEntries({ ticketId })),
    },
  },
  sweepTasks: [sendTimerReminders],
};
