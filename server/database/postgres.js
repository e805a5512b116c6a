import pg from 'pg';
import { valueParsers } from './value-parsers.js';

const MAX_PREPARED_STATEMENTS = 500;

// Naming a statement lets each connection parse and plan it once.
const statementNames = new Map();
function statementName(text) {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

export function openPostgres(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    types: valueParsers,
    max: 16,
    connectionTimeoutMillis: 5000,
  });
  pool.on('error', error => log.warn({ err: error }, 'database connection lost'));
  // A connection that is in use reports its loss through the query that fails.
  pool.on('connect', client => client.on('error', () => {}));
  return {
    async connect() {
      const client = await pool.connect();
      return {
        query: (text, values) =>
          client.query({ text, values, name: values?.length ? statementName(text) : undefined }),
        release: () => client.release(),
      };
    },
    end: () => pool.end(),
  };
}
