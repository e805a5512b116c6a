import { EventEmitter } from 'node:events';
import { openRelay } from './relay.js';

// Emit after the commit. Listeners hear it at once on this server, and through PostgreSQL on every
// other. `missed` says that this server was cut off for a while and should read the state afresh.
export async function openEvents(databaseUrl, log) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const relay =
    databaseUrl &&
    (await openRelay(databaseUrl, log, (name, payload) => emitter.emit(name, payload)));
  return {
    emit(name, payload) {
      emitter.emit(name, payload);
      if (relay) relay.send(name, payload);
    },
    on(name, listener) {
      emitter.on(name, async payload => {
        try {
          await listener(payload);
        } catch (error) {
          log.error({ err: error, event: name }, 'listener failed');
        }
      });
    },
    close: async () => relay && relay.close(),
  };
}
