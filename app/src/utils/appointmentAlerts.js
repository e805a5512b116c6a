// What a phone schedules before it sleeps. It may sleep through a change, and the words allow for
// that.
import { DAY, HOUR, MINUTE } from '../../../rules/calendar.js';
import { links } from '../../../rules/links.js';
import { firstToLeaveFor, tripsOf } from '../../../rules/trips.js';
import { isInClinic } from '../../../rules/visit-type.js';
import { formatAppointmentTime } from './dates';
import { t } from './i18n';
import { namesOf } from './tripCards';

// iOS keeps 64 scheduled notifications of an app.
const MAX_ALERTS = 60;

const CALL_LEAD = 10 * MINUTE;

// A notice replaces the alert that was scheduled for the same thing.
export const tagOf = ({ kind, id, recordId, conversationId, appointmentId }) =>
  `${kind}:${recordId ?? conversationId ?? appointmentId ?? id}`;

function remindersOf(trip) {
  const visits = trip.filter(({ status, joinsAt }) => status === 'booked' && !joinsAt);
  if (visits.length === 0) return [];
  const [visit] = visits;
  const names = namesOf(visits);
  const text = t('It is booked for {{time}} with {{doctor}}. Open the app for the latest.', {
    time: formatAppointmentTime(visit),
    doctor: visit.doctor.fullName,
  });
  const reminder = (kind, lead, title) => ({
    kind,
    visit,
    at: Date.parse(visit.startsAt) - lead,
    title,
    text,
  });
  return [
    reminder('tomorrow', DAY, t('A visit tomorrow for {{names, list}}', { names })),
    isInClinic(visit.type)
      ? reminder('soon', HOUR, t('A visit in an hour for {{names, list}}', { names }))
      : reminder('soon', CALL_LEAD, t('A call in 10 minutes for {{names, list}}', { names })),
  ];
}

function comeInOf(trip) {
  const away = firstToLeaveFor(trip);
  if (!away?.comeInAt) return [];
  const visits = trip.filter(({ queue }) => queue?.away);
  const visit = visits.find(({ queue }) => queue === away);
  const text = t(
    'By the last estimate, it is time to leave with {{names, list}}. Open the app for the latest.',
    { names: namesOf(visits) },
  );
  return [
    { kind: 'come_in', visit, at: Date.parse(away.comeInAt), title: t('Time to come in'), text },
  ];
}

// A trip has each alert once. `toggles` are the account's `notifications`.
export const appointmentAlerts = (appointments, toggles, now) =>
  tripsOf(appointments.filter(({ stranded }) => !stranded))
    .flatMap(trip => [
      ...(toggles?.reminders === false ? [] : remindersOf(trip)),
      ...(toggles?.queue === false ? [] : comeInOf(trip)),
    ])
    .map(({ kind, visit, ...alert }) => ({
      ...alert,
      tag: tagOf({ kind, appointmentId: visit.id }),
      path: links.appointment(visit.id),
    }))
    .filter(({ at }) => at > now)
    .sort((one, other) => one.at - other.at)
    .slice(0, MAX_ALERTS);
