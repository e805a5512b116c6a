import { HOUR, MINUTE } from '../../rules/calendar.js';
import { CARE_ROLES } from '../../rules/roles.js';
import { idParams } from '../../rules/schemas/common.js';
import { readerLanguage } from '../http/language.js';
import { listOf } from '../http/replies.js';
import { listCallsToMake, tickOffCall } from './calls-to-make.js';
import { coverJob } from './cover-news.js';
import { deviceRoute } from './devices.js';
import { takeBackUnsentInvitations } from './invitation-mail.js';
import { listeners } from './listeners/index.js';
import { forgetOldNotices, listNotices, markSeen } from './notices.js';
import { createOnline } from './online.js';
import { createQueuePusher } from './queue-frames.js';
import { queueJobs } from './queue-jobs.js';
import { queueReminders } from './reminders.js';
import { callToMakeReply, noticeReply } from './replies.js';

const routes = [
  deviceRoute,
  {
    method: 'GET',
    path: '/notices',
    summary: 'List your notices, newest first, until each is dismissed or outdated',
    roles: CARE_ROLES,
    reply: listOf(noticeReply),
    handle: async ({ db }, { actor }) => ({ items: await listNotices(db, actor) }),
  },
  {
    method: 'POST',
    path: '/notices/:id/seen',
    summary: 'Say that an app in view has shown a notice; it stays listed',
    roles: CARE_ROLES,
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) =>
      context.transaction(trx => markSeen(context, trx, actor, params.id)),
  },
  {
    method: 'DELETE',
    path: '/notices/:id',
    summary: 'Dismiss a notice',
    roles: CARE_ROLES,
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) =>
      context.transaction(trx => markSeen(context, trx, actor, params.id, { dismiss: true })),
  },
  {
    method: 'GET',
    path: '/calls-to-make',
    summary: 'List the families to phone about a visit, soonest visit first',
    roles: ['staff'],
    reply: listOf(callToMakeReply),
    handle: async ({ db }, { actor, response }) => ({
      items: await listCallsToMake(db, actor.clinicId, readerLanguage(response.req)),
    }),
  },
  {
    method: 'DELETE',
    path: '/calls-to-make/:id',
    summary: 'Tick off a family that has been phoned',
    roles: ['staff'],
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) =>
      context.transaction(trx => tickOffCall(context, trx, actor, params.id)),
  },
];

const jobs = [
  ...queueJobs,
  coverJob,
  { name: 'queue reminders', everyMs: MINUTE, run: queueReminders },
  { name: 'forget old notices', everyMs: HOUR, run: ({ db }) => forgetOldNotices(db) },
  { name: 'take back unsent invitations', everyMs: MINUTE, run: takeBackUnsentInvitations },
];

function start(context) {
  const pushQueue = createQueuePusher(context);
  return {
    pushQueue,
    online: createOnline(context, pushQueue),
    takeBackUnsentInvitations: () => takeBackUnsentInvitations(context),
  };
}

// Decides who is told of each event, in which words and by which way.
export const notifications = { routes, jobs, listeners, start };
