import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { settings, smtpCredentials, vaultKeyRing } from './config/settings.js';
import { unregisterDevice } from './controllers/alert.controller.js';
import { handleClientPage } from './controllers/clientPage.controller.js';
import { handleInboundMail } from './controllers/inboundMail.controller.js';
import { handleRadarWebhook } from './controllers/radarWebhook.controller.js';
import { runJob } from './jobs/runJob.js';
import { sweep } from './jobs/sweep.js';
import { createAnonymousHandler, createCallableHandler } from './middleware/callableHandler.js';
import { apiRoutes } from './routes/index.js';
import { vaultRoutes } from './routes/vault.routes.js';
import { createServices } from './services/createServices.js';
import { openWorkspaceScope } from './services/workspaceScope.js';

// A mail of 35 MiB is held several times over while it is parsed or encoded.
const MAIL_OPTIONS = { memory: '2GiB', concurrency: 4, timeoutSeconds: 300 };
const JOB_OPTIONS = { ...MAIL_OPTIONS, secrets: [smtpCredentials] };

/** Builds every Cloud Function. `vendors` is `{ media, push, billing }`; each may be `null`. */
export function buildFunctions(vendors) {
  const services = createServices({ app: initializeApp(), settings, ...vendors });
  const bindServices = (handler) => (request, response) => handler(services, request, response);

  async function handleJobCreated({ params, data }) {
    const scope = await openWorkspaceScope(services, params.workspaceId);
    if (scope) await runJob(scope, { ...data.data(), id: params.jobId });
  }

  return {
    api: onCall({ memory: '1GiB' }, createCallableHandler(apiRoutes, services)),
    vault: onCall(
      { memory: '512MiB', secrets: [vaultKeyRing] },
      createCallableHandler(vaultRoutes, services),
    ),
    unregisterDevice: onCall({ memory: '512MiB' }, createAnonymousHandler(unregisterDevice, services)),
    inboundMail: onRequest(MAIL_OPTIONS, bindServices(handleInboundMail)),
    radarWebhook: onRequest({ memory: '512MiB' }, bindServices(handleRadarWebhook)),
    clientPages: onRequest({ memory: '1GiB' }, bindServices(handleClientPage)),
    jobRunner: onDocumentCreated(
      { ...JOB_OPTIONS, document: 'workspaces/{workspaceId}/jobs/{jobId}' },
      handleJobCreated,
    ),
    sweep: onSchedule({ ...JOB_OPTIONS, schedule: 'every 1 minutes' }, () => sweep(services, Date.now())),
  };
}
