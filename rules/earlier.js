// Who is offered an earlier time, and when they are mailed about it.
import { CUTOFF_HOURS } from './appointment-status.js';
import { LEAD_HOURS } from './booking.js';
import { addDays, dateIn, DAY, HOUR } from './calendar.js';
import { instantAt } from './hours.js';
import { heldUntil } from './slots.js';
import { isCall } from './visit-type.js';

// Enough families that one is likely to take the slot, but few who then find it gone.
const FAMILIES_PER_OFFER = 3;
const MAX_OFFERS_PER_VISIT = 3;

// Minutes since midnight, by the clinic's clock.
const [NIGHT_FROM, NIGHT_UNTIL] = [21 * 60, 7 * 60];

// From then on the slot is too near to book, or the visit too near for its family to move.
export const offerEndsAt = (appointment, slotStart) =>
  Math.min(slotStart - LEAD_HOURS * HOUR, appointment.startsAt - CUTOFF_HOURS * HOUR);

// Whether a slot of the same doctor would do for a visit. Nobody is sent to another site, and a
// visit with no stated purpose is given no slot that is kept for one.
export function fitsAppointment(slot, appointment, now) {
  const { period, block } = slot;
  return (
    period[0] < appointment.startsAt &&
    now < offerEndsAt(appointment, period[0]) &&
    !heldUntil(slot, now) &&
    (block.purpose === 'any' || block.purpose === appointment.purpose) &&
    (isCall(appointment.type) || block.clinicId === appointment.clinicId)
  );
}

// Gives `[{ slot, appointment }]` for slots that were just freed, earliest first. `waiting` are the
// visits in the order of asking, each with its count of open `offers`. A visit gets one new offer at most.
export function chooseOffers(slots, waiting, fits) {
  const unserved = new Set(waiting.filter(({ offers }) => offers < MAX_OFFERS_PER_VISIT));
  return slots.flatMap(slot => {
    const chosen = [...unserved].filter(one => fits(slot, one)).slice(0, FAMILIES_PER_OFFER);
    for (const appointment of chosen) unserved.delete(appointment);
    return chosen.map(appointment => ({ slot, appointment }));
  });
}

// At night, the mail about a slot that is over a day away waits for the morning.
export function offerMailDelay(slotStart, timezone, now) {
  if (slotStart - now <= DAY) return 0;
  const today = dateIn(timezone, now);
  const isEvening = now >= instantAt(timezone, today, NIGHT_FROM);
  return Math.max(0, instantAt(timezone, isEvening ? addDays(today, 1) : today, NIGHT_UNTIL) - now);
}
