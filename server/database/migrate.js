import { readdir, readFile } from 'node:fs/promises';
import { DEFAULT_MIGRATION_TABLE, Migrator, sql } from 'kysely';

export const MIGRATIONS_FOLDER = new URL('./migrations/', import.meta.url);

const fromFile = name => ({
  up: async db => sql.raw(await readFile(new URL(name, MIGRATIONS_FOLDER), 'utf8')).execute(db),
});

async function getMigrations() {
  const names = (await readdir(MIGRATIONS_FOLDER)).filter(name => name.endsWith('.sql'));
  return Object.fromEntries(names.map(name => [name.slice(0, -4), fromFile(name)]));
}

export async function appliedMigrations(db) {
  const { rows } = await sql`select to_regclass(${DEFAULT_MIGRATION_TABLE}) as found`.execute(db);
  if (!rows[0].found) return [];
  const applied = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  return applied.map(({ name }) => name).sort();
}

export async function refuseIfNewer(what, applied) {
  const known = await getMigrations();
  const unknown = applied.find(name => !Object.hasOwn(known, name));
  if (!unknown) return;
  throw new Error(
    `${what} comes from a newer version of this program (it has migration ${unknown}). ` +
      'Nothing was changed. Install that version or a later one.',
  );
}

// Pending migrations run in one transaction, under a lock that other servers wait for.
// `only` stops at an earlier version; `inTransaction` leaves the transaction to the caller.
export async function migrate(db, { only, inTransaction = false } = {}) {
  await refuseIfNewer('The database', await appliedMigrations(db));
  const migrations = Object.entries(await getMigrations()).filter(
    ([name]) => !only || only.includes(name),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
    disableTransactions: inTransaction,
    // Two branches may each add one, and land in either order.
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) throw error;
}
