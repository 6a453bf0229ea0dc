import { randomUUID } from 'node:crypto';

/** Ends a job without a retry. `message` may be shown to users. */
export class PermanentJobError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'PermanentJobError';
    this.code = code;
  }
}

/** Returns the `{ code, message }` that users see for the `error` that ended a mail job. */
export function describeJobError(error, unreachableMessage) {
  if (error instanceof PermanentJobError) return { code: error.code, message: error.message };
  return { code: 'unreachable', message: unreachableMessage };
}

/**
 * Schedules work to run after the store's transaction commits. Jobs that share a `queueKey` run one at a
 * time, oldest first. Keep `payload` small: it travels in the trigger's event.
 */
export function enqueueJob(store, type, payload, { queueKey = null } = {}) {
  store.create(`jobs/${randomUUID()}`, {
    type,
    payload,
    queueKey,
    createdAt: Date.now(),
    runAt: 0,
    attemptCount: 0,
    mailBodyStarted: false,
  });
}
