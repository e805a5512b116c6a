import { sql } from 'kysely';
import * as z from 'zod';
import { date, id, idParams, time } from '../../rules/schemas/common.js';
import { closure, daysOff, weeklyHours } from '../../rules/schemas/schedule.js';
import { schemaMsg } from '../../rules/text.js';
import { checkSetsHours } from '../access/access.js';
import { upcomingCondition } from '../appointments/upcoming.js';
import { requireDoctor } from '../clinics/doctors.js';
import { comingBlockedDatesOf } from '../clinics/hours.js';
import { listOf } from '../http/replies.js';
import { closeClinic, listClosures, reopenClinic } from './closures.js';
import {
  blockedDateReply,
  closureReply,
  countReply,
  hoursReply,
  savedBlockedDateReply,
  savedClosureReply,
  savedHoursReply,
} from './replies.js';
import { blockDates, unblockDates } from './time-off.js';
import { readHours, setWeeklyHours } from './weekly-hours.js';

const SCHEDULERS = ['doctor', 'staff', 'admin'];

export const hoursRoutes = [
  {
    method: 'GET',
    path: '/doctors/:id/availability',
    summary: "Read a doctor's weekly hours",
    roles: SCHEDULERS,
    params: idParams,
    reply: hoursReply,
    async handle({ db }, { actor, params }) {
      const { timezone } = checkSetsHours(actor, await requireDoctor(db, params.id));
      return { timezone, ...(await readHours(db, params.id)) };
    },
  },
  {
    method: 'PUT',
    path: '/doctors/:id/availability',
    summary: "Replace a doctor's weekly hours; visits outside them are kept and listed",
    roles: SCHEDULERS,
    params: idParams,
    body: weeklyHours,
    reply: savedHoursReply,
    handle: (context, { actor, params, body }) => setWeeklyHours(context, actor, params.id, body),
  },
  {
    method: 'GET',
    path: '/doctors/:id/upcoming-count',
    summary: "Count a doctor's upcoming visits",
    roles: SCHEDULERS,
    params: idParams,
    reply: countReply,
    async handle({ db }, { actor, params }) {
      checkSetsHours(actor, await requireDoctor(db, params.id));
      return db
        .selectFrom('appointments as a')
        .select(sql`count(*)::int`.as('count'))
        .where('a.doctorId', '=', params.id)
        .where(await upcomingCondition(db))
        .executeTakeFirstOrThrow();
    },
  },
  {
    method: 'GET',
    path: '/doctors/:id/blocked-dates',
    summary: "List a doctor's blocked dates, from today on",
    roles: SCHEDULERS,
    params: idParams,
    reply: listOf(blockedDateReply),
    async handle({ db }, { actor, params }) {
      const doctor = checkSetsHours(actor, await requireDoctor(db, params.id));
      return { items: await comingBlockedDatesOf(db, doctor) };
    },
  },
  {
    method: 'POST',
    path: '/doctors/:id/blocked-dates',
    summary: 'Block a date or a run of dates, whole or in part; their visits are kept and listed',
    roles: SCHEDULERS,
    params: idParams,
    body: daysOff,
    status: 201,
    reply: savedBlockedDateReply,
    handle: (context, { actor, params, body }) => blockDates(context, actor, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/doctors/:id/blocked-dates/:date',
    summary: 'Open a blocked date, or a run of them, again',
    roles: SCHEDULERS,
    params: z.object({ id, date }),
    query: z.object({
      until: date.optional(),
      start: time.optional(),
      keepParts: z.stringbool(schemaMsg('Answer true or false.')).optional(),
    }),
    status: 204,
    handle: (context, { actor, params, query }) =>
      unblockDates(context, actor, params.id, { date: params.date, ...query }),
  },
  {
    method: 'GET',
    path: '/clinics/:id/closures',
    summary: "List a clinic's closed dates, from today on",
    roles: SCHEDULERS,
    params: idParams,
    reply: listOf(closureReply),
    handle: async ({ db }, { params }) => ({ items: await listClosures(db, params.id) }),
  },
  {
    method: 'POST',
    path: '/clinics/:id/closures',
    summary: 'Close a clinic on a date or a run of dates; their visits are kept and listed',
    roles: ['staff', 'admin'],
    params: idParams,
    body: closure,
    status: 201,
    reply: savedClosureReply,
    handle: (context, { actor, params, body }) => closeClinic(context, actor, params.id, body),
  },
  {
    method: 'DELETE',
    path: '/clinics/:id/closures/:date',
    summary: 'Open a clinic again on a date, or a run of them',
    roles: ['staff', 'admin'],
    params: z.object({ id, date }),
    query: z.object({ until: date.optional() }),
    status: 204,
    handle: (context, { actor, params, query }) =>
      reopenClinic(context, actor, params.id, { date: params.date, ...query }),
  },
];
