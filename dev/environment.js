// Imported for its effect: points this process and its children at the emulators, and keeps them offline.
import { PORTS, PROJECT_ID } from './project.js';
import { HOST } from './settings.js';

Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1', // Otherwise Expo downloads the React Native DevTools desktop app.
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
});
