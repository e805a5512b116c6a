import * as z from 'zod';
import { rolesFor } from '../../rules/appointment-status.js';
import { MAX_REASON_LENGTH } from '../../rules/booking.js';
import { MAX_TRAVEL_MINUTES } from '../../rules/queue.js';
import { alongWith } from '../../rules/schemas/booking.js';
import { appointmentType, id, idParams, optional, text } from '../../rules/schemas/common.js';
import { schemaMsg } from '../../rules/text.js';
import { appointmentReply } from '../appointments/replies.js';
import { takeStep } from './steps.js';
import { takeTripStep } from './trip-steps.js';
import { addUnscheduledAppointment } from './unscheduled.js';
import { viewWithQueue } from './view.js';

export function travelMinutes(least) {
  const message = schemaMsg('Enter the travel time in whole minutes, from {{min}} to {{max}}.', {
    min: least,
    max: MAX_TRAVEL_MINUTES,
  });
  return z.int(message).min(least, message).max(MAX_TRAVEL_MINUTES, message);
}

const STEPS = {
  cancel: { summary: 'Cancel a visit', body: z.object({ alongWith }) },
  'check-in': {
    summary: "Check in; the desk can also put today's no-show at the back of the queue",
    body: z.object({ travelMinutes: travelMinutes(0).optional(), alongWith }),
  },
  'undo-check-in': { summary: 'Take a check-in back; a walk-in is removed' },
  'wait-elsewhere': {
    summary: 'Keep the place in the queue, and wait this many minutes away',
    body: z.object({ travelMinutes: travelMinutes(1), alongWith }),
  },
  arrive: {
    summary: 'Say that a family that waited elsewhere is here',
    body: z.object({ alongWith }),
  },
  start: { summary: 'Start the consult, which opens the room of a remote or video visit' },
  complete: { summary: "Complete the consult; the desk can do so for an earlier day's visit" },
  reopen: { summary: 'Take back a Complete of today' },
  return: { summary: 'Return the patient in consult to their place in the queue' },
  'no-show': {
    summary:
      'Mark a no-show; the desk can for an earlier day, an absent family or a doctor who has left',
  },
};

const stepRoute = ([action, step]) => ({
  method: 'POST',
  path: `/appointments/:id/${action}`,
  ...step,
  roles: rolesFor(action),
  params: idParams,
  reply: appointmentReply,
  async handle(context, { actor, params, body }) {
    const take = body?.alongWith?.length > 0 ? takeTripStep : takeStep;
    return viewWithQueue(context, await take(context, actor, action, params.id, body));
  },
});

export const stepRoutes = [
  {
    method: 'POST',
    path: '/appointments/unscheduled',
    summary: 'Add a walk-in (desk), or start a remote consult from a conversation (doctor)',
    roles: ['doctor', 'staff'],
    body: z.object({
      childId: id,
      doctorId: id,
      type: appointmentType,
      reason: optional(text(schemaMsg('Enter a reason.'), MAX_REASON_LENGTH)),
    }),
    status: 201,
    reply: appointmentReply,
    otherReplies: { 200: appointmentReply },
    async handle(context, { actor, body, response }) {
      const { appointment, reused } = await addUnscheduledAppointment(context, actor, body);
      if (reused) response.status(200);
      return viewWithQueue(context, appointment);
    },
  },
  ...Object.entries(STEPS).map(stepRoute),
];
