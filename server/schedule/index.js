import * as z from 'zod';
import { date, id, idParams } from '../../rules/schemas/common.js';
import { daysOff, weeklyHours } from '../../rules/schemas/schedule.js';
import { checkSetsHours } from '../access/access.js';
import { requireDoctor } from '../clinics/doctors.js';
import { comingBlockedDatesOf, weeklyBlocksOf } from '../clinics/hours.js';
import { listOf } from '../http/replies.js';
import { SIGNED_IN } from '../http/roles.js';
import { calendarReader } from './calendars.js';
import { blockDates, setWeeklyHours, unblockDates } from './changes.js';
import { listDays, listDoctors, listSlots } from './free-slots.js';
import {
  blockedDateReply,
  daysReply,
  doctorReply,
  hoursReply,
  savedBlockedDateReply,
  savedHoursReply,
  slotsReply,
} from './replies.js';

const SCHEDULERS = ['doctor', 'staff', 'admin'];

const dateRange = z.object({ from: date, to: date }).refine(({ from, to }) => from <= to, {
  path: ['to'],
  error: 'The last day cannot be before the first.',
});

const routes = [
  {
    method: 'GET',
    path: '/doctors',
    summary: 'List the doctors, each with their clinic and next free time',
    roles: SIGNED_IN,
    reply: listOf(doctorReply),
    handle: async context => ({ items: await listDoctors(context) }),
  },
  {
    method: 'GET',
    path: '/doctors/:id/slots',
    summary: "List a doctor's free slots between two dates, both included",
    roles: SIGNED_IN,
    params: idParams,
    query: dateRange,
    reply: slotsReply,
    handle: (context, { params, query }) => listSlots(context, params.id, query),
  },
  {
    method: 'GET',
    path: '/doctors/:id/days',
    summary: "Count a doctor's free slots on each day that can be booked",
    roles: SIGNED_IN,
    params: idParams,
    reply: daysReply,
    handle: (context, { params }) => listDays(context, params.id),
  },
  {
    method: 'GET',
    path: '/doctors/:id/availability',
    summary: "Read a doctor's weekly hours",
    roles: SCHEDULERS,
    params: idParams,
    reply: hoursReply,
    async handle({ db }, { actor, params }) {
      const { timezone } = checkSetsHours(actor, await requireDoctor(db, params.id));
      return { timezone, blocks: await weeklyBlocksOf(db, params.id) };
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
    handle: (context, { actor, params, body }) =>
      setWeeklyHours(context, actor, params.id, body.blocks),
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
    summary: 'Block a date or a run of dates; their visits are kept and listed',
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
    query: z.object({ until: date.optional() }),
    status: 204,
    handle: (context, { actor, params, query }) =>
      unblockDates(context, actor, params.id, { date: params.date, until: query.until }),
  },
];

export const schedule = { routes, start: ({ db }) => ({ calendarOf: calendarReader(db) }) };
