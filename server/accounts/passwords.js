import { createHash } from 'node:crypto';
import { Semaphore } from 'async-mutex';
import { Piscina } from 'piscina';
import { msg } from '../../rules/text.js';
import { rateLimited } from '../http/rate-limits.js';

const WRONG_PASSWORDS = { name: 'passwords', points: 10, seconds: 15 * 60 };
const WORKERS = 2;

export function createPasswords({ rateLimits, onStop }) {
  const workers = new Piscina({
    filename: new URL('./password-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: WORKERS,
    idleTimeout: 30_000,
    execArgv: [],
  });
  onStop(() => workers.destroy());
  const turns = new Semaphore(WORKERS + 1);
  const lockOutChecks = new Semaphore(1);
  const wrongPasswords = rateLimits.exact(WRONG_PASSWORDS);
  const keyOf = email => createHash('sha256').update(email).digest('hex');
  const lockedOut = ({ msBeforeNext }) =>
    rateLimited(msBeforeNext, msg('Too many wrong passwords.'));

  async function refuseIfLockedOut(key) {
    const tally = await wrongPasswords.get(key);
    if (tally?.remainingPoints === 0) throw lockedOut(tally);
  }

  return {
    // Only a few sign-ins run at once. They wait before their queries, so that a crowd of them cannot
    // take all of the database's connections. An address that is locked out is refused without waiting.
    async inTurn(email, signIn) {
      await lockOutChecks.runExclusive(() => refuseIfLockedOut(keyOf(email)));
      return turns.runExclusive(signIn);
    },

    hash: password => workers.run(password, { name: 'hash' }),

    // The tally is read again after the check, so guesses sent all at once count too.
    async matches({ email, password, passwordHash }) {
      const key = keyOf(email);
      await refuseIfLockedOut(key);
      if (await workers.run({ password, passwordHash }, { name: 'matches' })) {
        await refuseIfLockedOut(key);
        return true;
      }
      await wrongPasswords.consume(key).catch(outcome => {
        throw outcome instanceof Error ? outcome : lockedOut(outcome);
      });
      return false;
    },

    forgetWrongTries: email => wrongPasswords.delete(keyOf(email)),
  };
}
