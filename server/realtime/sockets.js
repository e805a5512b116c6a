import { SIGNED_OUT } from '../../rules/socket.js';
import { audiencesOf } from './audiences.js';

const MAX_UNREAD_BYTES = 1024 * 1024;

// A client that does not read is dropped; it refetches when it comes back.
export function dropIfBehind(socket) {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
}

const corked = [];
const uncorkAll = () => corked.splice(0).forEach(stream => stream.uncork());

// A change sends a socket several frames, some in this turn of the event loop and some in its
// immediates. They go out in one write.
function corkForThisTurn(stream) {
  if (stream.writableCorked) return;
  stream.cork();
  if (corked.push(stream) === 1) setImmediate(setImmediate, uncorkAll);
}

// `json` is a string, or its bytes.
export function writeFrame(socket, json) {
  dropIfBehind(socket);
  corkForThisTurn(socket.stream);
  socket.send(json, { binary: false });
}

// The signed-in sockets of this server, by audience.
export function createSockets(events) {
  const members = new Map();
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
    const sockets = socketsOf(audiences);
    if (sockets.size === 0) return;
    const bytes = Buffer.from(json ?? JSON.stringify(frame));
    for (const socket of sockets) writeFrame(socket, bytes);
  }

  events.on('frame', ({ audiences, frame }) => sendHere(audiences, frame));
  events.on('sign-out', audiences => socketsOf(audiences).forEach(s => s.close(SIGNED_OUT)));

  return {
    add,
    sendHere,
    isHere: audience => members.has(audience),
    // These reach the sockets of every server.
    send: (audiences, frame) => events.emit('frame', { audiences, frame }),
    signOut: audiences => events.emit('sign-out', audiences),
  };
}
