import { connect } from 'node:net';
import which from 'which';
import { PORTS } from '../project.js';
import { HOST } from '../settings.js';

const PREREQUISITES = [
  { command: 'java', message: 'Java is missing: install a JRE, version 17 or later.' },
  { command: 'firebase', message: 'The Firebase CLI is missing: run "npm install -g firebase-tools@14".' },
];

export function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = connect(port, HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

/** Throws a one-line error for the first missing prerequisite or busy port. */
export async function runPreflightChecks() {
  for (const { command, message } of PREREQUISITES) {
    if (!(await which(command, { nothrow: true }))) throw new Error(message);
  }
  for (const [name, port] of Object.entries(PORTS)) {
    if (await isPortInUse(port))
      throw new Error(`Port ${port} (${name}) is busy: stop the program that is using it.`);
  }
}
