const HEARTBEAT_MS = 30_000;
const BUCKET_COUNT = 300;

// Drops a socket that has not answered its last ping. Pinging thousands at once would delay other
// frames, so sockets are spread over buckets and each tick pings one bucket.
export function startHeartbeat() {
  const buckets = Array.from({ length: BUCKET_COUNT }, () => new Set());
  const awaitingPong = new WeakSet();
  let watched = 0;
  let ticks = 0;

  const timer = setInterval(() => {
    for (const socket of buckets[ticks++ % BUCKET_COUNT]) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      awaitingPong.add(socket);
    }
  }, HEARTBEAT_MS / BUCKET_COUNT).unref();

  return {
    watch(socket) {
      const bucket = buckets[watched++ % BUCKET_COUNT].add(socket);
      socket.on('pong', () => awaitingPong.delete(socket));
      socket.once('close', () => bucket.delete(socket));
    },
    stop: () => clearInterval(timer),
  };
}
