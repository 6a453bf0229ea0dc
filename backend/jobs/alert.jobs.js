import { buildPushPayload, getAlertPath, mayPushNow } from '../domain/alerts.js';
import { queryMemberDevices } from '../domain/queries/alerts.js';
import { markAlertsRead } from '../services/markAlertsRead.js';

async function pushAlert({ store, services, now }, memberId, alertId) {
  const [member, alert] = await store.getMany([`members/${memberId}`, getAlertPath(memberId, alertId)]);
  if (!member?.active || !alert || alert.readAt !== null) return;
  if (!mayPushNow(member, alert, now)) return;

  const deviceTokens = (await store.find(queryMemberDevices({ memberId }))).map((device) => device.token);
  await services.push.send(memberId, buildPushPayload(memberId, alert), deviceTokens);
}

async function pushAlerts(scope, { deliveries }) {
  const failures = [];
  for (const { alertId, memberIds } of deliveries) {
    const attempts = memberIds.map((memberId) =>
      pushAlert(scope, memberId, alertId).catch((error) => failures.push({ error, alertId, memberId })),
    );
    await Promise.all(attempts);
  }
  if (failures.length === 0) return;

  // The retry must repeat only the deliveries that failed.
  const payload = {
    deliveries: failures.map(({ alertId, memberId }) => ({ alertId, memberIds: [memberId] })),
  };
  await scope.transact(({ store }) => store.update(`jobs/${scope.job.id}`, { payload }));
  throw failures[0].error;
}

export const alertJobs = {
  handlers: {
    'alert.push': { run: pushAlerts },
    'alert.markRead': {
      run: (scope, payload) => scope.transact((context) => markAlertsRead(context, payload)),
    },
  },
  sweepTasks: [],
};
