import { deleteApp, initializeApp } from 'firebase/app';
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { initializeFirestore, setLogLevel } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import { connectEmulators, FIREBASE_OPTIONS } from '../../dev/connectEmulators.js';
import { callServer } from '../../frontend/src/services/callServer.js';
import { createFirestoreSource } from '../../frontend/src/services/firestoreSource.js';

setLogLevel('silent');

/** Signs a member in through the Firebase client SDK in this process. `ports` can name proxies. */
export async function connectMember(workspace, memberKey, ports) {
  const { id: memberId, email, password } = workspace.members[memberKey];
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  const db = initializeFirestore(app, { ignoreUndefinedProperties: true });
  const firebase = connectEmulators({ auth: getAuth(app), db, functions: getFunctions(app) }, ports);
  await signInWithEmailAndPassword(firebase.auth, email, password);

  async function call({ endpoint, name }, input) {
    const { result } = await callServer(firebase, memberId, { endpoint, name, input, id: randomUUID() });
    return result;
  }

  return {
    firebase,
    memberId,
    source: createFirestoreSource(db, workspace.id),
    call,
    close: () => deleteApp(app),
  };
}
