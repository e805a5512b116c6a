import { EventEmitter } from 'node:events';
import { openRelay } from './relay.js';

// A broadcast is a word to every server, such as "send this frame". Emit it after the commit. This
// server hears it at once, and the others through PostgreSQL. `missed` says that this server was
// cut off for a while and should read the state again.
export async function openBroadcast(databaseUrl, log) {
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
          log.error({ err: error, broadcast: name }, 'listener failed');
        }
      });
    },
    close: async () => relay && relay.close(),
  };
}
