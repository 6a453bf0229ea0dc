export const PROJECT_ID = 'demo-rovedesk';

// firebase.dev.json repeats the emulator ports.
export const PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  smtp: 2525,
  mailbox: 8025,
  files: 8026,
};
