import { createHash, randomBytes } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { DAY, HOUR, MINUTE } from '../../rules/calendar.js';
import { ACTIVITY_REPORT_MS } from '../../rules/idle.js';
import { memoized } from '../../rules/memoized.js';
import { msg } from '../../rules/text.js';
import { hasCallType, hasStatus } from '../appointments/statuses.js';
import { upcomingCondition } from '../appointments/upcoming.js';
import { batched } from '../database/batching.js';
import { precompiled } from '../database/precompiled.js';
import { anyId, filterOnly } from '../database/planner-hints.js';
import { Refusal, signedOut } from '../http/refusal.js';
import { deleteSessions } from '../users/end-sessions.js';
import { findUser, lockUser, mustAddAuthenticator } from '../users/users.js';

const UNUSED_SESSION_LIFE = 30 * DAY;
const AUDIENCE = 'session';

// A backup holds the signing key and every session's id. So a token also holds a secret, of which
// the database has only this hash.
const digestOfSecret = secret => createHash('sha256').update(secret).digest('base64');

export const signToken = (signingKey, user, sessionId, secret) =>
  jwt.sign({ sid: sessionId, secret, role: user.role }, signingKey, {
    subject: user.id,
    audience: AUDIENCE,
  });

export const oldestLiveUse = () => new Date(Date.now() - UNUSED_SESSION_LIFE);

export const forgetUnusedSessions = ({ transaction }) =>
  transaction(trx =>
    deleteSessions(trx, trx.deleteFrom('sessions').where('lastUsedAt', '<', oldestLiveUse())),
  );

// The browser signs itself out on time. This ends the session of one that was closed or asleep, and
// allows for input that a browser has yet to report.
export function postponeIdleEnd({ db, settings }, { sessionId }) {
  const idleEndsAt = new Date(
    Date.now() + settings.STAFF_IDLE_MINUTES * MINUTE + ACTIVITY_REPORT_MS,
  );
  return db.updateTable('sessions').set({ idleEndsAt }).where('id', '=', sessionId).execute();
}

// Their tokens are refused already. This closes their sockets too.
export const endIdleSessions = ({ transaction }) =>
  transaction(trx =>
    deleteSessions(trx, trx.deleteFrom('sessions').where('idleEndsAt', '<', new Date(Date.now()))),
  );

// Locks the actor's row, and refuses if they were signed out meanwhile, as by a password reset.
export async function lockOwnAccount(trx, actor) {
  const user = await lockUser(trx, actor.id);
  const session = trx.selectFrom('sessions').select('id').where('id', '=', actor.sessionId);
  if (!user || !(await session.executeTakeFirst())) throw signedOut();
  return user;
}

const findLiveSessions = precompiled(
  (_db, ids) => sql`
    select s.id as session_id, s.last_used_at, s.secret_digest, u.id, u.role, u.clinic_id,
      s.idle_ends_at, ${mustAddAuthenticator}, u.must_change_password, u.language
    from sessions s join users u on u.id = s.user_id
    where s.id = ${anyId(ids)} and ${filterOnly(sql`u.active and u.deleted_at is null`)}`,
);

const isInCall = async (db, doctor) =>
  db
    .selectFrom('appointments as a')
    .select('a.id')
    .where('a.doctorId', '=', doctor.id)
    .where(await upcomingCondition(db))
    .where(hasStatus(['in_consult']))
    .where(hasCallType)
    .executeTakeFirst();

export function createSessions({ db }, signingKey) {
  const liveSession = batched(async sessionIds => {
    const rows = await findLiveSessions(db, sessionIds);
    return new Map(rows.map(row => [row.sessionId, row]));
  });

  async function actorIn(session) {
    const now = Date.now();
    if (!session || session.lastUsedAt < oldestLiveUse()) throw signedOut();
    if (session.idleEndsAt && session.idleEndsAt < now) throw signedOut();
    const { sessionId } = session;
    if (now - session.lastUsedAt > HOUR) {
      session.lastUsedAt = new Date(now);
      const { lastUsedAt } = session;
      await db.updateTable('sessions').set({ lastUsedAt }).where('id', '=', sessionId).execute();
    }
    const { id, role, clinicId, language } = session;
    return { id, role, clinicId, language, sessionId };
  }

  // A token has no expiry of its own: its session is looked up on every request.
  const claimsOf = memoized(token => {
    try {
      return jwt.verify(token, signingKey, { algorithms: ['HS256'], audience: AUDIENCE });
    } catch {
      throw signedOut();
    }
  });

  // If the reply to deleting an account was lost, this tells the device that the deletion worked.
  async function whySignedOut(userId) {
    if (await findUser(db, userId)) return signedOut();
    const message = msg('Your account is deleted.');
    return new Refusal('unauthorized', message, { fields: { deletedAccount: message } });
  }

  return {
    actorOfSession: async sessionId => actorIn(await liveSession(sessionId)),

    // Whoever must choose a new password, or add an authenticator app, can use only the routes that
    // are open `beforeNewPassword`. A doctor may finish a call before adding the app.
    async actorOf(token, { beforeNewPassword } = {}) {
      const { sid, sub, secret } = claimsOf(token);
      const session = typeof secret === 'string' && (await liveSession(sid));
      if (!session || session.secretDigest !== digestOfSecret(secret))
        throw await whySignedOut(sub);
      const actor = await actorIn(session);
      if (session.mustChangePassword && !beforeNewPassword) {
        throw new Refusal(
          'must_change_password',
          msg('An admin set your password. Choose a new one.'),
        );
      }
      if (session.mustAddAuthenticator && !beforeNewPassword && !(await isInCall(db, actor))) {
        const message = msg('Your practice requires an authenticator app. Add one to go on.');
        throw new Refusal('must_add_authenticator', message);
      }
      return actor;
    },

    async begin(user, userAgent, trx = db) {
      const now = new Date(Date.now());
      const secret = randomBytes(24).toString('base64url');
      const { id } = await trx
        .insertInto('sessions')
        .values({
          userId: user.id,
          secretDigest: digestOfSecret(secret),
          userAgent: userAgent?.slice(0, 300),
          createdAt: now,
          lastUsedAt: now,
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      return signToken(signingKey, user, id, secret);
    },
  };
}
