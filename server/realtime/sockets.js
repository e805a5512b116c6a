import { SIGNED_OUT } from '../../rules/socket.js';
import { audiencesOf, isDesk, toDesk } from './audiences.js';

const MAX_UNREAD_BYTES = 1024 * 1024;
// Closing a clinic sends its desk every doctor's queue at once.
const MAX_UNREAD_BYTES_AT_DESK = 16 * MAX_UNREAD_BYTES;

// A client that does not read is dropped; it refetches when it comes back.
export function dropIfBehind(socket) {
  const limit = socket.actor?.role === 'staff' ? MAX_UNREAD_BYTES_AT_DESK : MAX_UNREAD_BYTES;
  if (socket.bufferedAmount > limit) socket.terminate();
}

// `json` is a string, or its bytes.
export function writeFrame(socket, json) {
  dropIfBehind(socket);
  socket.send(json, { binary: false });
}

// The signed-in sockets of this server, by audience.
export function createSockets(broadcast) {
  const members = new Map();
  let listeningSince = performance.now();
  const lastNewsAt = new Map();
  const socketsOf = audiences =>
    new Set(audiences.flatMap(audience => [...(members.get(audience) ?? [])]));

  function add(socket, actor) {
    const audiences = audiencesOf(actor);
    for (const audience of audiences) {
      members.set(audience, (members.get(audience) ?? new Set()).add(socket));
    }
    socket.once('close', () => {
      for (const audience of audiences) {
        members.get(audience).delete(socket);
        if (members.get(audience).size === 0) members.delete(audience);
      }
    });
  }

  // A caller that has the frame's `json` already can pass it.
  function sendHere(audiences, frame, json) {
    for (const desk of audiences.filter(isDesk)) lastNewsAt.set(desk, performance.now());
    const sockets = socketsOf(audiences);
    if (sockets.size === 0) return;
    const bytes = Buffer.from(json ?? JSON.stringify(frame));
    for (const socket of sockets) writeFrame(socket, bytes);
  }

  broadcast.on('frame', ({ audiences, frame }) => sendHere(audiences, frame));
  broadcast.on('missed', () => (listeningSince = performance.now()));
  broadcast.on('sign-out', audiences => socketsOf(audiences).forEach(s => s.close(SIGNED_OUT)));

  return {
    add,
    sendHere,
    // How long a desk has had no news. What it fetched within that time is still current.
    quietMsAt: clinicId =>
      Math.floor(
        performance.now() - Math.max(listeningSince, lastNewsAt.get(toDesk(clinicId)) ?? 0),
      ),
    isHere: audience => members.has(audience),
    // These reach the sockets of every server.
    send: (audiences, frame) => broadcast.emit('frame', { audiences, frame }),
    signOut: audiences => broadcast.emit('sign-out', audiences),
  };
}
