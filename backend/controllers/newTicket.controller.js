import { CommandError } from '../domain/errors.js';
import { buildOpeningMessage, getNewTicketFields } from '../domain/newTickets.js';
import { getMessagePath } from '../domain/outboundMessages.js';
import { getAsset } from '../services/assets.js';
import { getClient, getContact } from '../services/clients.js';
import { buildThreadHeaders } from '../services/mailThreading.js';
import { enqueueDelivery } from '../services/outbound/enqueueDelivery.js';
import { openTicket } from '../services/tickets.js';
import { logTime } from '../services/timeEntries.js';

async function getReferencedRecords(store, { clientId, contactId, assetId, shouldMail }) {
  const client = await getClient(store, clientId);
  const contact = contactId && (await getContact(store, contactId));
  const asset = assetId && (await getAsset(store, assetId));
  if (contact && contact.clientId !== clientId)
    throw new CommandError('invalid', 'That contact belongs to another client.', 'contactId');
  if (asset && asset.clientId !== clientId)
    throw new CommandError('invalid', 'That asset belongs to another client.', 'clientId');
  if (shouldMail && !contact?.email)
    throw new CommandError('invalid', 'Choose a contact who has an email address.', 'contactId');
  return { client, contact };
}

function addOpeningMessage(context, input, ticket) {
  const { store, workspace } = context;
  const path = getMessagePath(ticket.id, input.messageId);
  const message = buildOpeningMessage(input, ticket, context);
  if (!input.shouldMail) {
    store.create(path, message);
    return;
  }
  const { messageId, references } = buildThreadHeaders({ workspace, ticket, messageId: input.messageId });
  store.create(path, { ...message, messageId, references });
  enqueueDelivery(store, ticket.id, input.messageId);
}

export async function createTicket(context, input) {
  const records = await getReferencedRecords(context.store, input);
  const ticket = await openTicket(context, input.id, getNewTicketFields(input, records, context.member));
  if (input.details) addOpeningMessage(context, input, ticket);
  if (input.time) await logTime(context, { ...input.time, ticketId: ticket.id });
}
