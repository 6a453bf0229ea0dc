import { createClient, setClientArchived, updateClient } from '../controllers/client.controller.js';
import { createContact, setContactArchived, updateContact } from '../controllers/contact.controller.js';
import { clientCommands, contactCommands } from '../domain/commands/clients.js';
import { defineRoute } from './defineRoute.js';

export const clientRoutes = [
  defineRoute(clientCommands.create, 'desk.work', createClient),
  defineRoute(clientCommands.update, 'desk.work', updateClient),
  defineRoute(clientCommands.setArchived, 'desk.work', setClientArchived),
  defineRoute(contactCommands.create, 'desk.work', createContact),
  defineRoute(contactCommands.update, 'desk.work', updateContact),
  defineRoute(contactCommands.setArchived, 'desk.work', setContactArchived),
];
