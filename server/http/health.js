import { sql } from 'kysely';
import { DatabaseDown } from '../database/connection.js';

// A frozen database refuses nothing: it just never answers.
const PATIENCE_MS = 3000;

export const healthCheck = db => async (_request, response) => {
  response.set('Cache-Control', 'no-store');
  await new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DatabaseDown('it does not answer')), PATIENCE_MS);
    // With a value, the query is under the pool's timeout, which frees its connection in the end.
    sql`select ${1}::int`
      .execute(db)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  response.json({ status: 'ok' });
};
