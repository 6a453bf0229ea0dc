import express from 'express';
import path from 'node:path';
import { PORTS } from '../project.js';
import { startHttpServer } from '../servers/listen.js';
import { APP_URL } from '../settings.js';
import { DEV_DIRECTORY } from './directories.js';
import { addCleanup, runCommand, startProcess } from './lifecycle.js';

const BUILD_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

/** Starts Expo's dev server and builds the web bundle once, so that the first page load is quick. */
export async function startExpo() {
  await startProcess({
    command: 'expo',
    args: ['start', '--localhost', '--port', String(PORTS.app)],
    cwd: DEV_DIRECTORY,
    readyPattern: /Waiting on/,
    onLine: (line) => /error|warn|failed|unable/i.test(line) && console.log(`[expo] ${line}`),
  });
  const page = await (await fetch(APP_URL, { headers: { accept: 'text/html' } })).text();
  const bundle = await fetch(new URL(page.match(/<script src="([^"]+)"/)[1], APP_URL));
  const text = await bundle.text();
  if (!bundle.ok) throw new Error(`The web bundle did not build: ${text.slice(0, 500)}`);
}

/** Builds the dev entry for production, as the browser tests and the benchmark use it, and serves it. */
export async function serveProductionBuild() {
  const args = ['export', '--platform', 'web', '--output-dir', BUILD_DIRECTORY];
  const exitCode = await runCommand('expo', args, {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (exitCode !== 0) throw new Error(`expo export stopped with exit code ${exitCode}.`);

  const app = express().use(express.static(BUILD_DIRECTORY));
  app.use((request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }));
  addCleanup((await startHttpServer(app, PORTS.app)).stop);
}
