import { httpsCallable } from 'firebase/functions';
import { RequestError } from './errors.js';

const CALL_TIMEOUT_MS = 30_000;

// Without `details`, these codes mean that the request or a token refresh got no response.
const NO_RESPONSE_CODES = ['functions/internal', 'functions/unavailable', 'functions/unauthenticated'];

function toRequestError(error) {
  const { details } = error;
  if (!details?.code)
    return new RequestError(NO_RESPONSE_CODES.includes(error.code) ? 'offline' : 'fault', { cause: error });
  if (details.code === 'server-fault') return new RequestError('fault', { cause: error });
  // The session refreshes the token after a role change, so the command only has to wait.
  if (details.code === 'stale-claims') return new RequestError('offline', details);
  return new RequestError('rejected', details);
}

/** Sends one command as the member `memberId`. Returns `{ result, paths, writtenAt }`. */
export async function callServer({ auth, functions }, memberId, { endpoint, id, name, input }) {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== memberId) throw new RequestError('offline');
  try {
    const { data } = await httpsCallable(functions, endpoint, { timeout: CALL_TIMEOUT_MS })({
      id,
      name,
      input,
    });
    return data;
  } catch (error) {
    throw toRequestError(error);
  }
}
