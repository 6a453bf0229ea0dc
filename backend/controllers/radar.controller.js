import { CommandError } from '../domain/errors.js';
import { buildMessage } from '../domain/messages.js';
import { getMessagePath, renderTextAsHtml } from '../domain/outboundMessages.js';
import { getRadarStatusFields, planRadarTicket } from '../domain/radar.js';
import { getTicket, openTicket } from '../services/tickets.js';

export async function setRadarStatus(context, input) {
  const path = `radarItems/${input.itemId}`;
  context.store.update(path, getRadarStatusFields(await context.store.getExisting(path), input, context));
}

export async function createRadarTicket(context, { itemId, ticketId }) {
  const { store, member, workspace, now } = context;
  const path = `radarItems/${itemId}`;
  const item = await store.getExisting(path);
  if (item.ticketId) {
    const { number } = await getTicket(store, item.ticketId);
    throw new CommandError('has-ticket', `This alert already has ticket #${number}.`);
  }

  const { ticketFields, itemFields } = planRadarTicket(item, ticketId, context);
  const { number, subject } = await openTicket(context, ticketId, ticketFields);
  const bodyText = item.summary || subject;
  const message = buildMessage({
    ticketId,
    direction: 'out',
    kind: 'log',
    from: workspace.deskAddress,
    fromName: 'Alert Radar',
    subject,
    bodyHtml: renderTextAsHtml(bodyText),
    bodyText,
    authorId: member.id,
    sentAt: now,
  });
  store.create(getMessagePath(ticketId, itemId), message);
  store.update(path, itemFields);
  return { number };
}
