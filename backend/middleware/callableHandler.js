import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { CommandError } from '../domain/errors.js';
import { createDispatcher } from './dispatcher.js';

// Every error carries `details`, because the client SDK reports a lost connection as `internal` too.
function toHttpsError(error, commandName) {
  if (error instanceof CommandError) {
    const { code, message, field } = error;
    const status = ['forbidden', 'not-member'].includes(code) ? 'permission-denied' : 'failed-precondition';
    return new HttpsError(status, message, { code, message, field });
  }
  logger.error(`Command ${commandName} failed`, error);
  return new HttpsError('internal', 'Server fault', { code: 'server-fault' });
}

export function createCallableHandler(routes, services) {
  const dispatch = createDispatcher(routes, services);

  return async function handleCall({ auth, data }) {
    if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
    try {
      return await dispatch(
        { uid: auth.uid, workspaceId: auth.token.workspaceId, role: auth.token.role },
        data,
      );
    } catch (error) {
      throw toHttpsError(error, data?.name);
    }
  };
}

/** Serves `controller(services, input)` to callers who need not be signed in. It must authorise the call itself. */
export function createAnonymousHandler(controller, services) {
  return async function handleCall({ data }) {
    try {
      return await controller(services, data);
    } catch (error) {
      throw toHttpsError(error, controller.name);
    }
  };
}
