import { createHmac, randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { DAY, HOUR, MINUTE } from '../../rules/calendar.js';
import { CODE_DIGITS, CODE_MINUTES } from '../../rules/limits.js';
import { msg } from '../../rules/text.js';
import { rateLimited } from '../http/rate-limits.js';
import { Refusal } from '../http/refusal.js';
import { findUserByEmail } from '../users/users.js';

const CODE_LIFE = CODE_MINUTES * MINUTE;
const TRIES_PER_CODE = 5;
// These two are counted per email address, no matter who asks or whether it has an account.
const CODES_PER_HOUR = 10;
const WRONG_TRIES_PER_DAY = 20;
const tooMany = msg('Too many codes.');
const CODES_PER_CALLER = { name: 'codes', points: 100, seconds: 15 * 60, tooMany };

// A refusal that uses up one of the code's tries.
export class WrongTry extends Refusal {}

// A transaction that a WrongTry does not roll back.
export async function countingWrongTries(context, work) {
  const outcome = await context.transaction(trx =>
    work(trx).catch(error => (error instanceof WrongTry ? error : Promise.reject(error))),
  );
  if (outcome instanceof WrongTry) throw outcome;
  return outcome;
}

function wrongCode() {
  const message = msg('This code is wrong or has expired. Check it, or ask for a new one.');
  return new WrongTry('unauthorized', message, { fields: { code: message } });
}

const ageOf = code => Date.now() - code.createdAt;

// The address's codes of the last day, oldest first. It locks the address until the commit.
async function lockCodesOf(trx, email) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`code ${email}`}, 0))`.execute(trx);
  const codes = await trx
    .selectFrom('codes')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>', new Date(Date.now() - DAY))
    .orderBy('createdAt')
    .execute();
  const missed = codes.filter(code => code.wrongTries > 0);
  if (missed.reduce((sum, code) => sum + code.wrongTries, 0) >= WRONG_TRIES_PER_DAY) {
    throw rateLimited(DAY - ageOf(missed[0]), msg('Too many wrong codes.'));
  }
  return codes;
}

const update = (trx, { id }, columns) =>
  trx.updateTable('codes').set(columns).where('id', '=', id).execute();

// A code is for one address. With a `userId` it proves that address to that signed-in account;
// without, it signs in. Neither kind serves as the other.
export function createCodes(context, signingKey) {
  const limitCodes = context.rateLimits.approximate(CODES_PER_CALLER);
  const digestOfSignInCode = (email, code) =>
    createHmac('sha256', signingKey).update(`code ${email} ${code}`).digest('base64');
  const latestFor = (codes, userId) => codes.find(code => code.digest && code.userId === userId);

  // A sign-in code is mailed in the language of the address's account, or else in `language`.
  async function send({ email, userId = null, caller, language }) {
    if (!context.mail.available) return;
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    await context.transaction(async trx => {
      const codes = await lockCodesOf(trx, email);
      const recent = codes.filter(earlier => ageOf(earlier) < HOUR);
      if (recent.length >= CODES_PER_HOUR) throw rateLimited(HOUR - ageOf(recent[0]), tooMany);
      // Only codes that are sent count, so that one person's retries block nobody on their Wi-Fi.
      await limitCodes(caller);
      const replaced = latestFor(codes, userId);
      if (replaced) await update(trx, replaced, { digest: null });
      const now = Date.now();
      const row = {
        email,
        userId,
        digest: digestOfSignInCode(email, code),
        createdAt: new Date(now),
      };
      await trx.insertInto('codes').values(row).execute();
      const expiresAt = new Date(now + CODE_LIFE);
      const account = await findUserByEmail(trx, email);
      await trx.publish('code.issued', {
        email,
        language: userId ? language : (account?.language ?? language),
        code,
        signsIn: !userId,
        isAddressKnown: Boolean(account?.emailProvenAt),
        expiresAt,
      });
    });
  }

  // Runs `use(trx)` for the right code, and spends the code with it. `use` may throw a WrongTry,
  // which keeps what it wrote until then; any other refusal leaves the code as it was.
  // With `orSignIn`, a newer sign-in code for the same address is accepted too.
  function redeem({ email, code, userId = null, orSignIn = false }, use) {
    return countingWrongTries(context, async trx => {
      const codes = await lockCodesOf(trx, email);
      const usable = [latestFor(codes, userId), orSignIn && latestFor(codes, null)];
      const live = codes.findLast(one => usable.includes(one));
      if (!live || ageOf(live) > CODE_LIFE || live.wrongTries >= TRIES_PER_CODE) throw wrongCode();
      try {
        if (live.digest !== digestOfSignInCode(email, code)) throw wrongCode();
        const result = await use(trx);
        await update(trx, live, { digest: null });
        return result;
      } catch (error) {
        if (error instanceof WrongTry) await update(trx, live, { wrongTries: live.wrongTries + 1 });
        throw error;
      }
    });
  }

  return { send, redeem };
}

export const forgetOldCodes = db =>
  db
    .deleteFrom('codes')
    .where('createdAt', '<', new Date(Date.now() - DAY))
    .execute();
