import pg from 'pg';
import { UNPREPARED } from './planner-hints.js';

const MAX_PREPARED_STATEMENTS = 500;

// Ends a statement whose result nobody reads. In a transaction it is sent with the next statement,
// which saves a round trip, and it is that one which throws its error.
export const DEFERRED = '/* sent with the next statement */';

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
function statementName(text) {
  if (text.endsWith(UNPREPARED)) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

// True when the statement failed but the connection is still usable. Severity names can be
// translated, so anything other than FATAL or PANIC counts.
const isQueryError = error =>
  error instanceof pg.DatabaseError && !/^(FATAL|PANIC)$/.test(error.severity);

// pg may refuse a value that is not text, and would then send the commit without that statement.
const canWait = (text, values = []) =>
  text === 'begin' ||
  (text.endsWith(DEFERRED) && values.flat().every(value => typeof value === 'string'));

// Wraps a pooled pg client, in pipeline mode, so that every kind of connection failure throws
// DatabaseDown. `timeoutMs` applies only to statements with parameters, so migrations can run longer.
export function wrapClient(client, { release, onLost, timeoutMs }) {
  let unsent = [];
  let isInTransaction = false;

  // pg would copy a statement given as an object, at some cost.
  const send = ({ text, values, options }) =>
    new Promise((resolve, reject) => {
      const settle = (error, result) => (error ? reject(error) : resolve(result));
      client.query(Object.assign(new pg.Query(text, values, settle), options));
    });

  function sendTogether(statements) {
    const { stream } = client.connection;
    stream.cork();
    const replies = statements.map(send);
    stream.uncork();
    return Promise.allSettled(replies);
  }

  async function query(text, values) {
    if (text === 'begin') isInTransaction = true;
    if (text === 'commit' || text === 'rollback') isInTransaction = false;
    if (text === 'rollback') unsent = unsent.filter(statement => statement.text === 'begin');
    const options = values?.length && { name: statementName(text), query_timeout: timeoutMs };
    unsent.push({ text, values, options });
    if (isInTransaction && canWait(text, values)) return { rows: [] };
    const outcomes = await sendTogether(unsent.splice(0));
    const errors = outcomes.flatMap(({ reason }) => reason ?? []);
    if (errors.length === 0) return outcomes.at(-1).value;
    // A TypeError is pg refusing a value that it cannot send.
    const loss = errors.find(error => !(error instanceof TypeError || isQueryError(error)));
    if (!loss) throw errors[0];
    onLost();
    throw new DatabaseDown(loss.message, loss);
  }
  return { query, release };
}

export async function queryOnce(pool, text, values) {
  const connection = await pool.connect();
  return connection.query(text, values).finally(connection.release);
}
