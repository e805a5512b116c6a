import { sql } from 'kysely';
import {
  bookingWindow,
  DAYS_AHEAD,
  LEAD_HOURS,
  MAX_UPCOMING_APPOINTMENTS,
} from '../../rules/booking.js';
import { dateIn } from '../../rules/calendar.js';
import { isTaken, offeredSlots, overlaps, periodOf } from '../../rules/slots.js';
import { upcomingCondition } from '../appointments/upcoming.js';
import { batchedOn } from '../database/batching.js';
import { filterOnly } from '../database/planner-hints.js';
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
      where a.child_id = any(${childIds}) and ${filterOnly(await upcomingCondition(trx))}`.execute(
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

// Derives the slot afresh. A visit that is `moving` does not stand in its own way.
function findSlot({ doctor, moving }, calendar, date, start, now) {
  const slot = offeredSlots(calendar, date, now).find(offered => offered[0] === start);
  if (!slot) throw notASlot(`${doctor.fullName} has no slot at this time. Choose another.`);
  const vacated = moving?.scheduled && moving.doctorId === doctor.id ? +moving.startsAt : null;
  if (isTaken({ busy: calendar.busy.filter(([from]) => from !== vacated) }, slot))
    throw slotTaken();
  return slot;
}

function checkChildIsFree({ child, moving }, upcoming, slot) {
  const others = upcoming.filter(({ id }) => !(moving && id === moving.id));
  if (!moving && others.length >= MAX_UPCOMING_APPOINTMENTS) {
    throw new Refusal(
      'limit_reached',
      `${child.fullName} already has ${MAX_UPCOMING_APPOINTMENTS} upcoming visits, the most at one time. Move or cancel one of them first.`,
    );
  }
  if (others.some(appointment => overlaps(periodOf(appointment), slot))) {
    const message = `${child.fullName} has another visit at this time. Choose a different time.`;
    throw new Refusal('child_busy', message);
  }
}

// Applies every booking rule, and gives the columns that put an appointment in the slot. `request` is
// `{ doctor, child, type, startsAt, moving? }`, and the caller holds the doctor's and child's locks.
export async function claimSlot(trx, request) {
  const { doctor, child, type } = request;
  const now = Date.now();
  const start = Date.parse(request.startsAt);
  checkOffer(doctor, type, start, now);
  const date = dateIn(doctor.timezone, start);
  const calendar = await calendarOf(trx, calendarKey(doctor.id, { from: date, to: date }));
  const upcoming = await upcomingOf(trx, child.id);
  const slot = findSlot(request, calendar, date, start, now);
  checkChildIsFree(request, upcoming, slot);
  const [startsAt, endsAt] = slot.map(instant => new Date(instant));
  calendar.busy.push(slot);
  upcoming.push({ startsAt, endsAt });
  return { doctorId: doctor.id, clinicId: doctor.clinicId, date, startsAt, endsAt };
}

// The database has the last word on overlaps, as after a clinic changes its time zone.
export function explainOverlap(error) {
  throw error.constraint === 'appointments_no_overlap' ? slotTaken() : error;
}
