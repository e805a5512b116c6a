import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { prepareDataFolder } from '../data-folder.js';
import { migrate, MIGRATIONS_FOLDER } from '../database/migrate.js';
import { openDatabase, queryBuilderWithin, withConnection } from '../database/open.js';
import { createLog } from '../log.js';

const newFolder = () => mkdtemp(path.join(tmpdir(), 'pediatric-test-'));
const removeFolder = folder => rm(folder, { recursive: true, force: true });

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

// Initialising an embedded database takes seconds, so tests copy one that is made once.
async function embeddedTemplate() {
  const hash = createHash('sha256').update(String(process.getuid?.()));
  for (const name of await readdir(MIGRATIONS_FOLDER)) {
    hash.update(await readFile(new URL(name, MIGRATIONS_FOLDER)));
  }
  const template = path.join(tmpdir(), `pediatric-template-${hash.digest('hex').slice(0, 16)}`);
  if (!existsSync(template)) {
    const folder = await newFolder();
    const { db } = await openDatabase({ DATA_DIR: folder }, createLog('silent'));
    await db.destroy();
    // Another test process may have been quicker.
    await rename(folder, template).catch(() => removeFolder(folder));
  }
  return template;
}

// An empty data folder and database: on the PostgreSQL that is named, else embedded.
export async function newStorage(
  serverUrl = process.env.TEST_DATABASE_URL,
  { migrated = true } = {},
) {
  const DATA_DIR = await newFolder();
  if (!serverUrl) {
    if (migrated) await cp(await embeddedTemplate(), DATA_DIR, { recursive: true });
    return { variables: { DATA_DIR }, remove: () => removeFolder(DATA_DIR) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    variables: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, serverUrl).href },
    async remove() {
      await administer(serverUrl, `drop database ${name} with (force)`);
      await removeFolder(DATA_DIR);
    },
  };
}

const LAST_RELEASED_MIGRATION = '010';

// Storage with 1.0.0's tables, which `fill(db)` fills as that version would have.
export async function newReleasedStorage(fill) {
  const storage = await newStorage(undefined, { migrated: false });
  await prepareDataFolder(storage.variables.DATA_DIR);
  const only = (await readdir(MIGRATIONS_FOLDER))
    .filter(name => name.slice(0, 3) <= LAST_RELEASED_MIGRATION)
    .map(name => name.replace('.sql', ''));
  await withConnection(storage.variables, async connection => {
    const db = queryBuilderWithin(connection);
    await migrate(db, { only });
    await fill(db);
  });
  return storage;
}
