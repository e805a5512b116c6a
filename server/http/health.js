import { sql } from 'kysely';
import { DatabaseDown } from '../database/connection.js';

// A frozen database refuses nothing: it just never answers.
const PATIENCE_MS = 3000;

async function check({ db, findProblems }) {
  // With a value, the query is under the pool's timeout, which frees its connection in the end.
  await sql`select ${1}::int`.execute(db);
  return findProblems();
}

// Anyone may ask, so it gives only the kinds of the problems. Its status is the database's.
export const healthCheck = context => async (_request, response) => {
  response.set('Cache-Control', 'no-store');
  const problems = await new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DatabaseDown('it does not answer')), PATIENCE_MS);
    check(context)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  response.json({ status: 'ok', problems: problems.map(({ kind }) => kind) });
};
