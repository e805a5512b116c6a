const HEARTBEAT_MS = 30_000;
const SHIFTS = 300;

// Drops a socket that has not answered its last ping. Pinging thousands at once would hold up
// every other frame, so the sockets take turns in small shifts.
export function startHeartbeat() {
  const shifts = Array.from({ length: SHIFTS }, () => new Set());
  const unanswered = new WeakSet();
  let watched = 0;
  let beats = 0;

  const timer = setInterval(() => {
    for (const socket of shifts[beats++ % SHIFTS]) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }, HEARTBEAT_MS / SHIFTS).unref();

  return {
    watch(socket) {
      const shift = shifts[watched++ % SHIFTS].add(socket);
      socket.on('pong', () => unanswered.delete(socket));
      socket.once('close', () => shift.delete(socket));
    },
    stop: () => clearInterval(timer),
  };
}
