import { queryTicketByNumber, queryTicketByThreadToken } from '../../domain/queries/messages.js';
import { parseDeskMessageId } from '../mailThreading.js';
import { hashText } from '../tokens.js';

const MAX_CHECKED_ID_COUNT = 100;
const TICKET_NUMBER_TAG = /\[#(\d{1,9})\]/;
const TICKET_NUMBER_MENTION = /#(\d{1,9})\b/;

// A Message-ID may be long or contain "/", so its hash is the document id.
const getMailIdPath = (headerId) => `mailIds/${hashText(headerId)}`;

/** Lets later mail join the ticket of an inbound `message` by naming its Message-ID. */
export async function registerMessageId(store, { messageId, ticketId, from }) {
  if (!messageId) return;
  const registered = await store.get(getMailIdPath(messageId));
  // A device may reuse its own id, but another sender must not redirect the replies to one.
  if (!registered || registered.from === from) store.set(getMailIdPath(messageId), { ticketId, from });
}

/** Returns the id of the ticket that `headerId` belongs to when this desk issued it, else `null`. */
export async function findTicketIdByDeskMessageId(store, headerId) {
  const deskId = parseDeskMessageId(headerId);
  const [ticket] = deskId ? await store.find(queryTicketByThreadToken(deskId), { select: [] }) : [];
  return ticket?.id ?? null;
}

async function findTicketIdByHeaders(store, { inReplyTo, references, bounce }) {
  const closestFirstIds = [
    ...(bounce?.originalMessageIds ?? []),
    ...inReplyTo,
    ...references.toReversed(),
    ...(bounce?.originalReferences ?? []),
  ];
  const headerIds = [...new Set(closestFirstIds)].slice(0, MAX_CHECKED_ID_COUNT);
  const registrations = await store.getMany(headerIds.map(getMailIdPath));
  for (const [index, headerId] of headerIds.entries()) {
    const ticketId = (await findTicketIdByDeskMessageId(store, headerId)) ?? registrations[index]?.ticketId;
    if (ticketId) return ticketId;
  }
  return null;
}

// Ticket numbers are guessable, so one counts only from an address that is already on the ticket.
async function findTicketIdBySubject(store, { subject, from }) {
  const match = TICKET_NUMBER_TAG.exec(subject) ?? TICKET_NUMBER_MENTION.exec(subject);
  const [ticket] = match && from ? await store.find(queryTicketByNumber({ number: Number(match[1]) })) : [];
  if (!ticket) return null;
  const contacts = await store.getMany(ticket.contactIds.map((contactId) => `contacts/${contactId}`));
  const addresses = [...ticket.participants, ...contacts.map((contact) => contact?.email)];
  return addresses.includes(from.address) ? ticket.id : null;
}

/** Returns the id of the ticket that `mail` continues, or `null`. */
export async function findThreadTicketId(store, mail) {
  return (await findTicketIdByHeaders(store, mail)) ?? findTicketIdBySubject(store, mail);
}
