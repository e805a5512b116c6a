import * as z from 'zod';
import { MAX_BOOKED_TOGETHER } from '../../rules/booking.js';
import { alongWith, purpose, HOW_MANY_CHILDREN } from '../../rules/schemas/booking.js';
import { appointmentType, date, id, idParams, optional } from '../../rules/schemas/common.js';
import { schemaMsg } from '../../rules/text.js';
import { usesAnySlot } from '../access/sites.js';
import { requireAppointment } from '../appointments/view.js';
import { listOf } from '../http/replies.js';
import { SIGNED_IN } from '../http/roles.js';
import { readDayBook } from './day-book.js';
import { listDoctors, listFirstSlots } from './first-available.js';
import { listDays, listSlots } from './free-slots.js';
import { dayBookReply, daysReply, doctorReply, firstSlotsReply, slotsReply } from './replies.js';

const MAX_FIRST_SLOTS = 100;
const LIMIT = schemaMsg('Ask for 1 to {{max}} slots.', { max: MAX_FIRST_SLOTS });

const slotFilter = z.object({
  purpose: optional(purpose),
  clinicId: optional(id),
  count: z.coerce
    .number(HOW_MANY_CHILDREN)
    .int(HOW_MANY_CHILDREN)
    .min(1, HOW_MANY_CHILDREN)
    .max(MAX_BOOKED_TOGETHER, HOW_MANY_CHILDREN)
    .default(1)
    .describe('Only slots that begin a free run of so many, back to back.'),
});

const doctorFilter = slotFilter.extend({
  moving: z
    .preprocess(ids => (ids ? String(ids).split(',') : []), alongWith)
    .optional()
    .describe(
      'The ids of visits to move, with commas between them. Their own times count as free.',
    ),
});

const dateRange = doctorFilter
  .extend({ from: date, to: date })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: schemaMsg('The last day cannot be before the first.'),
  });

const searchOf = ({ actor, query }) => ({ ...query, withHeld: usesAnySlot(actor) });

async function doctorSearchOf({ db }, request) {
  const ids = request.query.moving ?? [];
  const moving = await Promise.all(ids.map(one => requireAppointment(db, request.actor, one)));
  return { ...searchOf(request), moving };
}

export const slotRoutes = [
  {
    method: 'GET',
    path: '/doctors',
    summary: 'List the doctors, each with their clinics and next free time',
    roles: SIGNED_IN,
    query: slotFilter,
    reply: listOf(doctorReply),
    handle: async (context, request) => ({ items: await listDoctors(context, searchOf(request)) }),
  },
  {
    method: 'GET',
    path: '/slots/first',
    summary: 'List the soonest free slots across doctors and clinics',
    roles: SIGNED_IN,
    query: slotFilter.extend({
      type: optional(appointmentType),
      limit: z.coerce
        .number(LIMIT)
        .int(LIMIT)
        .min(1, LIMIT)
        .max(MAX_FIRST_SLOTS, LIMIT)
        .default(20),
    }),
    reply: firstSlotsReply,
    handle: async (context, request) => ({
      items: await listFirstSlots(context, searchOf(request)),
    }),
  },
  {
    method: 'GET',
    path: '/doctors/:id/slots',
    summary: "List a doctor's free slots between two dates, both included",
    roles: SIGNED_IN,
    params: idParams,
    query: dateRange,
    reply: slotsReply,
    handle: async (context, request) =>
      listSlots(context, request.params.id, await doctorSearchOf(context, request)),
  },
  {
    method: 'GET',
    path: '/doctors/:id/days',
    summary: "Count a doctor's free and held slots on each day that can be booked",
    roles: SIGNED_IN,
    params: idParams,
    query: doctorFilter,
    reply: daysReply,
    handle: async (context, request) =>
      listDays(context, request.params.id, await doctorSearchOf(context, request)),
  },
  {
    method: 'GET',
    path: '/clinics/:id/day-book',
    summary: "Read a clinic's day: each doctor's visits, free slots and time off",
    roles: ['staff'],
    params: idParams,
    query: z.object({ date }),
    reply: dayBookReply,
    compressed: true,
    handle: (context, { actor, params, query }) =>
      readDayBook(context, actor, params.id, query.date),
  },
];
