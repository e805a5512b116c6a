import { HOUR, MINUTE } from '../../rules/calendar.js';
import { idParams } from '../../rules/schemas/common.js';
import { deviceRoute } from './devices.js';
import { dismissNotice, forgetOldNotices, noticesOf, refreshNotices } from './notices.js';
import { queueReminders } from './reminders.js';

const routes = [
  deviceRoute,
  {
    method: 'GET',
    path: '/notices',
    summary: 'List the visits that the clinic moved or cancelled, until each is dismissed',
    roles: ['guardian'],
    handle: async ({ db }, { actor }) => ({ items: await noticesOf(db, actor.id) }),
  },
  {
    method: 'DELETE',
    path: '/notices/:id',
    summary: 'Dismiss a notice',
    roles: ['guardian'],
    params: idParams,
    status: 204,
    async handle(context, { actor, params }) {
      await dismissNotice(context.db, actor, params.id);
      refreshNotices(context, actor.id);
    },
  },
];

const jobs = [
  { name: 'queue reminders', everyMs: MINUTE, run: queueReminders },
  { name: 'forget old notices', everyMs: HOUR, run: ({ db }) => forgetOldNotices(db) },
];

export const notices = { routes, jobs };
