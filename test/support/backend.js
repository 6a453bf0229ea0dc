import express from 'express';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, beforeEach } from 'node:test';
import { createLocalServices } from '../../dev/localServices.js';
import { PROJECT_ID } from '../../dev/project.js';
import { createFileServerApp } from '../../dev/servers/fileServer.js';
import { startHttpServer } from '../../dev/servers/listen.js';
import { startSmtpServer } from '../../dev/servers/smtpServer.js';
import { HOST } from '../../dev/settings.js';
import { createFileServerStore } from '../../dev/standIns/fileServerStore.js';
import { createTestWorkspace } from './testWorkspace.js';

const SMTP_TIMEOUT_MS = 6000;

/** Parses request bodies as Cloud Functions does, including `request.rawBody`. */
function createFunctionApp() {
  const options = { limit: '32mb', verify: (request, response, body) => (request.rawBody = body) };
  const parsers = [express.json, express.text, express.urlencoded].map((createParser) =>
    createParser(options),
  );
  return express().use(parsers, express.raw({ ...options, type: () => true }));
}

/**
 * Runs the backend in this process against the emulators, with its own SMTP and file servers. Its project
 * has no triggers, so jobs run only on `workspace.drainJobs()`. `smtp.mails`, `smtp.hooks` and `pushes` are
 * reset before each test.
 */
export async function startTestBackend() {
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'rovedesk-files-'));
  const smtp = await startSmtpServer();
  const servers = [smtp, await startHttpServer(createFileServerApp(fileDirectory))];
  const pushes = [];
  const services = createLocalServices({
    projectId: `${PROJECT_ID}-backend`,
    settings: { getSmtp: () => ({ host: HOST, port: smtp.port, timeoutMs: SMTP_TIMEOUT_MS }) },
    media: createFileServerStore(servers[1].url),
    push: { send: async (memberId, alert) => pushes.push({ memberId, alert }) },
  });

  beforeEach(() => {
    smtp.mails.length = 0;
    pushes.length = 0;
    Object.assign(smtp.hooks, { onRecipient: null, onMail: null });
  });

  after(async () => {
    await Promise.all(servers.map(({ stop }) => stop()));
    await services.db.terminate();
    await rm(fileDirectory, { recursive: true });
  });

  /** `serviceOverrides` replaces services, such as `{ media: null }` for a release with no MediaStore. */
  function createWorkspace(workspaceFields, serviceOverrides) {
    return createTestWorkspace({ ...services, ...serviceOverrides }, workspaceFields);
  }

  /** Serves an HTTP function's `handler(services, request, response)` and returns its URL. */
  async function serveFunction(handler, serviceOverrides) {
    const app = createFunctionApp().use((request, response) =>
      handler({ ...services, ...serviceOverrides }, request, response),
    );
    servers.push(await startHttpServer(app));
    return servers.at(-1).url;
  }

  return { services, smtp, pushes, createWorkspace, serveFunction };
}
