import { sql } from 'kysely';
import { isOver, OPEN_STATUSES } from '../../rules/appointment-status.js';
import {
  bookingWindow,
  DAYS_AHEAD,
  LEAD_HOURS,
  MAX_UPCOMING_APPOINTMENTS,
} from '../../rules/booking.js';
import { dateIn } from '../../rules/calendar.js';
import { overlaps } from '../../rules/hours.js';
import { hasBookedTime } from '../../rules/queue.js';
import {
  heldUntil,
  isNextSlot,
  isTaken,
  periodOf,
  servesPurpose,
  slotsOn,
  vacatedStarts,
} from '../../rules/slots.js';
import { msg } from '../../rules/text.js';
import { mayBookOverLimit, usesAnySlot } from '../access/sites.js';
import { hasStatus } from '../appointments/statuses.js';
import { sitesOf } from '../clinics/doctors.js';
import { batchedOn } from '../database/batching.js';
import { anyId, filterOnly } from '../database/planner-hints.js';
import { precompiled } from '../database/precompiled.js';
import { Refusal } from '../http/refusal.js';
import { calendarKey, readCalendars } from '../schedule/calendars.js';

const notASlot = message => new Refusal('not_a_slot', message);

const slotTaken = () => new Refusal('slot_taken', msg('Slot just taken. Choose another time.'));

const selectOpenVisits = precompiled(
  (_trx, childIds) => sql`
    select a.id, a.child_id, a.status, a.date, a.starts_at, a.ends_at,
      (select json_build_object('timezone', timezone) from clinics where id = a.clinic_id) as clinic
    from appointments a
    where a.child_id = ${anyId(childIds)} and ${filterOnly(hasStatus(OPEN_STATUSES))}`,
);

// Bookings that arrive together share one transaction. These two reads are cached for it, and each
// booking adds its time to the cached result, so that the next one sees the time as taken.
const calendarOf = batchedOn(readCalendars, { cache: true });
const upcomingOf = batchedOn(
  async (trx, childIds) => {
    const rows = (await selectOpenVisits(trx, childIds)).filter(row => !isOver(row, Date.now()));
    return new Map(childIds.map(id => [id, rows.filter(row => row.childId === id)]));
  },
  { cache: true },
);

function checkOffer(doctor, type, start, now) {
  const { earliest, latest } = bookingWindow(now);
  if (!doctor.active)
    throw notASlot(
      msg('{{doctor}} is not taking bookings. Choose another doctor.', { doctor: doctor.fullName }),
    );
  if (!doctor.consultTypes?.includes(type)) {
    throw notASlot(
      msg('{{doctor}} does not offer this type of visit. Choose another.', {
        doctor: doctor.fullName,
      }),
    );
  }
  if (start < earliest) {
    throw notASlot(
      msg('Visits are booked at least {{count}} hours ahead. Choose a later time.', {
        count: LEAD_HOURS,
        defaultValue_one: 'Visits are booked at least 1 hour ahead. Choose a later time.',
      }),
    );
  }
  if (start > latest) {
    throw notASlot(
      msg('Visits are booked up to {{days}} days ahead. Choose an earlier day.', {
        days: DAYS_AHEAD,
      }),
    );
  }
}

const KEPT_FOR = {
  sick: msg('This time is kept for sick children. Choose another for a checkup.'),
  checkup: msg('This time is kept for checkups. Choose another for a sick child.'),
};

function checkOpenToFamilies(slot, purpose, now) {
  if (!servesPurpose(slot.block, purpose)) throw notASlot(KEPT_FOR[slot.block.purpose]);
  if (!heldUntil(slot, now)) return;
  throw notASlot(
    msg('This time can be booked only from {{count}} hours before it starts. Choose another.', {
      count: slot.block.opensHoursBefore,
      defaultValue_one:
        'This time can be booked only from 1 hour before it starts. Choose another.',
    }),
  );
}

// A doctor's clinics can be in different time zones, so one instant can fall on two dates.
function datesAt(doctor, instant) {
  const dates = sitesOf(doctor).map(({ timezone }) => dateIn(timezone, instant));
  return [...new Set(dates)].sort();
}

function nextSlot(doctor, slots, previous) {
  const slot = slots.find(one => isNextSlot(previous, one));
  if (slot) return slot;
  throw notASlot(
    msg('{{doctor}} cannot see all of the children in a row at this time. Choose another.', {
      doctor: doctor.fullName,
    }),
  );
}

