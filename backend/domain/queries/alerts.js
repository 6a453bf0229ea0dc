import { defineQuery, SAMPLE_MEMBER_ID } from './defineQuery.js';

const MAX_DEVICE_COUNT = 10;

export const queryAlerts = defineQuery({
  permission: 'workspace.read',
  samples: [{ memberId: SAMPLE_MEMBER_ID }],
  build: ({ memberId }) => ({
    collection: `members/${memberId}/alerts`,
    orderBy: [['createdAt', 'desc']],
  }),
});

export const queryUnreadAlerts = defineQuery({
  permission: 'workspace.read',
  samples: [{ memberId: SAMPLE_MEMBER_ID }, { memberId: SAMPLE_MEMBER_ID, createdUntil: 1 }],
  build: ({ memberId, createdUntil }) => ({
    collection: `members/${memberId}/alerts`,
    where: [
      ['readAt', '==', null],
      ...(createdUntil === undefined ? [] : [['createdAt', '<=', createdUntil]]),
    ],
    orderBy: [['createdAt', 'desc']],
    limit: 100,
  }),
});

export const queryMemberDevices = defineQuery({
  permission: null,
  samples: [{ memberId: 'm' }],
  build: ({ memberId }) => ({
    collection: 'devices',
    where: [['memberId', '==', memberId]],
    orderBy: [['registeredAt', 'desc']],
    limit: MAX_DEVICE_COUNT,
  }),
});
