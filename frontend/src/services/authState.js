import AsyncStorage from '@react-native-async-storage/async-storage';
import { onIdTokenChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import { createId } from './ids';
import { openSession } from './session';
import { createVersionedStorage } from './versionedStorage';
import { watchDevice } from './watchDevice';

const accountStorage = createVersionedStorage(AsyncStorage, 'rovedesk/account/');
const signOutHandlers = new Set();

/** `status` is `loading`, `signedOut` or `signedIn`. `notice` says why the app signed the user out. */
export const authStore = createStore(() => ({ status: 'loading', session: null, notice: null }));

let services = null;
let stopWatchingDevice = null;
let lastTransition = Promise.resolve();

// Auth events can arrive while a session is still opening or closing.
function enqueueTransition(transition) {
  lastTransition = lastTransition.then(transition).catch((error) => {
    console.warn('Session transition failed', error);
    authStore.setState({ status: 'signedOut', session: null, notice: 'failed' });
  });
  return lastTransition;
}

async function startSession({ workspaceId, memberId }) {
  const { firebase, media } = services;
  const onRemoved = () => enqueueTransition(() => endSession(firebase.auth.currentUser ? 'uninvited' : null));
  const options = { firebase, media, storage: AsyncStorage, createId, workspaceId, memberId, onRemoved };
  const session = await openSession(options);
  stopWatchingDevice = watchDevice(session);
  authStore.setState({ status: 'signedIn', session, notice: null });
}

/** Wipes the cache. The outbox and drafts stay under the member's own keys for their return. */
async function closeSession() {
  const { session } = authStore.getState();
  if (!session) return;
  await Promise.all([...signOutHandlers].map((handler) => handler(session).catch(console.warn)));
  authStore.setState({ status: 'loading', session: null });
  stopWatchingDevice();
  await session.close();
  await session.recordCache.clear();
  await accountStorage.clear();
}

async function endSession(notice) {
  await closeSession();
  await signOut(services.firebase.auth);
  authStore.setState({ status: 'signedOut', notice });
}

async function handleUser(user) {
  if (user !== services.firebase.auth.currentUser) return;
  if (user && user.uid === authStore.getState().session?.memberId) return;
  await closeSession();
  if (!user) {
    authStore.setState({ status: 'signedOut' });
    return;
  }

  const { claims } = await user.getIdTokenResult();
  if (!claims.workspaceId) {
    await endSession('uninvited');
    return;
  }
  const identity = { workspaceId: claims.workspaceId, memberId: user.uid };
  await accountStorage.save('identity', identity).catch(console.warn);
  await startSession(identity);
}

/** Resumes the last member from the device at once, because Firebase can take a minute on a bad network. */
export function startAuth(appServices) {
  services = appServices;
  enqueueTransition(async () => {
    const { entries } = await accountStorage.loadAll();
    if (entries.length > 0) await startSession(entries[0].value);
  });
  // onAuthStateChanged would miss the same user signing in again after their session failed to open.
  onIdTokenChanged(services.firebase.auth, (user) => enqueueTransition(() => handleUser(user)));
}

export function signOutMember() {
  return enqueueTransition(() => endSession(null));
}

/** Runs async `handler(session)` just before a session ends. Returns a function that removes it. */
export function addSignOutHandler(handler) {
  signOutHandlers.add(handler);
  return () => signOutHandlers.delete(handler);
}

/** Returns the session once any pending sign-in has settled, or `null`. For code outside React. */
export async function waitForSession() {
  await lastTransition;
  return authStore.getState().session;
}
