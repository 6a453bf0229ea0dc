import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { PORTS } from '../../dev/project.js';
import { startHttpServer } from '../../dev/servers/listen.js';
import { HOST } from '../../dev/settings.js';
import { pickRandom } from '../support/random.js';

const FAULT_RATE = 0.2;
const CUT_DURATION_MS = 2500;
const CALL_FAULTS = ['lostRequest', 'lostResponse', 'expiredToken', 'restartMidSend'];

/**
 * Proxies one device's Functions and Firestore traffic, and injects a fault into a share of its calls.
 * `onFault(name)` reports each; for `restartMidSend`, the call goes on to the server regardless.
 */
export async function startFaultyNetwork(random, onFault) {
  const firestoreSockets = new Set();
  let cutUntil = 0;
  const isCut = () => Date.now() < cutUntil;

  async function forwardCall(request, response) {
    const body = await text(request);
    if (isCut()) return response.destroy();
    const fault = random() < FAULT_RATE ? pickRandom(random, CALL_FAULTS) : null;
    if (fault) onFault(fault);
    if (fault === 'lostRequest') return response.destroy();

    // The emulator never checks expiry. A call whose token could not be refreshed arrives with none.
    const credentials = fault === 'expiredToken' ? {} : { authorization: request.headers.authorization };
    const headers = { 'content-type': 'application/json', ...credentials };
    const answer = await fetch(`http://${HOST}:${PORTS.functions}${request.url}`, {
      method: 'POST',
      headers,
      body,
    });
    const answerText = await answer.text();
    return fault === 'lostResponse' ? response.destroy() : response.writeHead(answer.status).end(answerText);
  }

  function forwardStream(socket) {
    const upstream = connect(PORTS.firestore, HOST).on('error', () => socket.destroy());
    socket.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
    firestoreSockets.add(socket);
    if (isCut()) socket.destroy();
  }

  function closeStreams() {
    for (const socket of firestoreSockets) socket.destroy();
    firestoreSockets.clear();
  }

  function cutConnections() {
    onFault('cutConnection');
    cutUntil = Date.now() + CUT_DURATION_MS;
    closeStreams();
  }

  const functionsProxy = await startHttpServer(forwardCall);
  const firestoreProxy = createServer(forwardStream).listen(0, HOST);
  await once(firestoreProxy, 'listening');

  function stop() {
    functionsProxy.stop();
    firestoreProxy.close();
    closeStreams();
  }

  const ports = {
    ...PORTS,
    functions: functionsProxy.server.address().port,
    firestore: firestoreProxy.address().port,
  };
  return { ports, cutConnections, stop };
}
