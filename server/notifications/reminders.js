import { sql } from 'kysely';
import { addDays, DAY, dateIn, HOUR } from '../../rules/calendar.js';
import { tripOf } from '../../rules/trips.js';
import { doctorIsAway } from '../appointments/statuses.js';
import { isAccepted, travelersOf, visitsOfGuardian } from '../appointments/trips.js';
import { selectAppointments } from '../appointments/view.js';
import { storeMail, withdrawMail } from '../mail/outbox.js';
import { aboutAppointment } from './kinds/appointment-facts.js';
import { mailOnly } from './mailing.js';

const LEAD = DAY;
// After an outage, a reminder this close to its visit is no longer worth sending.
const LAST_CALL = 2 * HOUR;
const BATCH = 100;

// A row in the outbox under this key says that the reminder is dealt with. A new time is a new key.
const keyOf = ({ id, startsAt }) => `reminder:${id}:${Math.floor(new Date(startsAt) / 1000)}`;
const KEY_IN_SQL = sql`'reminder:' || a.id || ':' || floor(extract(epoch from a.starts_at))::bigint`;

const mailKeyOf = (appointment, guardianId) => `${keyOf(appointment)}:${guardianId}`;

const markReminded = (trx, appointment) =>
  storeMail(trx, { key: keyOf(appointment), sealed: null });

// A reminder that still waits for the mail server would say what no longer holds.
export async function withdrawReminder({ mail }, trx, appointment) {
  if (!mail.available) return;
  const keys = travelersOf(appointment).map(id => mailKeyOf(appointment, id));
  await Promise.all(keys.map(key => withdrawMail(trx, key)));
}

// A family that is told of a visit within its last day needs no reminder on top.
export async function skipNeedlessReminder({ mail }, trx, appointment) {
  if (mail.available && appointment.startsAt - Date.now() <= LEAD) {
    await markReminded(trx, appointment);
  }
}

function dueAppointments(db) {
  const now = Date.now();
  const dates = [-1, 0, 1, 2].map(days => addDays(dateIn('UTC', now), days));
  const doctors = sql`array(select id from users where role = 'doctor')`;
  return (
    selectAppointments(db)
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

// The mail has the key of the trip's first visit, so a later visit's reminder adds no second one.
async function remindOfTrip(context, trx, appointment, guardianId) {
  const visits = await visitsOfGuardian(trx, guardianId, appointment.date);
  const [first, ...others] = tripOf(
    appointment,
    // A child who is not accepted yet must not be named, and so has a mail apart.
    visits.filter(
      row =>
        row.status === 'booked' && !row.doctorAway && isAccepted(row) === isAccepted(appointment),
    ),
  );
  await mailOnly(context, trx, {
    kind: 'reminder',
    ...aboutAppointment(first, { alongWith: others.map(row => aboutAppointment(row).facts) }),
    to: [guardianId],
    mailOptions: () => ({ key: mailKeyOf(first, guardianId), expiresAt: first.startsAt }),
  });
}

export async function queueReminders(context) {
  if (!context.mail.available) return;
  let appointments;
  do {
    await context.transaction(async trx => {
      appointments = await dueAppointments(trx);
      // One order on every server, so that two never wait for each other's keys.
      for (const appointment of appointments.sort((a, b) => a.id.localeCompare(b.id))) {
        await markReminded(trx, appointment);
        for (const id of travelersOf(appointment))
          await remindOfTrip(context, trx, appointment, id);
      }
    });
  } while (appointments.length === BATCH);
}
