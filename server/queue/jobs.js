// What happens to a queue because time passes.
import { sql } from 'kysely';
import { carriedOverSince } from '../../rules/appointment-status.js';
import { dateIn, DAY } from '../../rules/calendar.js';
import { childIsQueued, hasStatus, hasCallType } from '../appointments/statuses.js';
import { selectAppointments } from '../appointments/view.js';
import { enterStatus, withDoctorLocked } from './steps.js';
import { updateDueTurns } from './turns.js';

// One whose child is in another queue joins when that visit is over.
const selectDueCalls = db =>
  selectAppointments(db)
    .where(hasStatus(['booked']))
    .where(hasCallType)
    .where('a.startsAt', '<=', new Date(Date.now()))
    .where('a.startsAt', '>', new Date(Date.now() - DAY))
    .where(sql`not ${childIsQueued('a', carriedOverSince(Date.now()))}`)
    .where('doctor.role', '=', 'doctor')
    .orderBy('a.startsAt');

// One whose day passed while the server was down is left to the desk, as unfinished.
export async function queueDueCalls(context) {
  for (const { id, doctorId, date, timezone } of await selectDueCalls(context.db).execute()) {
    if (date !== dateIn(timezone, Date.now())) continue;
    await withDoctorLocked(context, doctorId, async trx => {
      const appointment = await selectDueCalls(trx).where('a.id', '=', id).executeTakeFirst();
      // Another server may have been first.
      if (appointment?.doctorId !== doctorId) return;
      return enterStatus(trx, {
        actor: null,
        action: 'waiting',
        appointment,
        status: 'waiting',
      });
    });
  }
}

const selectDueSiblings = db =>
  selectAppointments(db)
    // A check-in that was undone, or that ended in a no-show, brings no sibling after it.
    .select(
      sql`exists (
      select from appointments sibling
      where sibling.check_in_key = a.check_in_key and sibling.status not in ('booked', 'no_show'))`.as(
        'familyCame',
      ),
    )
    .where('a.status', '=', 'booked')
    .where('a.joinsAt', '<=', new Date(Date.now()))
    .where(sql`not ${childIsQueued('a', carriedOverSince(Date.now()))}`)
    .orderBy('a.startsAt');

async function queueSibling(trx, { familyCame, ...appointment }) {
  const { travelMinutes, comeInAt, arrivedAt, date, timezone } = appointment;
  const change =
    familyCame && date >= dateIn(timezone, Date.now())
      ? {
          action: 'checked_in',
          status: 'checked_in',
          columns: { travelMinutes, comeInAt, arrivedAt },
        }
      : { action: 'check_in_undone', status: 'booked' };
  await enterStatus(trx, { actor: null, appointment, ...change });
}

// A visit that was checked in ahead joins its queue when its own check-in opens.
export async function queueDueSiblings(context) {
  for (const { id, doctorId } of await selectDueSiblings(context.db).execute()) {
    await withDoctorLocked(context, doctorId, async trx => {
      const row = await selectDueSiblings(trx).where('a.id', '=', id).executeTakeFirst();
      // Another server may have been first.
      if (row?.doctorId === doctorId) await queueSibling(trx, row);
    });
  }
}

export const jobs = [
  { name: 'queue due calls', everyMs: 1000, run: queueDueCalls },
  { name: 'queue due siblings', everyMs: 1000, run: queueDueSiblings },
  { name: 'update turns', everyMs: 5000, run: updateDueTurns },
];
