import { sql } from 'kysely';

// Runs `work` inside a transaction, and gives its result. Unless `shouldKeep(result)` holds, what
// it wrote is undone, and the steps that it left for after the commit never run.
export async function tryOut(trx, work, shouldKeep) {
  const { afterCommit } = trx;
  const steps = [];
  trx.afterCommit = step => void steps.push(step);
  await sql`savepoint tried`.execute(trx);
  const result = await work().finally(() => Object.assign(trx, { afterCommit }));
  if (shouldKeep(result)) steps.forEach(step => afterCommit(step));
  else await sql`rollback to savepoint tried`.execute(trx);
  await sql`release savepoint tried`.execute(trx);
  return result;
}
