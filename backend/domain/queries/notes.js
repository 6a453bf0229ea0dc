import { defineQuery } from './defineQuery.js';

export const queryTicketNotes = defineQuery({
  permission: 'workspace.read',
  samples: [{ ticketId: 't' }],
  build: ({ ticketId }) => ({
    collection: `tickets/${ticketId}/notes`,
    orderBy: [['createdAt', 'desc']],
  }),
});
