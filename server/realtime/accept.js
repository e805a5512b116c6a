import { WebSocketServer } from 'ws';
import { SIGNED_OUT } from '../../rules/socket.js';
import { connectionHandler } from './connection.js';
import { startHeartbeat } from './heartbeat.js';
import { dropIfBehind, writeFrame } from './sockets.js';

const MAX_FRAME_BYTES = 64 * 1024;
const CLOSE_TIMEOUT_MS = 2000;
const GOING_AWAY = 1001;

export function acceptSockets(httpServer, context, frames) {
  const server = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  const handleConnection = connectionHandler(context, frames);
  const heartbeat = startHeartbeat();
  const drainFunctions = new WeakMap();

  httpServer.on('upgrade', (request, stream, head) =>
    server.handleUpgrade(request, stream, head, socket => {
      heartbeat.watch(socket);
      socket.on('ping', () => dropIfBehind(socket));
      drainFunctions.set(socket, handleConnection(socket));
    }),
  );

  // This server may have missed a sign-out, so check each session before telling it to refetch.
  context.broadcast.on('missed', () => {
    for (const socket of server.clients) {
      if (!socket.actor) continue;
      context.sessions.actorOfSession(socket.actor.sessionId).then(
        () => writeFrame(socket, JSON.stringify({ type: 'resync' })),
        error => socket.close(error.code === 'unauthorized' ? SIGNED_OUT : GOING_AWAY),
      );
    }
  });

  return async () => {
    heartbeat.stop();
    const closed = new Promise(resolve => server.close(resolve));
    for (const socket of server.clients)
      drainFunctions
        .get(socket)()
        .then(() => socket.close(GOING_AWAY));
    await closed;
  };
}
