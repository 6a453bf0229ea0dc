import { MAX_MEMBER_COUNT } from '../members.js';
import { UNRESOLVED_STATUSES } from '../tickets.js';
import { defineQuery } from './defineQuery.js';

/** Includes removed members, whose names still appear on past work. */
export const queryMembers = defineQuery({
  permission: 'workspace.read',
  build: () => ({
    collection: 'members',
    orderBy: [
      ['active', 'desc'],
      ['name', 'asc'],
    ],
    limit: MAX_MEMBER_COUNT,
  }),
});

export const queryActiveMembers = defineQuery({
  permission: 'workspace.read',
  samples: [{}, { roles: ['owner'] }],
  build: ({ roles }) => ({
    collection: 'members',
    where: [['active', '==', true], ...(roles ? [['role', 'in', roles]] : [])],
    limit: MAX_MEMBER_COUNT,
  }),
});

export const queryUnresolvedTicketsOfMember = defineQuery({
  permission: null,
  samples: [{ memberId: 'm' }],
  build: ({ memberId }) => ({
    collection: 'tickets',
    where: [
      ['assigneeId', '==', memberId],
      ['status', 'in', UNRESOLVED_STATUSES],
    ],
    limit: 100,
  }),
});
