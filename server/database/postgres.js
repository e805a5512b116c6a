import pg from 'pg';
import { DatabaseDown, wrapClient, queryOnce } from './connection.js';
import { valueParsers } from './value-parsers.js';

export const POOL_SIZE = 16;
const MIN_POSTGRES_VERSION = 15;
const TIMEOUT_MS = 60_000;

async function checkServer(pool) {
  const { rows } = await queryOnce(
    pool,
    `select current_setting('server_version_num')::int / 10000 as version,
      current_setting('server_encoding') as encoding`,
  );
  const [{ version, encoding }] = rows;
  if (version < MIN_POSTGRES_VERSION) {
    throw new Error(`it is PostgreSQL ${version}, and ${MIN_POSTGRES_VERSION} or newer is needed`);
  }
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and UTF8 is needed`);
}

export async function openPostgres(connectionString, log) {
  const clients = new pg.Pool({
    connectionString,
    types: valueParsers,
    pipeline: true,
    max: POOL_SIZE,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    // Frees the locks of a server that froze in the middle of a transaction.
    idle_in_transaction_session_timeout: TIMEOUT_MS,
    // A statement is planned once, often while its tables are small, so indexes must look cheap.
    options: '-c timezone=UTC -c datestyle=ISO -c random_page_cost=1.1 -c jit=off',
  });
  clients.on('error', error => log.debug({ err: error }, 'idle database connection lost'));
  // A connection that is in use reports its loss through the query that fails.
  clients.on('connect', client => client.on('error', () => {}));

  async function connect() {
    const client = await clients.connect().catch(error => {
      throw new DatabaseDown(error.message || error.code, error);
    });
    let lost = false;
    return wrapClient(client, {
      timeoutMs: TIMEOUT_MS,
      release: () => client.release(lost),
      onLost() {
        lost = true;
        client.connection.stream.destroy();
      },
    });
  }

  const pool = { connect, end: () => clients.end() };
  await checkServer(pool).catch(async error => {
    await pool.end();
    throw new Error(`DATABASE_URL: the database cannot be used (${error.message}).`);
  });
  return pool;
}
