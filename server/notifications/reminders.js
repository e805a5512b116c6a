import { sql } from 'kysely';
import { addDays, DAY, dateIn, HOUR } from '../../rules/calendar.js';
import { doctorIsAway } from '../appointments/statuses.js';
import { giveUp, storeMail } from '../mail/outbox.js';
import { selectAppointmentsToMail, appointmentMail } from './appointment-mail.js';

const LEAD = DAY;
// After an outage, a reminder this close to its visit is no longer worth sending.
const LAST_CALL = 2 * HOUR;
const BATCH = 100;

// The outbox mails a key once, whichever server queues it. A new time is a new key.
const keyOf = ({ id, startsAt }) => `reminder:${id}:${Math.floor(new Date(startsAt) / 1000)}`;
const KEY_IN_SQL = sql`'reminder:' || a.id || ':' || floor(extract(epoch from a.starts_at))::bigint`;

// A reminder that still waits for the mail server would give a time that no longer holds.
export const withdrawReminder = (trx, appointment) => giveUp(trx, { key: keyOf(appointment) });

// A family that is told of a visit within its last day needs no reminder on top.
export async function skipNeedlessReminder(trx, appointment) {
  if (appointment.startsAt - Date.now() > LEAD) return;
  await storeMail(trx, { key: keyOf(appointment), sealed: null });
}

function dueAppointments(db) {
  const now = Date.now();
  const dates = [-1, 0, 1, 2].map(days => addDays(dateIn('UTC', now), days));
  const doctors = sql`array(select id from users where role = 'doctor')`;
  return (
    selectAppointmentsToMail(db, 'reminders')
      // These two lead to the index of each doctor's days.
      .where(sql`a.doctor_id = any(${doctors}) and a.date = any(${dates})`)
      .where('a.status', '=', 'booked')
      .where(sql`not ${doctorIsAway}`)
      .where('a.startsAt', '>', new Date(now + LAST_CALL))
      .where('a.startsAt', '<=', new Date(now + LEAD))
      .where(sql`not exists (select from mails where key = ${KEY_IN_SQL})`)
      .limit(BATCH)
      // A visit that is being changed waits for the next round.
      .forShare('a')
      .skipLocked()
      .execute()
  );
}

export async function queueReminders(context) {
  const { mail } = context;
  if (!mail.available) return;
  let appointments;
  do {
    await context.transaction(async trx => {
      appointments = await dueAppointments(trx);
      // One order on every server, so that two never wait for each other's keys.
      for (const appointment of appointments.sort((a, b) => a.id.localeCompare(b.id))) {
        const content = appointmentMail('reminder', appointment);
        await mail.queue(trx, {
          ...content,
          key: keyOf(appointment),
          expiresAt: appointment.startsAt,
        });
      }
    });
  } while (appointments.length === BATCH);
}
