import { sql } from 'kysely';
import {
  bookingWindow,
  DAYS_AHEAD,
  LEAD_HOURS,
  MAX_UPCOMING_APPOINTMENTS,
} from '../../rules/booking.js';
import { dateIn, earliestToday } from '../../rules/calendar.js';
import { isTaken, offeredSlots, overlaps, periodOf } from '../../rules/slots.js';
import { OPEN_STATUSES } from '../../rules/appointment-status.js';
import { hasStatus } from '../appointments/statuses.js';
import { filterOnly } from '../database/planner-hints.js';
import { Refusal } from '../http/refusal.js';
import { calendarKey, readCalendars } from '../schedule/calendars.js';

const notASlot = message => new Refusal('not_a_slot', message);

const slotTaken = () => new Refusal('slot_taken', 'Slot just taken. Choose another time.');

// Those of yesterday by UTC are read too, because only a visit's own clinic can say whether its day
// is over.
async function readUpcoming(trx, childIds, now) {
  const { rows } = await sql`
    select a.id, a.child_id, a.date, a.starts_at, a.ends_at,
      (select timezone from clinics where id = a.clinic_id)
    from appointments a
    where a.child_id = any(${childIds}) and ${filterOnly(hasStatus(OPEN_STATUSES))}
      and a.date >= ${earliestToday(now)}`.execute(trx);
  return rows.filter(appointment => appointment.date >= dateIn(appointment.timezone, now));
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
  const others = upcoming.filter(
    appointment => appointment.childId === child.id && !(moving && appointment.id === moving.id),
  );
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

// A request is `{ doctor, child, type, startsAt, moving? }`, and the caller holds the locks of its
// doctor and child. Gives `claim(request)`, which applies every booking rule, counts the earlier
// claims as visits, and gives the columns that put a visit in the slot.
export async function slotClaimer(trx, requests) {
  const now = Date.now();
  const dateOf = ({ doctor, startsAt }) => dateIn(doctor.timezone, Date.parse(startsAt));
  const keyOf = (doctor, date) => calendarKey(doctor.id, { from: date, to: date });
  const keys = requests.map(request => keyOf(request.doctor, dateOf(request)));
  const childIds = requests.map(request => request.child.id);
  const calendars = await readCalendars(trx, [...new Set(keys)]);
  const upcoming = await readUpcoming(trx, childIds, now);

  return function claim(request) {
    const { doctor, child, type } = request;
    const start = Date.parse(request.startsAt);
    checkOffer(doctor, type, start, now);
    const date = dateOf(request);
    const calendar = calendars.get(keyOf(doctor, date));
    const slot = findSlot(request, calendar, date, start, now);
    checkChildIsFree(request, upcoming, slot);
    const [startsAt, endsAt] = slot.map(instant => new Date(instant));
    calendar.busy.push(slot);
    upcoming.push({ childId: child.id, startsAt, endsAt });
    return { doctorId: doctor.id, clinicId: doctor.clinicId, date, startsAt, endsAt };
  };
}

// The database has the last word on overlaps, as after a clinic changes its time zone.
export function explainOverlap(error) {
  throw error.constraint === 'appointments_no_overlap' ? slotTaken() : error;
}
