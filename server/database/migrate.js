import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

export const MIGRATIONS_FOLDER = new URL('./migrations/', import.meta.url);

// The embedded database takes one statement at a time; a DO block makes a whole file one.
const fromFile = name => ({
  async up(db) {
    const statements = await readFile(new URL(name, MIGRATIONS_FOLDER), 'utf8');
    await sql.raw(`do $migration$ begin\n${statements}\nend $migration$`).execute(db);
  },
});

async function getMigrations() {
  const names = (await readdir(MIGRATIONS_FOLDER)).filter(name => name.endsWith('.sql'));
  return Object.fromEntries(names.map(name => [name.slice(0, -4), fromFile(name)]));
}

export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
