import '../environment.js';
import path from 'node:path';
import { PORTS } from '../project.js';
import { createFileServerApp } from '../servers/fileServer.js';
import { startHttpServer } from '../servers/listen.js';
import { createMailboxApp } from '../servers/mailbox.js';
import { createPushRelay } from '../servers/pushRelay.js';
import { enableFaultAddresses } from '../servers/smtpFaults.js';
import { startSmtpServer } from '../servers/smtpServer.js';
import { startEmulators } from './emulators.js';
import { addCleanup } from './lifecycle.js';

/** Starts the SMTP server, its mailbox page, and the server for files and pushes. */
async function startLocalServers(dataDirectory) {
  const smtp = await startSmtpServer(PORTS.smtp);
  enableFaultAddresses(smtp);
  const mailbox = await startHttpServer(createMailboxApp(smtp.mails), PORTS.mailbox);
  const fileApp = createFileServerApp(path.join(dataDirectory, 'files')).use('/push', createPushRelay());
  const files = await startHttpServer(fileApp, PORTS.files);
  for (const { stop } of [smtp, mailbox, files]) addCleanup(stop);
  return { smtp };
}

/** Starts everything but the app. `keepsData` saves the emulators' data in `dataDirectory` at shutdown. */
export async function startBackendStack({ dataDirectory, keepsData }) {
  const servers = await startLocalServers(dataDirectory);
  await startEmulators({ exportDirectory: keepsData ? path.join(dataDirectory, 'emulators') : null });
  return servers;
}
