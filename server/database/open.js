import path from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { openEmbedded } from './embedded/open.js';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';

export async function openDatabase({ DATABASE_URL, DATA_DIR }, log) {
  const pool = DATABASE_URL
    ? openPostgres(DATABASE_URL, log)
    : await openEmbedded({ folder: path.join(DATA_DIR, 'database'), log });
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, pool };
}
