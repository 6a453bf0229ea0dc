import { retryMessage, sendMessage } from '../controllers/message.controller.js';
import { createTicket } from '../controllers/newTicket.controller.js';
import { messageCommands } from '../domain/commands/messages.js';
import { newTicketCommands } from '../domain/commands/newTickets.js';
import { defineRoute } from './defineRoute.js';

export const messageRoutes = [
  defineRoute(messageCommands.send, 'desk.work', sendMessage),
  defineRoute(messageCommands.retry, 'desk.work', retryMessage),
  defineRoute(newTicketCommands.create, 'desk.work', createTicket),
];
