import { sql } from 'kysely';
import { bookingWindow, DAYS_AHEAD, LEAD_HOURS, MAX_UPCOMING_VISITS } from '../../rules/booking.js';
import { addDays, dateIn } from '../../rules/calendar.js';
import { isTaken, offeredSlots, overlaps, periodOf } from '../../rules/slots.js';
import { OPEN_STATUSES } from '../../rules/visit-status.js';
import { hasStatus } from '../appointments/statuses.js';
import { Refusal } from '../http/refusal.js';
import { calendarColumns } from '../schedule/calendars.js';

const notASlot = message => new Refusal('not_a_slot', message);

const slotTaken = () => new Refusal('slot_taken', 'Slot just taken. Choose another time.');

// The doctor's day and the child's open visits. Those of yesterday by UTC are read too, because
// only each visit's own clinic can say whether its day is over.
async function readFacts(trx, { doctor, child, date, movingId = null, now }) {
  const { rows } = await sql`
    select ${calendarColumns(doctor.id, date, date, movingId)},
      (select coalesce(json_agg(json_build_object(
          'date', a.date, 'timezone', c.timezone,
          'startsAt', a.starts_at, 'endsAt', a.ends_at)), '[]')
        from appointments a join clinics c on c.id = a.clinic_id
        where a.child_id = ${child.id} and ${hasStatus(OPEN_STATUSES)}
          and a.date >= ${addDays(dateIn('UTC', now), -1)} and a.id is distinct from ${movingId}
      ) as open_visits`.execute(trx);
  const { openVisits, ...calendar } = rows[0];
  return {
    calendar: { ...calendar, timezone: doctor.timezone },
    upcoming: openVisits.filter(visit => visit.date >= dateIn(visit.timezone, now)),
  };
}

function checkOffer(doctor, type, start, now) {
  const { earliest, latest } = bookingWindow(now);
  if (!doctor.active)
    throw notASlot(`${doctor.fullName} takes no bookings. Choose another doctor.`);
  if (!doctor.consultTypes?.includes(type)) {
    throw notASlot(`${doctor.fullName} does not offer this type of visit. Choose another.`);
  }
  if (start < earliest) {
    throw notASlot(`Visits are booked at least ${LEAD_HOURS} hour ahead. Choose a later time.`);
  }
  if (start > latest) {
    throw notASlot(`Visits are booked up to ${DAYS_AHEAD} days ahead. Choose an earlier day.`);
  }
}

// Derives the slot afresh and applies every booking rule. The caller holds the doctor's lock and
// the child's. Gives the columns that put a visit there. `movingId` is a visit being rescheduled.
export async function claimSlot(trx, { doctor, child, type, startsAt, movingId }) {
  const now = Date.now();
  const start = Date.parse(startsAt);
  checkOffer(doctor, type, start, now);
  const date = dateIn(doctor.timezone, start);
  const { calendar, upcoming } = await readFacts(trx, { doctor, child, date, movingId, now });

  const slot = offeredSlots(calendar, date, now).find(offered => offered[0] === start);
  if (!slot) throw notASlot(`${doctor.fullName} has no slot at this time. Choose another.`);
  if (isTaken(calendar, slot)) throw slotTaken();
  if (!movingId && upcoming.length >= MAX_UPCOMING_VISITS) {
    throw new Refusal(
      'limit_reached',
      `${child.fullName} already has ${MAX_UPCOMING_VISITS} upcoming visits, the most at one time. Move or cancel one of them first.`,
    );
  }
  if (upcoming.some(visit => overlaps(periodOf(visit), slot))) {
    const message = `${child.fullName} has another visit at this time. Choose a different time.`;
    throw new Refusal('child_busy', message);
  }
  return {
    doctorId: doctor.id,
    clinicId: doctor.clinicId,
    date,
    startsAt: new Date(slot[0]),
    endsAt: new Date(slot[1]),
  };
}

// The database has the last word on overlaps, as after a clinic changes its time zone.
export function explainOverlap(error) {
  throw error.constraint === 'appointments_no_overlap' ? slotTaken() : error;
}
