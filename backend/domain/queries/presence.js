import { defineQuery } from './defineQuery.js';

export const queryTicketPresence = defineQuery({
  permission: 'workspace.read',
  samples: [{ ticketId: 't' }],
  build: ({ ticketId }) => ({ collection: `tickets/${ticketId}/presence`, orderBy: [['lastBeat', 'desc']] }),
});
