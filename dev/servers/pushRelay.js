import { json, Router } from 'express';
import { EventEmitter } from 'node:events';

const POLL_TIMEOUT_MS = 25_000;
const MAX_RECORDED_PUSH_COUNT = 5000;

/** Stands in for a push vendor's servers: records pushes in memory and holds each until its device polls. */
export function createPushRelay() {
  const router = Router().use(json());
  const arrivals = new EventEmitter();
  const pushes = [];

  router.post('/', ({ body: { memberId, alert, deviceTokens } }, response) => {
    pushes.push({ memberId, alert, pendingTokens: new Set(deviceTokens) });
    if (pushes.length > MAX_RECORDED_PUSH_COUNT) pushes.shift();
    for (const token of deviceTokens) arrivals.emit(`device:${token}`);
    response.sendStatus(204);
  });

  router.get('/', ({ query }, response) => {
    response.json(pushes.filter(({ memberId }) => memberId === query.memberId).map(({ alert }) => alert));
  });

  // A long poll, because React Native has no EventSource.
  router.post('/devices/:token/poll', ({ params: { token }, body: { receivedAlertIds } }, response) => {
    const getPendingPushes = () => pushes.filter(({ pendingTokens }) => pendingTokens.has(token));
    for (const { alert, pendingTokens } of getPendingPushes()) {
      if (receivedAlertIds.includes(alert.id)) pendingTokens.delete(token);
    }

    function sendPendingAlerts() {
      if (!response.headersSent) response.json(getPendingPushes().map(({ alert }) => alert));
    }

    const timeoutId = setTimeout(sendPendingAlerts, getPendingPushes().length > 0 ? 0 : POLL_TIMEOUT_MS);
    arrivals.on(`device:${token}`, sendPendingAlerts);
    response.on('close', () => {
      clearTimeout(timeoutId);
      arrivals.off(`device:${token}`, sendPendingAlerts);
    });
  });

  return router;
}
