import path from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { openEmbedded } from './embedded/open.js';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';

// The embedded database's locks and its draft lie beside it, as `database.*`.
export const embeddedFolder = dataFolder => path.join(dataFolder, 'database');

export const openPool = ({ DATABASE_URL, DATA_DIR }, log) =>
  DATABASE_URL
    ? openPostgres(DATABASE_URL, log)
    : openEmbedded({ folder: embeddedFolder(DATA_DIR), log });

export const queryBuilderOn = pool =>
  new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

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
