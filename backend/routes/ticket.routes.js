import {
  archiveTickets,
  assignTickets,
  changeTicketAssets,
  changeTicketPeople,
  changeTicketTags,
  setTicketBoard,
  setTicketClient,
  setTicketPinned,
  setTicketPriority,
  setTicketStatus,
  setTicketSubject,
  snoozeTickets,
  takeTicket,
} from '../controllers/ticket.controller.js';
import { ticketCommands } from '../domain/commands/tickets.js';
import { defineRoute } from './defineRoute.js';

export const ticketRoutes = [
  defineRoute(ticketCommands.take, 'desk.work', takeTicket),
  defineRoute(ticketCommands.assign, 'desk.work', assignTickets),
  defineRoute(ticketCommands.setStatus, 'desk.work', setTicketStatus),
  defineRoute(ticketCommands.snooze, 'desk.work', snoozeTickets),
  defineRoute(ticketCommands.archive, 'desk.work', archiveTickets),
  defineRoute(ticketCommands.setPriority, 'desk.work', setTicketPriority),
  defineRoute(ticketCommands.setBoard, 'desk.work', setTicketBoard),
  defineRoute(ticketCommands.changeTags, 'desk.work', changeTicketTags),
  defineRoute(ticketCommands.setPinned, 'desk.work', setTicketPinned),
  defineRoute(ticketCommands.setSubject, 'desk.work', setTicketSubject),
  defineRoute(ticketCommands.setClient, 'desk.work', setTicketClient),
  defineRoute(ticketCommands.changePeople, 'desk.work', changeTicketPeople),
  defineRoute(ticketCommands.changeAssets, 'desk.work', changeTicketAssets),
];
