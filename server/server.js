import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { openDatabase } from './database/open.js';
import { createApi } from './http/api.js';
import { createRateLimits } from './http/rate-limits.js';
import { runJobs } from './jobs.js';
import { createLog } from './log.js';
import { openEvents } from './realtime/events.js';
import { createSockets } from './realtime/sockets.js';
import { acceptSockets } from './realtime/accept.js';
import { frames, jobs, routes, subjects } from './subjects.js';

async function openContext(settings, log, onStop) {
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const { db, pool } = await openDatabase(settings, log);
  onStop(() => db.destroy());
  const events = await openEvents(settings.DATABASE_URL, log);
  onStop(events.close);
  const context = {
    settings,
    log,
    db,
    events,
    onStop,
    sockets: createSockets(events),
    rateLimits: createRateLimits(pool, settings.RATE_LIMIT_FACTOR, log),
  };
  for (const subject of subjects) Object.assign(context, await subject.start?.(context));
  return context;
}

async function listen(context) {
  const { HOST, PORT } = context.settings;
  const server = createServer(createApi(context, routes));
  const closeSockets = acceptSockets(server, context, frames);
  await once(server.listen(PORT, HOST), 'listening');
  context.onStop(async () => {
    closeSockets();
    await once(server.close(), 'close');
  });
  return `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${server.address().port}`;
}

export async function startServer(settings, log = createLog(settings.LOG_LEVEL)) {
  const closers = [];
  async function stop() {
    while (closers.length > 0) await closers.pop()();
  }
  try {
    const context = await openContext(settings, log, closer => closers.push(closer));
    context.onStop(runJobs(context, jobs));
    return { url: await listen(context), context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
