import pino from 'pino';
import { startServer } from '../server.js';
import { readSettings } from '../settings.js';
import { clientFor } from './client.js';
import { clock } from './clock.js';
import { peopleOf } from './people.js';
import { newStorage } from './storage.js';

// A Monday, 07:00 in New York.
export const MONDAY_MORNING = '2027-03-01T12:00:00Z';

// A real server on empty storage, in this process. Faults are printed whole.
// It is on the test run's PostgreSQL, if there is one, unless it is to be `embedded`.
export async function startPractice({
  now = MONDAY_MORNING,
  variables,
  embedded,
  storage: given,
} = {}) {
  clock.set(now);
  const storage = given ?? (await newStorage(embedded ? null : undefined));
  const start = PORT =>
    startServer(
      readSettings({ PORT, RATE_LIMIT_FACTOR: '100', ...storage.variables, ...variables }),
      pino({ level: 'error' }, process.stderr),
    );
  let server = await start('0');
  const { url } = server;
  const practice = {
    url,
    storage,
    clock,
    context: server.context,
    as: token => clientFor(url, token),
    // `whileDown` runs between the stop and the start, which is on the same port.
    async restart(whileDown) {
      await server.stop();
      await whileDown?.();
      server = await start(new URL(url).port);
      practice.context = server.context;
    },
    async stop() {
      await server.stop();
      if (!given) await storage.remove();
    },
  };
  return Object.assign(practice, { stranger: practice.as() }, peopleOf(practice));
}
