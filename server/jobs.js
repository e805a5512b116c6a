import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isOutage } from './database/connection.js';

// Every server runs every job, so a job claims its rows in the database before it acts on them.
export function runJobs(context, jobs) {
  const stopping = new AbortController();
  setMaxListeners(jobs.length, stopping.signal);
  async function repeat({ name, everyMs, run }) {
    while (!stopping.signal.aborted) {
      try {
        await run(context);
      } catch (error) {
        // The requests that fail with it already report an outage.
        context.log[isOutage(error) ? 'debug' : 'error']({ err: error, job: name }, 'job failed');
      }
      await sleep(everyMs, null, { signal: stopping.signal }).catch(() => {});
    }
  }
  const running = jobs.map(repeat);
  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
}
