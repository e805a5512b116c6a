import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { msg } from '../../rules/text.js';
import { queryOnce } from '../database/connection.js';
import { Refusal } from './refusal.js';

const REPORTS_PER_WINDOW = 20;
const MAX_STORED_POINTS = 1e9;

// `tooMany` is a whole sentence that says which limit was passed.
export function rateLimited(msBeforeNext, tooMany = msg('Too many requests.')) {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const message = msg('{{tooMany}} Try again in {{count}} minutes.', {
    tooMany,
    count: Math.ceil(retryAfterSeconds / 60),
    defaultValue_one: '{{tooMany}} Try again in a minute.',
  });
  return new Refusal('rate_limited', message, { retryAfterSeconds });
}

export function createRateLimits(pool, factor, log) {
  const storeClient = { query: ({ text, values }) => queryOnce(pool, text, values) };

  // Counted in the database on every use: for guesses at passwords and codes.
  const exact = ({ name, points, seconds }) =>
    new RateLimiterPostgres({
      storeClient,
      storeType: 'client',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points,
      duration: seconds,
    });

  // Counted in memory and written to the database in batches, so that servers share a limit without
  // a write per request. Returns `await limit(key)`, which throws past the limit.
  function approximate({ name, points: basePoints, seconds, tooMany }) {
    const points = Math.min(MAX_STORED_POINTS, Math.ceil(basePoints * factor));
    const batchSize = Math.ceil(points / REPORTS_PER_WINDOW);
    const localLimiter = new RateLimiterMemory({ points, duration: seconds });
    const sharedLimiter = exact({ name, points, seconds });
    const report = key =>
      sharedLimiter.consume(key, batchSize).catch(outcome => {
        if (outcome instanceof Error) log.debug({ err: outcome }, 'rate limit not shared');
        else localLimiter.block(key, Math.max(1, Math.ceil(outcome.msBeforeNext / 1000)));
      });
    return async key => {
      const { consumedPoints } = await localLimiter.consume(key).catch(({ msBeforeNext }) => {
        throw rateLimited(msBeforeNext, tooMany);
      });
      if (consumedPoints % batchSize === 0) report(key);
    };
  }

  return { exact, approximate };
}
