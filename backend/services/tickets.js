import { buildTicket } from '../domain/tickets.js';
import { allocateNumber } from './counters.js';
import { createToken } from './secrets.js';

/** Creates a numbered ticket from `fields` and returns it. */
export async function openTicket({ store, now }, ticketId, fields) {
  const number = await allocateNumber(store, 'tickets');
  const ticket = buildTicket({ ...fields, number, threadToken: createToken() }, now);
  store.create(`tickets/${ticketId}`, ticket);
  return { ...ticket, id: ticketId };
}

/** Applies `changes` to `ticket` and returns the changed ticket. */
export async function changeTicket({ store, now }, ticket, changes) {
  const fields = { ...changes, updatedAt: now };
  store.update(`tickets/${ticket.id}`, fields);
  return { ...ticket, ...fields };
}

export async function changeTickets(context, tickets, changes) {
  for (const ticket of tickets) await changeTicket(context, ticket, changes);
}
