import { getMessagePath } from '../domain/outboundMessages.js';
import { describeJobError, PermanentJobError } from '../services/jobQueue.js';
import { buildMail } from '../services/outbound/buildMail.js';
import { alertMessageAuthor, failMessage } from '../services/outbound/failMessage.js';
import { sendJobMail } from '../services/sendJobMail.js';

const DEFERRED_ERROR = { code: 'deferred', message: 'It could not leave yet. We will keep trying.' };

function getTicketAndMessage(store, { ticketId, messageId }) {
  return store.getMany([`tickets/${ticketId}`, getMessagePath(ticketId, messageId)]);
}

function setSendState(store, { ticketId, messageId }, sendState, sendError = null) {
  store.update(getMessagePath(ticketId, messageId), { sendState, sendError });
}

/** Returns the message, or `null` when an earlier run recorded its outcome but left the job behind. */
async function markSending({ store }, payload) {
  const message = await store.get(getMessagePath(payload.ticketId, payload.messageId));
  if (['sent', 'failed'].includes(message.sendState)) return null;
  setSendState(store, payload, 'sending');
  return message;
}

async function markSent(context, payload, rejectedAddresses) {
  const [ticket, message] = await getTicketAndMessage(context.store, payload);
  if (message.sendState === 'failed') return; // A bounce arrived first.
  if (rejectedAddresses.length === 0) {
    setSendState(context.store, payload, 'sent');
    return;
  }
  const sendError = { code: 'partial', message: `The mail server refused ${rejectedAddresses.join(', ')}.` };
  setSendState(context.store, payload, 'sent', sendError);
  await alertMessageAuthor(context, ticket, message, sendError);
}

async function deliverMessage(scope, payload) {
  const message = await scope.transact((context) => markSending(context, payload));
  if (!message) return;
  try {
    const { rejected } = await sendJobMail(scope, await buildMail(scope, message));
    await scope.transact((context) => markSent(context, payload, rejected));
  } catch (error) {
    if (!(error instanceof PermanentJobError))
      await scope.transact(({ store }) => setSendState(store, payload, 'queued', DEFERRED_ERROR));
    throw error;
  }
}

async function handleDeliveryFailure(context, payload, error) {
  const [ticket, message] = await getTicketAndMessage(context.store, payload);
  const sendError = describeJobError(error, 'It could not leave after several tries.');
  await failMessage(context, ticket, message, sendError);
}

export const messageJobs = {
  handlers: { 'message.deliver': { run: deliverMessage, onFailure: handleDeliveryFailure } },
  sweepTasks: [],
};
