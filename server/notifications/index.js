import { HOUR, MINUTE } from '../../rules/calendar.js';
import { idParams } from '../../rules/schemas/common.js';
import { listOf } from '../http/replies.js';
import { deviceRoute } from './devices.js';
import { listeners } from './listeners/index.js';
import { dismissNotice, forgetOldNotices, noticesOf } from './notices.js';
import { createOnline } from './online.js';
import { createQueuePusher } from './queue-frames.js';
import { queueJobs } from './queue-jobs.js';
import { queueReminders } from './reminders.js';
import { noticeReply } from './replies.js';

const routes = [
  deviceRoute,
  {
    method: 'GET',
    path: '/notices',
    summary: 'List the visits that the clinic moved or cancelled, until each is dismissed',
    roles: ['guardian'],
    reply: listOf(noticeReply),
    handle: async ({ db }, { actor }) => ({ items: await noticesOf(db, actor.id) }),
  },
  {
    method: 'DELETE',
    path: '/notices/:id',
    summary: 'Dismiss a notice',
    roles: ['guardian'],
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) =>
      context.transaction(trx => dismissNotice(context, trx, actor, params.id)),
  },
];

const jobs = [
  ...queueJobs,
  { name: 'queue reminders', everyMs: MINUTE, run: queueReminders },
  { name: 'forget old notices', everyMs: HOUR, run: ({ db }) => forgetOldNotices(db) },
];

function start(context) {
  const pushQueue = createQueuePusher(context);
  return { pushQueue, online: createOnline(context, pushQueue) };
}

// Decides who is told of each event, in which words and by which way.
export const notifications = { routes, jobs, listeners, start };
