import { defineQuery } from './defineQuery.js';

const PAGE_SIZE = 5000;

/** Every record of `collection`, in id order. */
export const queryAllRecords = defineQuery({
  permission: null,
  samples: [{ collection: 'assets' }],
  build: ({ collection }) => ({ collection, limit: PAGE_SIZE }),
});
