import { getAlertReadPatches } from '@rovedesk/backend/domain/alerts.js';

const UNREAD_ALERT_COUNT = 4;

/** The earlier steps raise real alerts. This leaves unread only the newest of a few types for each member. */
export async function seedAlerts(demo) {
  await demo.sweep();
  for (const { id: memberId } of Object.values(demo.members)) {
    const alerts = (await demo.list(`members/${memberId}/alerts`)).toSorted(
      (left, right) => right.createdAt - left.createdAt,
    );
    const unreadAlerts = alerts
      .filter((alert) => alert === alerts.find(({ type }) => type === alert.type))
      .slice(0, UNREAD_ALERT_COUNT);
    const readIds = alerts.filter((alert) => !unreadAlerts.includes(alert)).map(({ id }) => id);
    await demo.transact(({ store, now }) => store.applyPatches(getAlertReadPatches(memberId, readIds, now)));
  }
}
