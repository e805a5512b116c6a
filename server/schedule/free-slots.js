import { addDays, dateIn } from '../../rules/calendar.js';
import { bookingWindow } from '../../rules/booking.js';
import { datesInWindow, freeDays } from '../../rules/slots.js';
import { selectDoctors } from '../clinics/doctors.js';
import { notFound } from '../http/refusal.js';

// Most doctors have room soon, so the search for it reads a few days first and then widens.
const SEARCH_SPANS = [4, 12, 60];

const iso = instant => new Date(instant).toISOString();

async function readFreeDays({ calendarOf }, doctorId, range) {
  const now = Date.now();
  const dates = datesInWindow(now, range);
  const calendar = await calendarOf(doctorId, dates);
  if (!calendar) throw notFound('doctor');
  return { timezone: calendar.timezone, days: freeDays(calendar, dates.from, dates.to, now) };
}

export async function listSlots(context, doctorId, range) {
  const { timezone, days } = await readFreeDays(context, doctorId, range);
  const items = [];
  for (const { slots } of days) {
    for (const [start, end] of slots) items.push({ startsAt: iso(start), endsAt: iso(end) });
  }
  return { timezone, items };
}

// Every day of the booking window, from the clinic's today, with how much room it has.
export async function listDays(context, doctorId) {
  const { timezone, days } = await readFreeDays(context, doctorId);
  const now = Date.now();
  const [today, lastDay] = [now, bookingWindow(now).latest].map(at => dateIn(timezone, at));
  const free = new Map([...days].map(({ date, slots }) => [date, slots.length]));
  const items = [];
  for (let date = today; date <= lastDay; date = addDays(date, 1)) {
    items.push({ date, freeSlots: free.get(date) ?? 0 });
  }
  return { timezone, items };
}

async function nextFreeAt(context, doctorId) {
  let { from } = datesInWindow(Date.now());
  for (const span of SEARCH_SPANS) {
    const { days } = await readFreeDays(context, doctorId, { from, to: addDays(from, span - 1) });
    for (const { slots } of days) if (slots.length > 0) return iso(slots[0][0]);
    from = addDays(from, span);
  }
  return null;
}

export async function listDoctors(context) {
  const doctors = await selectDoctors(context.db)
    .select(['clinics.name', 'clinics.phone', 'clinics.address'])
    .where('active', '=', true)
    .orderBy('searchName')
    .orderBy('users.id')
    .execute();
  return Promise.all(
    doctors.map(async ({ active, name, timezone, phone, address, ...doctor }) => ({
      ...doctor,
      clinic: { id: doctor.clinicId, name, timezone, phone, address },
      nextFreeAt: await nextFreeAt(context, doctor.id),
    })),
  );
}
