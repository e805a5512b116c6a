import * as z from 'zod';
import { id, idParams } from '../../rules/schemas/common.js';
import { checkWorksWith } from '../access/access.js';
import { appointmentReply } from '../appointments/replies.js';
import { queueSeenBy } from '../access/sites.js';
import { requireDoctor } from '../clinics/doctors.js';
import { atSiteFor } from '../clinics/sites.js';
import { readDesk } from './desk.js';
import { jobs } from './jobs.js';
import { callNext, moveEntry } from './order.js';
import { readQueue, viewWithQueue } from '../appointments/queue-view.js';
import { deskReply, queueReply } from './replies.js';

const PLACE = 'Enter a place in the queue, from 1.';

const moving = {
  method: 'POST',
  roles: ['staff'],
  params: idParams,
  reply: queueReply,
  async handle(context, { actor, params, body }) {
    const doctor = await moveEntry(context, actor, params.id, body);
    return queueSeenBy(actor, await readQueue(context, doctor));
  },
};

const routes = [
  {
    method: 'GET',
    path: '/queues',
    summary: "Read today's queues of the desk's clinic, and earlier days' unfinished visits",
    roles: ['staff'],
    reply: deskReply,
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
      const queue = await readQueue(context, await atSiteFor(context.db, actor, doctor));
      return queueSeenBy(actor, queue);
    },
  },
  {
    method: 'POST',
    path: '/doctors/:id/queue/call-next',
    summary: 'Start the consult of whoever is first in the queue',
    roles: ['doctor'],
    params: idParams,
    reply: appointmentReply,
    handle: async (context, { actor, params }) =>
      viewWithQueue(context, await callNext(context, actor, params.id)),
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
    summary: 'Move an entry down one place',
    body: z.object({ appointmentId: id }),
  },
];

export const queue = { routes, jobs };
