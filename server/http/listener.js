import { once } from 'node:events';
import { createServer, IncomingMessage, ServerResponse } from 'node:http';

const TIMEOUTS = {
  headersTimeout: 20_000,
  connectionsCheckingInterval: 5000,
  // Long enough for the largest upload on a bad signal.
  requestTimeout: 20 * 60_000,
  // Longer than a proxy's, so that it never sends on a connection that is being closed.
  keepAliveTimeout: 65_000,
};
const IDLE_TIMEOUT_MS = 120_000;
const SHUTDOWN_GRACE_MS = 20_000;
// Large enough for all of a practice's clients to reconnect at once.
const BACKLOG = 8192;

const connectionsOf = new WeakMap();

// Some clients offer HTTP/2 as an upgrade with every request, and Node would hand them all to the
// socket server. Only a WebSocket counts as one; other offers get an ordinary answer.
const ONLY_WEBSOCKETS = {
  set(offered) {
    this.upgradeOffered = offered;
  },
  get() {
    return this.upgradeOffered && this.headers.upgrade?.toLowerCase() === 'websocket';
  },
};

// Express changes the prototype of each request and response, which is slow in V8. Creating them
// with that prototype makes the change a no-op.
function messageClassesOf(api) {
  class Request extends IncomingMessage {}
  class Response extends ServerResponse {}
  Object.defineProperty(Request.prototype, 'upgrade', ONLY_WEBSOCKETS);
  api.request = Object.setPrototypeOf(Request.prototype, api.request);
  api.response = Object.setPrototypeOf(Response.prototype, api.response);
  return { IncomingMessage: Request, ServerResponse: Response };
}

export function createHttpServer(api) {
  const server = createServer({ ...TIMEOUTS, ...messageClassesOf(api) }, api);
  const connections = new Set();
  connectionsOf.set(server, connections);
  server.on('connection', connection => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  return server.setTimeout(IDLE_TIMEOUT_MS);
}

export async function listenOn(server, { HOST, PORT }) {
  await once(server.listen({ host: HOST, port: PORT, backlog: BACKLOG }), 'listening').catch(
    ({ code }) => {
      if (code === 'EADDRINUSE') throw new Error(`PORT: ${PORT} is in use by another program.`);
      if (code === 'EACCES') throw new Error(`PORT: this user may not listen on ${PORT}.`);
      throw new Error(`HOST: ${HOST} is not an address of this machine (${code}).`);
    },
  );
  return `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${server.address().port}`;
}

// Lets the requests in flight finish, and closes each connection as soon as it has none.
export async function closeGracefully(server) {
  const connections = connectionsOf.get(server);
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const sweep = setInterval(() => {
    server.closeIdleConnections();
    // Browsers open spare connections, which Node does not count as idle.
    for (const connection of connections) if (connection.bytesRead === 0) connection.destroy();
  }, 50);
  const deadline = setTimeout(
    () => connections.forEach(connection => connection.destroy()),
    SHUTDOWN_GRACE_MS,
  );
  await new Promise(resolve => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(deadline);
}
