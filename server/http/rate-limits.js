import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import { queryOnce } from '../database/connection.js';
import { Refusal } from './refusal.js';

const REPORTS_PER_WINDOW = 20;
const MAX_STORED_POINTS = 1e9;

export function tooMany(msBeforeNext, what = 'requests') {
  const retryAfterSeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const wait = retryAfterSeconds > 60 ? `${Math.ceil(retryAfterSeconds / 60)} minutes` : 'a minute';
  return new Refusal('rate_limited', `Too many ${what}. Try again in ${wait}.`, {
    retryAfterSeconds,
  });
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

  // Counted in memory and reported in lumps, so that servers share a limit without a write for
  // each request. Gives `await spend(key)`, which refuses past the limit.
  function perTime({ name, points: usualPoints, seconds }) {
    const points = Math.min(MAX_STORED_POINTS, Math.ceil(usualPoints * factor));
    const lump = Math.ceil(points / REPORTS_PER_WINDOW);
    const here = new RateLimiterMemory({ points, duration: seconds });
    const everywhere = exact({ name, points, seconds });
    const report = key =>
      everywhere.consume(key, lump).catch(outcome => {
        if (outcome instanceof Error) log.debug({ err: outcome }, 'rate limit not shared');
        else here.block(key, Math.max(1, Math.ceil(outcome.msBeforeNext / 1000)));
      });
    return async key => {
      const { consumedPoints } = await here.consume(key).catch(({ msBeforeNext }) => {
        throw tooMany(msBeforeNext, name);
      });
      if (consumedPoints % lump === 0) report(key);
    };
  }

  return { exact, perTime };
}
