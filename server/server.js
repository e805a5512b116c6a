import {
  checkDatabaseMatchesFolder,
  checkFolderMatchesDatabase,
  prepareDataFolder,
} from './data-folder.js';
import { createGroupCommit } from './database/batching.js';
import { openDatabase } from './database/open.js';
import { createTransactions } from './database/transaction.js';
import { createApi } from './http/api.js';
import { closeGracefully, createHttpServer, listenOn } from './http/listener.js';
import { createRateLimits } from './http/rate-limits.js';
import { runJobs } from './jobs.js';
import { createLog } from './log.js';
import { acceptSockets } from './realtime/accept.js';
import { openBroadcast } from './realtime/broadcast.js';
import { createSockets } from './realtime/sockets.js';
import { dispatch, frames, jobs, routes, subjects } from './subjects.js';

async function openContext(settings, log, onStop) {
  await prepareDataFolder(settings.DATA_DIR);
  checkDatabaseMatchesFolder(settings);
  const { db, pool } = await openDatabase(settings, log);
  onStop(() => db.destroy());
  await checkFolderMatchesDatabase(settings, db);
  const broadcast = await openBroadcast(settings.DATABASE_URL, log);
  onStop(broadcast.close);
  const transaction = createTransactions(db, (...event) => dispatch(context, ...event));
  const context = {
    settings,
    log,
    db,
    transaction,
    groupCommit: createGroupCommit(transaction),
    broadcast,
    onStop,
    sockets: createSockets(broadcast),
    rateLimits: createRateLimits(pool, settings.RATE_LIMIT_FACTOR, log),
  };
  for (const subject of subjects) Object.assign(context, await subject.start?.(context));
  return context;
}

function listen(context) {
  const server = createHttpServer(createApi(context, routes));
  const closeSockets = acceptSockets(server, context, frames);
  context.onStop(() => Promise.all([closeGracefully(server), closeSockets()]));
  return listenOn(server, context.settings);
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
