// Offers freed slots to the families that asked for an earlier time, and takes back the offers that
// no longer hold. The caller holds the doctor's lock.
import { sql } from 'kysely';
import { OPEN_STATUSES } from '../../rules/appointment-status.js';
import { chooseOffers, fitsAppointment, offerEndsAt, offerMailDelay } from '../../rules/earlier.js';
import { isWithinHours, overlaps } from '../../rules/hours.js';
import { datesInWindow, freeDays, periodOf } from '../../rules/slots.js';
import { hasStatus } from '../appointments/statuses.js';
import { selectAppointments } from '../appointments/view.js';
import { batchedOn } from '../database/batching.js';
import { precompiled } from '../database/precompiled.js';
import { calendarKey, readCalendars } from '../schedule/calendars.js';
import { aboutAppointment } from './kinds/appointment-facts.js';
import { notify, withdrawNotices } from './notify.js';

const selectOffers = precompiled(
  (_trx, doctorIds, childIds) => sql`
    select * from notices
    where kind = 'earlier_slot'
      and (facts #>> '{offer,doctorId}' = any(${doctorIds}) or child_id = any(${childIds}))`,
);

// The notices that offer a slot of `doctorId`, or any slot for `childId`. Bookings that share a
// commit share this statement.
const offersOf = batchedOn(async (trx, keys) => {
  const idsOf = name => keys.flatMap(key => key[name] ?? []);
  const rows = await selectOffers(trx, idsOf('doctorId'), idsOf('childId'));
  const rowsFor = ({ doctorId, childId }) =>
    rows.filter(row => row.facts.offer.doctorId === doctorId || row.childId === childId);
  return new Map(keys.map(key => [key, rowsFor(key)]));
});

const offeredPeriod = notice => periodOf(notice.facts.offer);

async function withdrawOffers(context, trx, whose, isOutdated) {
  await withdrawNotices(context, trx, (await offersOf(trx, whose)).filter(isOutdated));
}

const childsOtherAppointments = sql`(
  select coalesce(json_agg(json_build_object('startsAt', starts_at, 'endsAt', ends_at)), '[]')
  from appointments other
  where other.child_id = a.child_id and other.id <> a.id and other.status = any(${OPEN_STATUSES}))`;

// In the order of asking.
const waitingFor = (trx, doctorId) =>
  selectAppointments(trx)
    .select(childsOtherAppointments.as('otherAppointments'))
    .where('a.doctorId', '=', doctorId)
    .where('a.wantsEarlierSince', 'is not', null)
    .where(hasStatus(['booked']))
    .where('a.startsAt', '>', new Date(Date.now()))
    .where(sql`a.type = any(doctor.consult_types)`)
    .orderBy('a.wantsEarlierSince')
    .execute();

async function freeSlotsOf(trx, doctorId, range) {
  const now = Date.now();
  const dates = datesInWindow(now, range);
  const [calendar] = (await readCalendars(trx, [calendarKey(doctorId, dates)])).values();
  return calendar
    ? [...freeDays(calendar, dates.from, dates.to, now)].flatMap(day => day.slots)
    : [];
}

function tellOfOffer(context, trx, { slot, appointment }) {
  const [start, end] = slot.period;
  const { timezone } = slot.block;
  const offer = {
    doctorId: appointment.doctorId,
    startsAt: new Date(start),
    endsAt: new Date(end),
    timezone,
  };
  const expiresAt = new Date(offerEndsAt(appointment, start));
  const delayMs = offerMailDelay(start, timezone, Date.now());
  return notify(context, trx, {
    kind: 'earlier_slot',
    ...aboutAppointment(appointment, { offer }),
    aboutId: `${appointment.id}:${start}`,
    expiresAt,
    mailOptions: () => ({ delayMs }),
  });
}

async function offerSlots(context, trx, doctorId, slots, waiting) {
  const now = Date.now();
  const open = (await offersOf(trx, { doctorId })).filter(
    ({ expiresAt, dismissedAt }) => expiresAt > now && !dismissedAt,
  );
  const counted = waiting.map(row => {
    const keys = open.filter(notice => notice.appointmentId === row.id).map(({ key }) => key);
    return { ...row, offers: new Set(keys).size };
  });
  const fits = (slot, row) =>
    fitsAppointment(slot, row, now) &&
    !row.otherAppointments.some(other => overlaps(periodOf(other), slot.period));
  await Promise.all(
    chooseOffers(slots, counted, fits).map(offer => tellOfOffer(context, trx, offer)),
  );
}

// `vacated` is the visit as it was while it held the slot.
async function offerVacatedSlot(context, trx, vacated) {
  const { id, doctorId, date } = vacated;
  const waiting = (await waitingFor(trx, doctorId)).filter(row => row.id !== id);
  if (waiting.length === 0) return;
  const free = await freeSlotsOf(trx, doctorId, { from: date, to: date });
  const freed = free.filter(slot => overlaps(slot.period, periodOf(vacated)));
  await offerSlots(context, trx, doctorId, freed, waiting);
}

const holdsSlot = row => row.scheduled && row.status !== 'cancelled';

const isSameSlot = (one, other) =>
  one.doctorId === other.doctorId &&
  +one.startsAt === +other.startsAt &&
  holdsSlot(one) === holdsSlot(other);

export async function updateOffersForAppointment(context, trx, change) {
  const { action, appointment, before = appointment } = change;
  const hasMoved = !isSameSlot(before, appointment);
  if ((action === 'booked' || hasMoved) && holdsSlot(appointment)) {
    const isTaken = notice => overlaps(offeredPeriod(notice), periodOf(appointment));
    const { doctorId, childId } = appointment;
    await withdrawOffers(context, trx, { doctorId, childId }, isTaken);
  }
  const stillWaits = appointment.wantsEarlierSince && appointment.status === 'booked' && !hasMoved;
  if (before.wantsEarlierSince && !stillWaits) {
    await withdrawOffers(
      context,
      trx,
      { doctorId: before.doctorId },
      notice => notice.appointmentId === before.id,
    );
  }
  // A visit is handed over because its doctor cannot see anyone then.
  const freesSlot = action === 'cancelled' || (hasMoved && action !== 'handed_over');
  if (freesSlot && before.scheduled && before.startsAt > Date.now()) {
    await offerVacatedSlot(context, trx, before);
  }
}

// With the `earlierSchedule`, the time that the change opened is offered too.
export async function updateOffersForSchedule(context, trx, doctorId, earlierSchedule) {
  const waiting = await waitingFor(trx, doctorId);
  const free = waiting.length > 0 ? await freeSlotsOf(trx, doctorId) : [];
  const holds = notice => {
    const slot = free.find(({ period }) => period[0] === offeredPeriod(notice)[0]);
    const row = waiting.find(({ id }) => id === notice.appointmentId);
    return slot && row && fitsAppointment(slot, row, Date.now());
  };
  await withdrawOffers(context, trx, { doctorId }, notice => !holds(notice));
  if (!earlierSchedule) return;
  const opened = free.filter(
    ({ block, period }) => !isWithinHours(earlierSchedule, block.clinicId, period),
  );
  if (opened.length > 0) await offerSlots(context, trx, doctorId, opened, waiting);
}
