import { queryDueTickets } from '../domain/queries/tickets.js';
import { getSlaEventFields } from '../domain/sla.js';
import { alertTicketWatchers } from '../services/alerts.js';
import { processPages } from '../services/paging.js';
import { changeTicket, recordTicketEvent } from '../services/tickets.js';

const SLA_ALERTS_BY_EVENT_TYPE = {
  slaWarning: { type: 'slaAtRisk', body: 'The client is waiting, and the reply is due soon.' },
  slaBreached: { type: 'slaBreached', body: 'The reply to the client is overdue.' },
};

/** Runs `handleTicket(context, ticket)`, which must move `field` past now, on every ticket where it is due. */
async function processDueTickets({ store, transact, now }, field, handleTicket) {
  const query = queryDueTickets({ field, now });
  await processPages(query, async () => {
    // Queried outside the transaction, so that an idle sweep locks nothing.
    const dueTickets = await store.find(query, { select: [field] });
    if (dueTickets.length === 0) return [];
    const paths = dueTickets.map(({ id }) => `tickets/${id}`);
    await transact(async (context) => {
      for (const ticket of await context.store.getMany(paths)) {
        if (ticket[field] !== null && ticket[field] <= now) await handleTicket(context, ticket);
      }
    });
    return dueTickets;
  });
}

async function endSnooze(context, ticket) {
  await changeTicket(context, ticket, { status: 'open', snoozeUntil: null });
  await alertTicketWatchers(context, ticket, 'snoozeEnded', { body: 'The ticket is open again.' });
}

// When both instants have passed since the last sweep, only the breach is recorded.
async function recordSlaEvent(context, ticket) {
  const eventType = context.now >= ticket.slaDueAt ? 'slaBreached' : 'slaWarning';
  const { type, body } = SLA_ALERTS_BY_EVENT_TYPE[eventType];
  context.store.update(`tickets/${ticket.id}`, getSlaEventFields(ticket, eventType));
  recordTicketEvent(context, ticket, { type: eventType, to: ticket.slaDueAt });
  await alertTicketWatchers(context, ticket, type, { body });
}

export const ticketJobs = {
  handlers: {},
  sweepTasks: [
    (scope) => processDueTickets(scope, 'snoozeUntil', endSnooze),
    (scope) => processDueTickets(scope, 'slaCheckAt', recordSlaEvent),
  ],
};
