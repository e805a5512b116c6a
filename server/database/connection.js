import pg from 'pg';
import { UNPREPARED } from './planner-hints.js';

const MAX_PREPARED_STATEMENTS = 500;

// PostgreSQL's codes for a lost connection, a lack of resources, a shutdown, a disk fault, and a
// standby that has taken the primary's address.
const OUTAGE_CODES = /^(08|53|57|58|25006|25P03)/;

export const isOutage = error =>
  error instanceof DatabaseDown ||
  (error instanceof pg.DatabaseError && OUTAGE_CODES.test(error.code));

export class DatabaseDown extends Error {
  name = 'DatabaseDown';

  constructor(message, cause) {
    super(message, { cause });
    this.code = cause?.code;
  }
}

// Naming a statement lets each connection parse and plan it once.
const statementNames = new Map();
let namesGiven = 0;
function statementName(text) {
  if (text.endsWith(UNPREPARED)) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${namesGiven++}`);
  }
  return statementNames.get(text);
}

// True when the statement failed but the connection is still usable. Severity names can be
// translated, so anything other than FATAL or PANIC counts.
const isQueryError = error =>
  error instanceof pg.DatabaseError && !/^(FATAL|PANIC)$/.test(error.severity);

// Wraps a pooled pg client, so that every kind of connection failure throws DatabaseDown.
// `timeoutMs` applies only to statements with parameters, so migrations can run longer.
export function wrapClient(client, { release, onLost, timeoutMs }) {
  let isRolledBack = false;

  async function query(text, values) {
    // When one branch of a `Promise.all` fails a transaction, the others go on. Their statements
    // would run outside it, and be stored.
    if (isRolledBack) throw new Error('This transaction was rolled back.');
    isRolledBack = text === 'rollback';
    const options = values?.length && { name: statementName(text), query_timeout: timeoutMs };
    try {
      return await client.query({ text, values, ...options });
    } catch (error) {
      // A TypeError is pg refusing a value that it cannot send. It then closes the statement.
      if (error instanceof TypeError) statementNames.delete(text);
      if (error instanceof TypeError || isQueryError(error)) throw error;
      onLost();
      throw new DatabaseDown(error.message, error);
    }
  }
  return { query, release };
}

export async function queryOnce(pool, text, values) {
  const connection = await pool.connect();
  return connection.query(text, values).finally(connection.release);
}
