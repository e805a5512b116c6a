import { sql } from 'kysely';
import {
  bookingWindow,
  DAYS_AHEAD,
  LEAD_HOURS,
  MAX_UPCOMING_APPOINTMENTS,
} from '../../rules/booking.js';
import { dateIn } from '../../rules/calendar.js';
import { overlaps } from '../../rules/hours.js';
import { hasBookedTime } from '../../rules/queue.js';
import { heldUntil, isTaken, periodOf, servesPurpose, slotsOn } from '../../rules/slots.js';
import { usesAnySlot } from '../access/sites.js';
import { upcomingCondition } from '../appointments/upcoming.js';
import { sitesOf } from '../clinics/doctors.js';
import { batchedOn } from '../database/batching.js';
import { anyId, filterOnly } from '../database/planner-hints.js';
import { Refusal } from '../http/refusal.js';
import { calendarKey, readCalendars } from '../schedule/calendars.js';

const notASlot = message => new Refusal('not_a_slot', message);

const slotTaken = () => new Refusal('slot_taken', 'Slot just taken. Choose another time.');

// Both are kept for the transaction, so that the bookings of one group commit see each other's claims.
const calendarOf = batchedOn(readCalendars, { cache: true });
const upcomingOf = batchedOn(
  async (trx, childIds) => {
    const { rows } = await sql`
      select a.id, a.child_id, a.starts_at, a.ends_at from appointments a
      where a.child_id = ${anyId(childIds)} and ${filterOnly(await upcomingCondition(trx))}`.execute(
      trx,
    );
    return new Map(childIds.map(id => [id, rows.filter(row => row.childId === id)]));
  },
  { cache: true },
);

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

const KEPT_FOR = {
  sick: 'This time is kept for sick children. Choose another for a check-up.',
  checkup: 'This time is kept for check-ups. Choose another for a sick child.',
};

function checkOpenToFamilies(slot, purpose, now) {
  if (!servesPurpose(slot.block, purpose)) throw notASlot(KEPT_FOR[slot.block.purpose]);
  if (!heldUntil(slot, now)) return;
  throw notASlot(
    `This time can be booked only from ${slot.block.opensHoursBefore} hours before it starts. Choose another.`,
  );
}

// The dates that the doctor's sites show at an instant.
function datesAt(doctor, instant) {
  const dates = sitesOf(doctor).map(({ timezone }) => dateIn(timezone, instant));
  return [...new Set(dates)].sort();
}

// Derives the slot afresh. A visit that is `moving` does not stand in its own way.
function findSlot({ actor, doctor, purpose, moving }, calendar, dates, start, now) {
  const slot = dates
    .flatMap(date => slotsOn(calendar, date))
    .find(({ period }) => period[0] === start);
  if (!slot) throw notASlot(`${doctor.fullName} has no slot at this time. Choose another.`);
  const vacated = moving?.scheduled && moving.doctorId === doctor.id ? +moving.startsAt : null;
  if (!usesAnySlot(actor) && start !== vacated) checkOpenToFamilies(slot, purpose, now);
  const busy = calendar.busy.filter(([from]) => from !== vacated);
  if (isTaken({ busy }, slot.period)) throw slotTaken();
  return slot;
}

function checkChildIsFree({ child, moving }, upcoming, period) {
  const others = upcoming.filter(({ id }) => !(moving && id === moving.id));
  // A walk-in was never counted against the limit, so it is when it takes a slot.
  if (!(moving && hasBookedTime(moving)) && others.length >= MAX_UPCOMING_APPOINTMENTS) {
    throw new Refusal(
      'limit_reached',
      `${child.fullName} already has ${MAX_UPCOMING_APPOINTMENTS} upcoming visits, the most at one time. Move or cancel one of them first.`,
    );
  }
  if (others.some(appointment => overlaps(periodOf(appointment), period))) {
    const message = `${child.fullName} has another visit at this time. Choose a different time.`;
    throw new Refusal('child_busy', message);
  }
}

// Applies every booking rule, and gives the columns that put an appointment in the slot. `request` is
// `{ actor, doctor, child, type, startsAt, purpose?, moving? }`, and the caller holds the doctor's
// and the child's locks.
export async function claimSlot(trx, request) {
  const { doctor, child, type, purpose } = request;
  const now = Date.now();
  const start = Date.parse(request.startsAt);
  checkOffer(doctor, type, start, now);
  const dates = datesAt(doctor, start);
  const range = { from: dates[0], to: dates.at(-1) };
  const calendar = await calendarOf(trx, calendarKey(doctor.id, range));
  const upcoming = await upcomingOf(trx, child.id);
  const { period, date, block } = findSlot(request, calendar, dates, start, now);
  checkChildIsFree(request, upcoming, period);
  const [startsAt, endsAt] = period.map(instant => new Date(instant));
  calendar.busy.push(period);
  upcoming.push({ startsAt, endsAt });
  return {
    doctorId: doctor.id,
    clinicId: block.clinicId,
    purpose: purpose && purpose !== 'any' ? purpose : block.purpose,
    date,
    startsAt,
    endsAt,
  };
}

// The database has the last word on overlaps, as after a clinic changes its time zone.
export function explainOverlap(error) {
  throw error.constraint === 'appointments_no_overlap' ? slotTaken() : error;
}
