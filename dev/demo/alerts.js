import { alertCommands } from '@rovedesk/backend/domain/commands/alerts.js';
import { noteCommands } from '@rovedesk/backend/domain/commands/notes.js';
import { queryAlerts } from '@rovedesk/backend/domain/queries/alerts.js';

const UNREAD_ALERT_COUNT = 6;

// A viewer is assigned nothing, so only a mention alerts them.
async function mentionViewer(demo) {
  const { id, name } = demo.members.viewer;
  const ticket = (await demo.list('tickets')).find(
    ({ status, priority }) => status === 'open' && priority === 'urgent',
  );
  const text = `@${name} one to include in this month's service review.`;
  await demo.run('lead', noteCommands.add, {
    id: 'service-review',
    ticketId: ticket.id,
    text,
    mentions: [id],
  });
}

/** The earlier steps raise real alerts. This leaves only each member's newest ones unread. */
export async function seedAlerts(demo) {
  await mentionViewer(demo);
  await demo.sweep();
  for (const [memberKey, { id: memberId }] of Object.entries(demo.members)) {
    const createdUntil = (await demo.find(queryAlerts({ memberId })))[UNREAD_ALERT_COUNT]?.createdAt;
    if (createdUntil) await demo.run(memberKey, alertCommands.markAllRead, { createdUntil });
  }
}
