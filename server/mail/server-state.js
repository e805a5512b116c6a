// What all of the practice's servers know about its mail server: how much of its allowance is used,
// and whether it is failing.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { limitsOf, MINUTE_WINDOW, outageAfterFailure, PRIORITY } from './allowance.js';

// A server renews its open attempts every few seconds. One that is older was left by a crash.
const OPEN_ATTEMPT_LIFE = 15_000;

const ago = ms => new Date(Date.now() - ms);

// Until the transaction ends, no other server reads this state in order to act on it.
export const lockServerState = trx =>
  sql`select pg_advisory_xact_lock(hashtext('mail server'))`.execute(trx);

// An SQL condition.
export const mailIsFailing = () => sql`exists (select from mail_outage)`;

export const readOutage = db => db.selectFrom('mailOutage').selectAll().executeTakeFirst();

async function readUsage(db) {
  const { rows } = await sql`
    select coalesce(kind, 'all') as kind, min(at) as first_at,
      count(*) filter (where outcome = 'open' and at > ${ago(OPEN_ATTEMPT_LIFE)})::int as connections,
      count(*) filter (where at > ${ago(MINUTE_WINDOW)})::int as minute,
      count(*) filter (where outcome <> 'refused')::int as day
    from mail_attempts where at > ${ago(DAY)} group by rollup (mail_attempts.kind)`.execute(db);
  const unused = { connections: 0, minute: 0, day: 0 };
  const kinds = ['all', ...Object.keys(PRIORITY)];
  return Object.fromEntries(
    kinds.map(kind => [kind, rows.find(row => row.kind === kind) ?? unused]),
  );
}

// What the rules in allowance.js take.
export const readServerState = async (db, settings) => ({
  limits: limitsOf(settings),
  usage: await readUsage(db),
  outage: await readOutage(db),
  now: Date.now(),
});

export async function openAttempt(trx, kind) {
  const attempt = { id: randomUUID(), kind, outcome: 'open', at: ago(0) };
  await trx.insertInto('mailAttempts').values(attempt).execute();
  return attempt.id;
}

export const updateAttempt = (db, id, outcome) =>
  db
    .updateTable('mailAttempts')
    .set({ outcome, at: ago(0) })
    .where(eb => eb.and({ id, outcome: 'open' }))
    .execute();

export function recordFailure(trx, outage, failure) {
  const row = { ...outageAfterFailure(outage, Date.now()), failure: JSON.stringify(failure) };
  return trx
    .insertInto('mailOutage')
    .values(row)
    .onConflict(conflict => conflict.column('isOnlyRow').doUpdateSet(row))
    .execute();
}

export const endOutage = db => db.deleteFrom('mailOutage').execute();

export const forgetOldAttempts = db =>
  db.deleteFrom('mailAttempts').where('at', '<', ago(DAY)).execute();
