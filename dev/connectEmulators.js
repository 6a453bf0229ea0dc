import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PORTS, PROJECT_ID } from './project.js';
import { HOST } from './settings.js';

export const FIREBASE_OPTIONS = { apiKey: 'local-api-key', projectId: PROJECT_ID };

export function connectEmulators(firebase, ports = PORTS) {
  connectAuthEmulator(firebase.auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);
  return firebase;
}
