import { createHash, randomUUID } from 'node:crypto';
import { cpSync, existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { prepareDataFolder } from '../data-folder.js';
import { migrate, MIGRATIONS_FOLDER } from '../database/migrate.js';
import { openDatabase, queryBuilderWithin, withConnection } from '../database/open.js';
import { createLog } from '../log.js';

const newFolder = () => mkdtemp(path.join(tmpdir(), 'pediatric-test-'));
const removeFolder = folder => rm(folder, { recursive: true, force: true });
const newDatabaseName = () => `test_${randomUUID().replaceAll('-', '')}`;
const databaseUrl = (serverUrl, name) => new URL(`/${name}`, serverUrl).href;

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

// Initialising and migrating a database is slow, so tests copy a template that is made once.
async function templateName(migrated) {
  const hash = createHash('sha256').update(String(process.getuid?.()));
  for (const name of migrated ? await readdir(MIGRATIONS_FOLDER) : []) {
    hash.update(await readFile(new URL(name, MIGRATIONS_FOLDER)));
  }
  return `pediatric_template_${hash.digest('hex').slice(0, 16)}`;
}

async function migrateStorage(variables) {
  const { db } = await openDatabase(variables, createLog('silent'));
  await db.destroy();
}

async function embeddedTemplate(migrated) {
  const template = path.join(tmpdir(), await templateName(migrated));
  if (existsSync(template)) return template;
  const DATA_DIR = await newFolder();
  if (migrated) {
    cpSync(await embeddedTemplate(false), DATA_DIR, { recursive: true });
    await migrateStorage({ DATA_DIR });
  } else {
    await withConnection({ DATA_DIR }, async () => {});
  }
  // Another test process may have been quicker.
  await rename(DATA_DIR, template).catch(() => removeFolder(DATA_DIR));
  return template;
}

async function postgresTemplate(serverUrl) {
  const template = await templateName(true);
  const found = await administer(
    serverUrl,
    `select from pg_database where datname = '${template}'`,
  );
  if (found.rowCount > 0) return template;
  const name = newDatabaseName();
  await administer(serverUrl, `create database ${name}`);
  await migrateStorage({ DATABASE_URL: databaseUrl(serverUrl, name) });
  // Another test process may have been quicker.
  await administer(serverUrl, `alter database ${name} rename to ${template}`).catch(() =>
    administer(serverUrl, `drop database ${name} with (force)`),
  );
  return template;
}

// An empty data folder and database: on the PostgreSQL that is named, else embedded.
export async function newStorage(
  serverUrl = process.env.TEST_DATABASE_URL,
  { migrated = true } = {},
) {
  const DATA_DIR = await newFolder();
  if (!serverUrl) {
    cpSync(await embeddedTemplate(migrated), DATA_DIR, { recursive: true });
    return { variables: { DATA_DIR }, remove: () => removeFolder(DATA_DIR) };
  }
  const name = newDatabaseName();
  // A template pays only on the cluster that many tests share. Elsewhere the server migrates.
  const isShared = serverUrl === process.env.TEST_DATABASE_URL;
  const template = migrated && isShared ? await postgresTemplate(serverUrl) : 'template1';
  await administer(serverUrl, `create database ${name} template ${template}`);
  return {
    variables: { DATA_DIR, DATABASE_URL: databaseUrl(serverUrl, name) },
    async remove() {
      await administer(serverUrl, `drop database ${name} with (force)`);
      await removeFolder(DATA_DIR);
    },
  };
}

const LAST_RELEASED_MIGRATION = '010';

// Storage with 1.0.0's tables, which `fill(db)` fills as that version would have. For 2.0.0's,
// `lastMigration` is '022'.
export async function newReleasedStorage(fill, lastMigration = LAST_RELEASED_MIGRATION) {
  const storage = await newStorage(undefined, { migrated: false });
  await prepareDataFolder(storage.variables.DATA_DIR);
  const only = (await readdir(MIGRATIONS_FOLDER))
    .filter(name => name.slice(0, 3) <= lastMigration)
    .map(name => name.replace('.sql', ''));
  await withConnection(storage.variables, async connection => {
    const db = queryBuilderWithin(connection);
    await migrate(db, { only });
    await fill(db);
  });
  return storage;
}
