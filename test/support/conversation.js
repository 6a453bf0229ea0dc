import { randomUUID } from 'node:crypto';
import { messageCommands } from '../../backend/domain/commands/messages.js';
import { noteCommands } from '../../backend/domain/commands/notes.js';
import { queryTicketMessages } from '../../backend/domain/queries/messages.js';
import { listMemberAlerts } from './alerts.js';
import { deliverMail } from './deliverMail.js';

/** Opens a ticket from a client's mail, and returns functions that continue its thread and its team chat. */
export async function startConversation(workspace, mailFields = {}) {
  const { ticketId } = await deliverMail(workspace, mailFields);
  const [firstMessage] = await workspace.find(queryTicketMessages({ ticketId }));

  /** Returns the new message's id. */
  async function sendMessage(input, options) {
    const fullInput = {
      id: randomUUID(),
      ticketId,
      inReplyToId: firstMessage.id,
      text: 'On my way.',
      ...input,
    };
    await workspace.run('tech', messageCommands.send, fullInput, options);
    return fullInput.id;
  }

  /** Returns the new note's id. */
  async function addNote(memberKey, text, mentions = []) {
    const id = randomUUID();
    await workspace.run(memberKey, noteCommands.add, { id, ticketId, text, mentions });
    return id;
  }

  return {
    workspace,
    ticketId,
    firstMessage,
    sendMessage,
    addNote,
    deliverMail: (fields) => deliverMail(workspace, fields),
    deliverFollowUp: (text) =>
      deliverMail(workspace, { from: mailFields.from, inReplyTo: firstMessage.messageId, text }),
    getTicket: () => workspace.get(`tickets/${ticketId}`),
    getMessage: (messageId) => workspace.get(`tickets/${ticketId}/messages/${messageId}`),
    getNote: (noteId) => workspace.get(`tickets/${ticketId}/notes/${noteId}`),
    listAlerts: (memberKey) => listMemberAlerts(workspace, memberKey),
  };
}
