import { defineQuery } from './defineQuery.js';

/** Newest first. */
export const queryTicketMessages = defineQuery({
  permission: 'workspace.read',
  samples: [{ ticketId: 'ticket' }],
  build: ({ ticketId }) => ({ collection: `tickets/${ticketId}/messages`, orderBy: [['sentAt', 'desc']] }),
});

export const queryTicketByThreadToken = defineQuery({
  permission: null,
  samples: [{ threadToken: 'token' }],
  build: ({ threadToken }) => ({
    collection: 'tickets',
    where: [['threadToken', '==', threadToken]],
    limit: 1,
  }),
});

export const queryTicketByNumber = defineQuery({
  permission: null,
  samples: [{ number: 1001 }],
  build: ({ number }) => ({ collection: 'tickets', where: [['number', '==', number]], limit: 1 }),
});
