import { alertCommands } from '@rovedesk/backend/domain/commands/alerts.js';
import { queryAlerts } from '@rovedesk/backend/domain/queries/alerts.js';

const UNREAD_ALERT_COUNT = 6;

/** The earlier steps raise real alerts. This leaves only each member's newest ones unread. */
export async function seedAlerts(demo) {
  await demo.sweep();
  for (const [memberKey, { id: memberId }] of Object.entries(demo.members)) {
    const createdUntil = (await demo.find(queryAlerts({ memberId })))[UNREAD_ALERT_COUNT]?.createdAt;
    if (createdUntil) await demo.run(memberKey, alertCommands.markAllRead, { createdUntil });
  }
}
