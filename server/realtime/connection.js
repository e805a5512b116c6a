import { SIGNED_OUT } from '../../rules/socket.js';
import { msg } from '../../rules/text.js';
import { refusalFor } from '../http/failures.js';
import { parseInput } from '../http/input.js';
import { translate } from '../http/language.js';
import { forbidden, invalid, signedOut } from '../http/refusal.js';
import { writeFrame } from './sockets.js';

const AUTH_DEADLINE_MS = 10_000;
const MAX_PENDING_FRAMES = 64;
const TRY_AGAIN_LATER = 1013;

function readFrame(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

// Handles one socket: `auth` must come first, then frames run one at a time, in the order sent.
export function connectionHandler(context, frames) {
  const { log, rateLimits, sessions, sockets } = context;
  const definitions = new Map(frames.map(definition => [definition.type, definition]));
  const limitFrames = rateLimits.approximate({ name: 'messages', points: 3000, seconds: 60 });
  const limitConnections = rateLimits.approximate({
    name: 'connections',
    points: 120,
    seconds: 60,
  });

  return socket => {
    const reply = frame => writeFrame(socket, JSON.stringify(frame));
    const deadline = setTimeout(() => socket.close(TRY_AGAIN_LATER), AUTH_DEADLINE_MS);
    let frameQueue = Promise.resolve();
    let pendingFrames = 0;
    let draining = false;

    async function signIn(frame) {
      if (frame.type !== 'auth') throw signedOut();
      const actor = await sessions.actorOf(frame.token);
      await limitConnections(actor.id);
      if (socket.readyState !== socket.OPEN) return;
      clearTimeout(deadline);
      socket.actor = actor;
      sockets.add(socket, actor);
      const quietMs = actor.role === 'staff' ? sockets.quietMsAt(actor.clinicId) : undefined;
      reply({ type: 'ready', now: Date.now(), quietMs });
      // Check again: a sign-out before `sockets.add` could not have closed this socket.
      await sessions.actorOfSession(actor.sessionId);
    }

    async function dispatch(frame) {
      await limitFrames(socket.actor.id);
      if (frame.type === 'ping') return reply({ type: 'pong' });
      const definition = definitions.get(frame.type);
      if (!definition) throw invalid({ type: msg('Send a JSON object with a known type.') });
      const actor = await sessions.actorOfSession(socket.actor.sessionId);
      socket.actor.language = actor.language;
      if (!definition.roles.includes(actor.role)) throw forbidden();
      await definition.handle(context, {
        actor,
        frame: parseInput(definition.schema, frame),
        reply,
      });
    }

    async function receive(frame) {
      if (socket.readyState !== socket.OPEN) return;
      const isFirst = !socket.actor;
      try {
        await (isFirst ? signIn(frame) : dispatch(frame));
      } catch (error) {
        const { code, text } = refusalFor(error, log, 'socket');
        if (code === 'unauthorized') return socket.close(SIGNED_OUT);
        if (isFirst) return socket.close(TRY_AGAIN_LATER);
        const clientId = typeof frame.clientId === 'string' ? frame.clientId : undefined;
        reply({ type: 'error', clientId, code, message: translate(socket.actor.language, text) });
      }
    }

    socket.on('message', data => {
      if (draining) return;
      if (++pendingFrames >= MAX_PENDING_FRAMES) socket.pause();
      frameQueue = frameQueue.then(async () => {
        await receive(readFrame(data));
        if (--pendingFrames === 0) socket.resume();
      });
    });
    // ws closes the socket itself after a broken or oversized frame.
    socket.on('error', () => {});
    socket.once('close', () => clearTimeout(deadline));

    // Drains the socket: ignores new frames, and resolves once the pending ones are handled.
    return () => {
      draining = true;
      return frameQueue;
    };
  };
}
