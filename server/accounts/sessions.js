import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { DAY, HOUR } from '../../rules/calendar.js';
import { batched } from '../database/batching.js';
import { precompiled } from '../database/precompiled.js';
import { filterOnly } from '../database/planner-hints.js';
import { Refusal, signedOut } from '../http/refusal.js';
import { findUser, lockUser } from '../users/users.js';

const UNUSED_SESSION_LIFE = 30 * DAY;
const AUDIENCE = 'session';

export const signToken = (signingKey, user, sessionId) =>
  jwt.sign({ sid: sessionId, role: user.role }, signingKey, {
    subject: user.id,
    audience: AUDIENCE,
  });

export const oldestLiveUse = () => new Date(Date.now() - UNUSED_SESSION_LIFE);

async function deleteSessions(trx, query) {
  const ended = await query.returning('id').execute();
  await trx.publish('sessions.ended', { sessionIds: ended.map(({ id }) => id) });
}

export const endSessions = (trx, userId, { only, except } = {}) =>
  deleteSessions(
    trx,
    trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .$if(Boolean(only), query => query.where('id', '=', only))
      .$if(Boolean(except), query => query.where('id', '<>', except)),
  );

export const forgetUnusedSessions = ({ transaction }) =>
  transaction(trx =>
    deleteSessions(trx, trx.deleteFrom('sessions').where('lastUsedAt', '<', oldestLiveUse())),
  );

// For a change that must not land once the actor's token has been ended, as by a takeover.
export async function lockOwnAccount(trx, actor) {
  const user = await lockUser(trx, actor.id);
  const session = trx.selectFrom('sessions').select('id').where('id', '=', actor.sessionId);
  if (!user || !(await session.executeTakeFirst())) throw signedOut();
  return user;
}

const findLiveSessions = precompiled(
  (_db, ids) => sql`
    select s.id as session_id, s.last_used_at, u.id, u.role, u.clinic_id
    from sessions s join users u on u.id = s.user_id
    where s.id = any(${ids}) and ${filterOnly(sql`u.active and u.deleted_at is null`)}`,
);

export function createSessions({ db }, signingKey) {
  const liveSession = batched(async sessionIds => {
    const rows = await findLiveSessions(db, sessionIds);
    return new Map(rows.map(row => [row.sessionId, row]));
  });

  async function actorOfSession(sessionId) {
    const session = await liveSession(sessionId);
    const now = Date.now();
    if (!session || session.lastUsedAt < oldestLiveUse()) throw signedOut();
    if (now - session.lastUsedAt > HOUR) {
      session.lastUsedAt = new Date(now);
      const { lastUsedAt } = session;
      await db.updateTable('sessions').set({ lastUsedAt }).where('id', '=', sessionId).execute();
    }
    return { id: session.id, role: session.role, clinicId: session.clinicId, sessionId };
  }

  function claimsOf(token) {
    try {
      return jwt.verify(token, signingKey, { algorithms: ['HS256'], audience: AUDIENCE });
    } catch {
      throw signedOut();
    }
  }

  // A device whose deletion lost its reply learns here that it worked.
  async function actorOf(token) {
    const { sid, sub } = claimsOf(token);
    return actorOfSession(sid).catch(async error => {
      if (error.code !== 'unauthorized' || (await findUser(db, sub))) throw error;
      const message = 'Your account is deleted.';
      throw new Refusal('unauthorized', message, { fields: { deletedAccount: message } });
    });
  }

  return {
    actorOfSession,
    actorOf,

    async begin(user, userAgent, trx = db) {
      const now = new Date(Date.now());
      const { id } = await trx
        .insertInto('sessions')
        .values({
          userId: user.id,
          userAgent: userAgent?.slice(0, 300),
          createdAt: now,
          lastUsedAt: now,
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      return signToken(signingKey, user, id);
    },
  };
}
