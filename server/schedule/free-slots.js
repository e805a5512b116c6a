// A doctor's free slots, for a `search` of `{ purpose?, clinicId?, count?, moving?, withHeld }`.
// `moving` are visits that are being moved, whose own times count as free.
import { bookingWindow } from '../../rules/booking.js';
import { addDays, dateIn } from '../../rules/calendar.js';
import { memoized } from '../../rules/memoized.js';
import {
  datesInWindow,
  freeDays,
  heldUntil,
  runStarts,
  servesPurpose,
  soonestFirst,
  vacatedStarts,
} from '../../rules/slots.js';
import { msg } from '../../rules/text.js';
import { notFound } from '../http/refusal.js';

// Remembered, because many doctors' slots begin and end at the same instants.
export const iso = memoized(instant => new Date(instant).toISOString());

const periodView = ({ period }) => ({ startsAt: iso(period[0]), endsAt: iso(period[1]) });

export function slotView(slot, now) {
  const { period, block, followedBy } = slot;
  const { purpose, clinicId } = block;
  const view = { startsAt: iso(period[0]), endsAt: iso(period[1]), purpose, clinicId };
  if (followedBy) view.followedBy = followedBy.map(periodView);
  const opensAt = heldUntil(slot, now);
  return opensAt ? { ...view, opensAt: iso(opensAt) } : view;
}

// Gives the `calendar`, and its `days` with the free slots that fit, held or not.
export async function readFreeDays({ calendarOf }, doctorId, search, now) {
  const { purpose, clinicId, moving = [] } = search;
  const dates = datesInWindow(now, search);
  const calendar = await calendarOf(doctorId, dates);
  if (!calendar) throw notFound(msg('This doctor could not be found.'));
  const blocks = calendar.blocks.filter(
    block => servesPurpose(block, purpose) && (!clinicId || block.clinicId === clinicId),
  );
  const vacated = vacatedStarts(moving, doctorId);
  const busy = calendar.busy.filter(([start]) => !vacated.includes(start));
  return { calendar, days: freeDays({ ...calendar, blocks, busy }, dates.from, dates.to, now) };
}

export const bookable = (slots, { withHeld, count }, now) =>
  runStarts(withHeld ? slots : slots.filter(slot => !heldUntil(slot, now)), count);

export async function listSlots(context, doctorId, search) {
  const now = Date.now();
  const { calendar, days } = await readFreeDays(context, doctorId, search, now);
  const slots = [];
  for (const day of days) slots.push(...bookable(day.slots, search, now));
  // A day in one zone can reach into the next day of another.
  slots.sort(soonestFirst);
  return { timezone: calendar.timezone, items: slots.map(slot => slotView(slot, now)) };
}

function dayView(date, slots, search, now) {
  const day = { date, freeSlots: bookable(slots, search, now).length };
  const openings = slots.map(slot => heldUntil(slot, now)).filter(Boolean);
  if (openings.length === 0) return day;
  return { ...day, heldSlots: openings.length, opensAt: iso(Math.min(...openings)) };
}

// Every day of the booking window, from the clinic's today, with how much room it has.
export async function listDays(context, doctorId, search) {
  const now = Date.now();
  const { calendar, days } = await readFreeDays(context, doctorId, search, now);
  const zones = [...new Set([calendar, ...calendar.blocks].map(({ timezone }) => timezone))];
  const datesAt = instant => zones.map(zone => dateIn(zone, instant)).sort();
  const [today, lastDay] = [datesAt(now)[0], datesAt(bookingWindow(now).latest).at(-1)];
  const slotsOn = new Map([...days].map(({ date, slots }) => [date, slots]));
  const items = [];
  for (let date = today; date <= lastDay; date = addDays(date, 1)) {
    items.push(dayView(date, slotsOn.get(date) ?? [], search, now));
  }
  return { timezone: calendar.timezone, items };
}
