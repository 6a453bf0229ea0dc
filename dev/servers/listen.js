import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOST } from '../settings.js';

/** Serves `handler` on the loopback interface. A `port` of 0 picks a free one. */
export async function startHttpServer(handler, port = 0) {
  const server = createServer(handler).listen(port, HOST);
  await once(server, 'listening');

  function stop() {
    server.close();
    server.closeAllConnections();
  }

  return { server, url: `http://${HOST}:${server.address().port}`, stop };
}
