// What a phone schedules before it sleeps. It may sleep through a change, and the words allow for
// that.
import { DAY, HOUR, MINUTE } from '../../../rules/calendar.js';
import { formatAppointmentTime } from '../../../rules/clinic-time.js';
import { links } from '../../../rules/links.js';
import { isInClinic } from '../../../rules/visit-type.js';

// iOS keeps 64 scheduled notifications of an app.
const MAX_ALERTS = 60;

const CALL_LEAD = 10 * MINUTE;

// A notice replaces the alert that was scheduled for the same thing.
export const tagOf = ({ kind, id, recordId, conversationId, appointmentId }) =>
  `${kind}:${recordId ?? conversationId ?? appointmentId ?? id}`;

function remindersOf(appointment) {
  const { status, stranded, type, child, doctor } = appointment;
  if (status !== 'booked' || stranded) return [];
  const startsAt = Date.parse(appointment.startsAt);
  const text = `It is booked for ${formatAppointmentTime(appointment)} with ${doctor.fullName}. Open the app for the latest.`;
  const reminder = (kind, lead, title) => ({ kind, at: startsAt - lead, title, text });
  return [
    reminder('tomorrow', DAY, `${child.fullName} has a visit tomorrow`),
    isInClinic(type)
      ? reminder('soon', HOUR, `${child.fullName} has a visit in an hour`)
      : reminder('soon', CALL_LEAD, `${child.fullName} has a call in 10 minutes`),
  ];
}

function comeInOf({ queue, stranded, child }) {
  if (!queue?.away || !queue.comeInAt || stranded) return [];
  const text = `By the last estimate, it is time to set off with ${child.fullName}. Open the app for the latest.`;
  return [{ kind: 'come_in', at: Date.parse(queue.comeInAt), title: 'Time to come in', text }];
}

// `toggles` are the account's `notifications`.
export const appointmentAlerts = (appointments, toggles, now) =>
  appointments
    .flatMap(appointment =>
      [
        ...(toggles?.reminders === false ? [] : remindersOf(appointment)),
        ...(toggles?.queue === false ? [] : comeInOf(appointment)),
      ].map(({ kind, ...alert }) => ({
        ...alert,
        tag: tagOf({ kind, appointmentId: appointment.id }),
        path: links.appointment(appointment.id),
      })),
    )
    .filter(({ at }) => at > now)
    .sort((one, other) => one.at - other.at)
    .slice(0, MAX_ALERTS);
