import * as z from 'zod';
import { id, idParams } from '../../rules/schemas/common.js';
import { schemaMsg } from '../../rules/text.js';
import { checkWorksWith } from '../access/access.js';
import { appointmentReply } from '../appointments/replies.js';
import { findDoctor, requireDoctor } from '../clinics/doctors.js';
import { readDesk, readQueue } from './desk.js';
import { handOver, handOverAll } from './hand-over.js';
import { jobs } from './jobs.js';
import { callNext, moveEntry, orderByBookedTime } from './order.js';
import { deskReply, handOverReply, queueReply } from './replies.js';
import { stepRoutes } from './step-routes.js';
import { takingBackRoutes } from './taking-back.js';
import { updateTurns } from './turns.js';
import { viewsWithQueue, viewWithQueue } from './view.js';
import { visitRoutes } from './visit-routes.js';

const PLACE = schemaMsg('Enter a place in the queue, from 1.');

const moving = {
  method: 'POST',
  roles: ['staff'],
  params: idParams,
  reply: queueReply,
  async handle(context, { actor, params, body }) {
    const doctor = await moveEntry(context, actor, params.id, body);
    return readQueue(context, actor, doctor);
  },
};

const handingOver = {
  method: 'POST',
  roles: ['staff'],
  params: idParams,
  body: z.object({ doctorId: id }),
};

const routes = [
  {
    method: 'GET',
    path: '/queues',
    summary: "Read today's queues of the desk's clinic, and earlier days' unfinished visits",
    roles: ['staff'],
    reply: deskReply,
    compressed: true,
    handle: (context, { actor }) => readDesk(context, actor.clinicId),
  },
  {
    method: 'GET',
    path: '/doctors/:id/queue',
    summary: "Read a doctor's queue, expected visits and no-shows of today",
    roles: ['doctor', 'staff'],
    params: idParams,
    reply: queueReply,
    async handle(context, { actor, params }) {
      const doctor = checkWorksWith(actor, await requireDoctor(context.db, params.id));
      return readQueue(context, actor, doctor);
    },
  },
  {
    method: 'POST',
    path: '/doctors/:id/queue/call-next',
    summary: 'Start the consult of the first in the queue who is here',
    roles: ['doctor'],
    params: idParams,
    body: z.object({ appointmentId: id.optional() }),
    reply: appointmentReply,
    handle: async (context, { actor, params, body }) =>
      viewWithQueue(context, await callNext(context, actor, params.id, body)),
  },
  {
    ...moving,
    path: '/doctors/:id/queue/move',
    summary: 'Move an entry to another place in the queue',
    body: z.object({ appointmentId: id, toPosition: z.int(PLACE).min(1, PLACE) }),
  },
  {
    ...moving,
    path: '/doctors/:id/queue/skip',
    summary: 'Move an entry down one place, or just behind another',
    body: z.object({ appointmentId: id, behindId: id.optional() }),
  },
  {
    ...moving,
    path: '/doctors/:id/queue/order-by-booked-time',
    summary: 'Put the families that came on time in the order of their booked times',
    handle: async (context, { actor, params }) =>
      readQueue(context, actor, await orderByBookedTime(context, actor, params.id)),
  },
  {
    ...handingOver,
    path: '/appointments/:id/hand-over',
    summary: "Give one of today's visits to another doctor",
    reply: appointmentReply,
    handle: async (context, { actor, params, body }) =>
      viewWithQueue(context, await handOver(context, actor, params.id, body.doctorId)),
  },
  {
    ...handingOver,
    path: '/doctors/:id/queue/hand-over',
    summary: "Give all of a doctor's open visits of today to another doctor",
    reply: handOverReply,
    async handle(context, { actor, params, body }) {
      const { moved, left } = await handOverAll(context, actor, params.id, body.doctorId);
      const [items, stayed] = await Promise.all(
        [moved, left].map(rows => viewsWithQueue(context, rows)),
      );
      return { items, left: stayed };
    },
  },
];

const listeners = {
  // Nobody is next for a doctor who was switched off, or who no longer offers that type of visit.
  async 'user.changed'(_context, trx, { user }) {
    const doctor = await findDoctor(trx, user.id);
    if (doctor) await updateTurns(trx, doctor);
  },
};

export const queue = {
  routes: [...visitRoutes, ...stepRoutes, ...takingBackRoutes, ...routes],
  jobs,
  listeners,
};
