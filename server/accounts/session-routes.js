import { MAX_PAGE_SIZE } from '../../rules/limits.js';
import { idParams } from '../../rules/schemas/common.js';
import { msg } from '../../rules/text.js';
import { checkOwner } from '../access/access.js';
import { audit } from '../access/audit.js';
import { notFound } from '../http/refusal.js';
import { listOf } from '../http/replies.js';
import { SIGNED_IN } from '../http/roles.js';
import { endSessions } from '../users/end-sessions.js';
import { deviceName } from './device-name.js';
import { sessionReply } from './replies.js';
import { oldestLiveUse } from './sessions.js';

const signOutDevices = (context, actor, which) =>
  context.transaction(async trx => {
    await audit(trx, actor, 'account.devices_signed_out', { subjectId: actor.id });
    await endSessions(trx, actor.id, which);
  });

export const sessionRoutes = [
  {
    method: 'GET',
    path: '/account/sessions',
    summary: 'List the devices that are signed in as you, this one first',
    roles: SIGNED_IN,
    reply: listOf(sessionReply),
    async handle({ db }, { actor }) {
      const rows = await db
        .selectFrom('sessions')
        .select(['id', 'userAgent', 'createdAt', 'lastUsedAt'])
        .select(eb => eb('id', '=', actor.sessionId).as('current'))
        .where('userId', '=', actor.id)
        .where('lastUsedAt', '>=', oldestLiveUse())
        .orderBy('current', 'desc')
        .orderBy('lastUsedAt', 'desc')
        .limit(MAX_PAGE_SIZE)
        .execute();
      return {
        items: rows.map(({ userAgent, ...row }) => ({ ...row, name: deviceName(userAgent) })),
      };
    },
  },
  {
    method: 'DELETE',
    path: '/account/sessions',
    summary: 'Sign out every other device',
    roles: SIGNED_IN,
    status: 204,
    handle: (context, { actor }) => signOutDevices(context, actor, { except: actor.sessionId }),
  },
  {
    method: 'DELETE',
    path: '/account/sessions/:id',
    summary: 'Sign out one device',
    roles: SIGNED_IN,
    params: idParams,
    status: 204,
    async handle(context, { actor, params }) {
      const session = await context.db
        .selectFrom('sessions')
        .select('userId')
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!session) throw notFound(msg('This device could not be found.'));
      checkOwner(actor, session);
      await signOutDevices(context, actor, { only: params.id });
    },
  },
];
