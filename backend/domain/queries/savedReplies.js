import { defineQuery, SAMPLE_MEMBER_ID } from './defineQuery.js';

/** An `ownerId` of `null` selects the shared replies. */
export const querySavedReplies = defineQuery({
  permission: 'desk.work',
  samples: [{ ownerId: null }, { ownerId: SAMPLE_MEMBER_ID }],
  build: ({ ownerId }) => ({
    collection: 'savedReplies',
    where: [['ownerId', '==', ownerId]],
    orderBy: [['title', 'asc']],
    limit: 200,
  }),
});
