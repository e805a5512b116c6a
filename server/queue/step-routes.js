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

const STEP_SUMMARIES = {
  cancel: 'Cancel a visit',
  'check-in': "Check in; the desk can also put today's no-show at the back of the queue",
  'undo-check-in': 'Take a check-in back; a walk-in is removed',
  'wait-elsewhere': 'Keep the place in the queue, and wait this many minutes away',
  arrive: 'Say that a family that waited elsewhere is here',
  start: 'Start the consult, which opens the room of a remote or video visit',
  complete: "Complete the consult; the desk can do so for an earlier day's visit",
  reopen: 'Take back a Complete of today',
  return: 'Return the patient in consult to their place in the queue',
  'no-show':
    'Mark a no-show; the desk can for an earlier day, an absent family or a doctor who has left',
};

export function travelMinutes(least) {
  const message = `Enter the journey in whole minutes, from ${least} to ${MAX_TRAVEL_MINUTES}.`;
  return z.int(message).min(least, message).max(MAX_TRAVEL_MINUTES, message);
}

const STEP_BODIES = {
  'check-in': z.object({ travelMinutes: travelMinutes(0).optional(), alongWith }),
  'wait-elsewhere': z.object({ travelMinutes: travelMinutes(1), alongWith }),
  arrive: z.object({ alongWith }),
  cancel: z.object({ alongWith }),
};

const stepRoute = ([action, summary]) => ({
  method: 'POST',
  path: `/appointments/:id/${action}`,
  summary,
  roles: rolesFor(action),
  params: idParams,
  body: STEP_BODIES[action],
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
  ...Object.entries(STEP_SUMMARIES).map(stepRoute),
];