// Picks one of `slots` for each visit, back to back from `start`. A time that one of these visits
// is moving out of counts as free.
function findRun({ actor, doctor }, visits, { slots, busy }, start, now) {
  const vacated = vacatedStarts(
    visits.flatMap(({ moving }) => moving ?? []),
    doctor.id,
  );
  const others = { busy: busy.filter(([from]) => !vacated.includes(from)) };

  const run = slots.filter(({ period }) => period[0] === start).slice(0, 1);
  if (run.length === 0)
    throw notASlot(
      msg('{{doctor}} is not available at this time. Choose another.', { doctor: doctor.fullName }),
    );
  while (run.length < visits.length) run.push(nextSlot(doctor, slots, run.at(-1)));
  for (const [index, slot] of run.entries()) {
    const [from] = slot.period;
    checkOffer(doctor, visits[index].type, from, now);
    if (!usesAnySlot(actor) && !vacated.includes(from))
      checkOpenToFamilies(slot, visits[index].purpose, now);
  }
  if (run.some(({ period }) => isTaken(others, period))) throw slotTaken();
  return run;
}

function limitReached(actor, { fullName }) {
  const values = { child: fullName, most: MAX_UPCOMING_APPOINTMENTS };
  const message = mayBookOverLimit(actor)
    ? msg('{{child}} already has {{most}} or more upcoming visits.', values)
    : msg(
        '{{child}} already has {{most}} upcoming visits, which is the limit. Move or cancel one of them first. If your child is sick, call the clinic.',
        values,
      );
  return new Refusal('limit_reached', message);
}

// `others` are the child's upcoming visits that stay where they are.
function checkChildIsFree({ actor, overLimit }, { child, moving }, others, period) {
  // Moving a booked visit adds none. Giving a walk-in a slot does, so the limit applies to it.
  const addsVisit = !(moving && hasBookedTime(moving));
  const isLimited = !(overLimit && mayBookOverLimit(actor));
  if (addsVisit && isLimited && others.length >= MAX_UPCOMING_APPOINTMENTS) {
    throw limitReached(actor, child);
  }
  if (others.some(appointment => overlaps(periodOf(appointment), period))) {
    const message = msg('{{child}} has another visit at this time. Choose a different time.', {
      child: child.fullName,
    });
    throw new Refusal('child_busy', message);
  }
}

// Applies every booking rule, and gives for each visit the columns that put it in its slot.
// `request` is `{ actor, doctor, startsAt, overLimit? }`, and a visit `{ child, type, purpose?,
// moving? }`. The caller holds the doctor's and the children's locks.
export async function claimSlots(trx, request, visits) {
  const { doctor } = request;
  const now = Date.now();
  const start = Date.parse(request.startsAt);
  checkOffer(doctor, visits[0].type, start, now);
  const dates = datesAt(doctor, start);
  const range = { from: dates[0], to: dates.at(-1) };
  const calendar = await calendarOf(trx, calendarKey(doctor.id, range));
  const upcoming = await Promise.all(visits.map(({ child }) => upcomingOf(trx, child.id)));

  // Nothing is awaited from here on, so no other booking of this commit comes in between.
  const slots = dates.flatMap(date => slotsOn(calendar, date));
  const run = findRun(request, visits, { slots, busy: calendar.busy }, start, now);
  const movingIds = visits.flatMap(({ moving }) => moving?.id ?? []);
  for (const [index, visit] of visits.entries()) {
    const others = upcoming[index].filter(({ id }) => !movingIds.includes(id));
    checkChildIsFree(request, visit, others, run[index].period);
  }
  return run.map(({ period, date, block }, index) => {
    const { purpose } = visits[index];
    const [startsAt, endsAt] = period.map(instant => new Date(instant));
    calendar.busy.push(period);
    upcoming[index].push({ startsAt, endsAt });
    return {
      doctorId: doctor.id,
      clinicId: block.clinicId,
      purpose: purpose && purpose !== 'any' ? purpose : block.purpose,
      date,
      startsAt,
      endsAt,
    };
  });
}

// The database also refuses overlapping visits. It catches those that the checks above can miss
// after a clinic changes its time zone.
export function explainOverlap(error) {
  throw error.constraint === 'appointments_no_overlap' ? slotTaken() : error;
}
