import { randomUUID } from 'node:crypto';
import { buildTicket } from '../../backend/domain/tickets.js';
import { deliverMail } from './deliverMail.js';

/** Delivers a client's first mail at `now`. `sendFollowUp(now)` delivers another to the same ticket. */
export async function openTicketByMail(workspace, { now = Date.now(), ...mailFields } = {}) {
  const messageId = `${randomUUID()}@mail.example`;

  const { ticketId } = await deliverMail(workspace, { ...mailFields, messageId }, now);
  return {
    ticketId,
    getTicket: () => workspace.get(`tickets/${ticketId}`),
    sendFollowUp: (instant = Date.now()) =>
      deliverMail(workspace, { ...mailFields, references: [messageId], text: 'Any news?' }, instant),
  };
}

/** Writes `ticket-0` onwards, numbered from 1001 and newest first, and returns their ids. */
export async function seedTickets(workspace, ticketFields) {
  const now = Date.now();
  const entries = ticketFields.map((fields, index) => [
    `tickets/ticket-${index}`,
    buildTicket({ number: 1001 + index, subject: `Case ${index}`, ...fields }, now - index * 1000),
  ]);
  await workspace.seed(Object.fromEntries(entries));
  return ticketFields.map((_, index) => `ticket-${index}`);
}
