import path from 'node:path';
import pino from 'pino';
import { openEmbedded } from './embedded/open.js';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';
import { queryBuilderOn } from './query-builder.js';

// The embedded database's lock files and temporary folder are its siblings, named `database.*`.
export const embeddedFolder = dataFolder => path.join(dataFolder, 'database');

const openPool = ({ DATABASE_URL, DATA_DIR }, log) =>
  DATABASE_URL
    ? openPostgres(DATABASE_URL, log)
    : openEmbedded({ folder: embeddedFolder(DATA_DIR), log });

// Runs its queries in whatever transaction the connection is in.
export const queryBuilderWithin = ({ query }) =>
  queryBuilderOn({ connect: async () => ({ query, release() {} }) });

// One connection to the database as it stands, unmigrated. What `work` leaves uncommitted is undone.
export async function withConnection(settings, work) {
  const pool = await openPool(settings, pino({ enabled: false }));
  try {
    const connection = await pool.connect();
    return await work(connection).finally(connection.release);
  } finally {
    await pool.end();
  }
}

export async function openDatabase(settings, log) {
  const pool = await openPool(settings, log);
  const db = queryBuilderOn(pool);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, pool };
}
