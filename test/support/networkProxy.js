import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { connect } from 'node:net';
import { PORTS } from '../../dev/project.js';
import { startHttpServer } from '../../dev/servers/listen.js';
import { HOST } from '../../dev/settings.js';

const LOOPBACK_HOSTS = ['localhost', HOST];

/**
 * An HTTP proxy for one browser context. It can cut or delay traffic to the backend, and it refuses and
 * records every request that would leave this machine. The app's own files always pass at full speed,
 * because a phone has them installed.
 */
export async function startNetworkProxy() {
  const externalUrls = [];
  const backendResponses = new Set();
  const conditions = { isCut: false, roundTripMs: 0, blockedPorts: [], onResponseChunk: null };

  function forwardRequest(request, response) {
    const url = new URL(request.url);
    const port = Number(url.port);
    const isBackend = port !== PORTS.app;
    if (!LOOPBACK_HOSTS.includes(url.hostname)) {
      externalUrls.push(request.url);
      response.writeHead(404).end();
      return;
    }
    if (isBackend && (conditions.isCut || conditions.blockedPorts.includes(port))) {
      response.destroy();
      return;
    }

    // A phone sends no CORS preflight, so one must not add a round trip.
    const delayMs = isBackend && request.method !== 'OPTIONS' ? conditions.roundTripMs / 2 : 0;
    const runDelayed = (action) => (delayMs > 0 ? setTimeout(action, delayMs) : action());
    const { method, headers } = request;
    const upstream = sendRequest({
      host: HOST,
      port,
      path: url.pathname + url.search,
      method,
      headers,
      agent: false,
    });
    upstream.on('error', () => response.destroy());
    upstream.on('response', (answer) => {
      runDelayed(() => response.writeHead(answer.statusCode, answer.headers).flushHeaders());
      answer.on('data', (chunk) => runDelayed(() => response.write(chunk)));
      if (isBackend) answer.on('data', (chunk) => conditions.onResponseChunk?.(chunk));
      answer.on('end', () => runDelayed(() => response.end()));
      answer.on('error', () => response.destroy());
    });
    runDelayed(() => request.pipe(upstream));

    if (isBackend) backendResponses.add(response);
    once(response, 'close').finally(() => {
      backendResponses.delete(response);
      upstream.destroy();
    });
  }

  // Only the dev server's WebSocket may tunnel; anything else is HTTPS to another host.
  function openTunnel(request, socket) {
    socket.on('error', () => socket.destroy());
    if (request.url !== `localhost:${PORTS.app}`) {
      externalUrls.push(`https://${request.url}`);
      socket.destroy();
      return;
    }
    const upstream = connect(PORTS.app, HOST).on('error', () => socket.destroy());
    socket.write('HTTP/1.1 200 OK\r\n\r\n');
    socket.pipe(upstream).pipe(socket);
  }

  function setConditions(changes) {
    Object.assign(conditions, changes);
    if (conditions.isCut) for (const response of backendResponses) response.destroy();
  }

  const { server, url, stop } = await startHttpServer(forwardRequest);
  server.on('connect', openTunnel);
  return { url, externalUrls, setConditions, stop };
}
