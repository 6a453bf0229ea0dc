import { getAlertPath, mayDeliver } from '../domain/alerts.js';
import { queryMemberDevices } from '../domain/queries/alerts.js';

async function pushAlert({ store, services, now }, memberId, alertId) {
  const [member, alert] = await store.getMany([`members/${memberId}`, getAlertPath(memberId, alertId)]);
  if (!member?.active || !alert || alert.readAt !== null) return;
  // Both instants count: a late job must neither replay a suppressed push nor interrupt quiet hours.
  if (!mayDeliver(member, alert, alert.createdAt) || !mayDeliver(member, alert, now)) return;

  const devices = await store.find(queryMemberDevices({ memberId }));
  const { id, type, title, body, path, ticketId, urgent, createdAt } = alert;
  await services.push.send(
    memberId,
    { id, memberId, type, title, body, path, ticketId, urgent, createdAt },
    devices.map((device) => device.token),
  );
}

async function pushAlerts(scope, { deliveries }) {
  if (!scope.services.push) return;
  const failures = [];
  for (const { alertId, memberIds } of deliveries) {
    const results = await Promise.allSettled(
      memberIds.map((memberId) => pushAlert(scope, memberId, alertId)),
    );
    results.forEach(({ status, reason }, index) => {
      if (status === 'rejected')
        failures.push({ reason, delivery: { alertId, memberIds: [memberIds[index]] } });
    });
  }
  if (failures.length === 0) return;

  // The retry must repeat only the deliveries that failed.
  const payload = { deliveries: failures.map(({ delivery }) => delivery) };
  await scope.transact(({ store }) => store.update(`jobs/${scope.job.id}`, { payload }));
  throw failures[0].reason;
}

export const alertJobs = { handlers: { 'alert.push': { run: pushAlerts } }, sweepTasks: [] };
