import { sql } from 'kysely';
import { addDays } from '../../rules/calendar.js';
import { datesInWindow, earliestStartOf, soonestFirst } from '../../rules/slots.js';
import { selectDoctors } from '../clinics/doctors.js';
import { byId } from '../database/batching.js';
import { bookable, iso, readFreeDays, slotView } from './free-slots.js';

// Most doctors have room soon, so the search reads a few days first and then widens.
const SEARCH_SPANS = [4, 12, 60];

// The `limit` soonest slots of some doctors, each with its `doctorId`. Ties keep the doctors' order.
async function soonestSlots(context, doctors, search, limit) {
  const now = Date.now();
  let found = [];
  const isBeyondFound = date =>
    found.length === limit && found.at(-1).period[0] < earliestStartOf(date);
  let { from } = datesInWindow(now);
  for (const span of SEARCH_SPANS) {
    const range = { ...search, from, to: addDays(from, span - 1) };
    const read = await Promise.all(doctors.map(({ id }) => readFreeDays(context, id, range, now)));
    for (const [index, { days }] of read.entries()) {
      for (const { date, slots } of days) {
        const more = bookable(slots, search, now).slice(0, limit);
        found.push(...more.map(slot => ({ ...slot, doctorId: doctors[index].id })));
        found = found.sort(soonestFirst).slice(0, limit);
        if (isBeyondFound(addDays(date, 1))) break;
      }
    }
    from = addDays(from, span);
    if (isBeyondFound(from)) break;
  }
  return found;
}

const selectActiveDoctors = db =>
  selectDoctors(db).where('active', '=', true).orderBy('searchName').orderBy('users.id');

export async function listFirstSlots(context, { type, limit, ...search }) {
  const doctors = await selectActiveDoctors(context.db)
    .$if(Boolean(type), query => query.where(sql`${type} = any(consult_types)`))
    .execute();
  const slots = await soonestSlots(context, doctors, search, limit);
  const now = Date.now();
  return slots.map(slot => ({ doctorId: slot.doctorId, ...slotView(slot, now) }));
}

const hasPurposes = sql`exists (
  select from availability where doctor_id = users.id and purpose <> 'any')`;

export async function listDoctors(context, search) {
  const { db } = context;
  const [doctors, clinics] = await Promise.all([
    selectActiveDoctors(db).select(hasPurposes.as('hasPurposes')).execute(),
    db
      .selectFrom('clinics')
      .select(['id', 'name', 'timezone', 'phone', 'address'])
      .execute()
      .then(byId),
  ]);
  return Promise.all(
    doctors.map(async ({ active, timezone, ...doctor }) => {
      const [next] = await soonestSlots(context, [doctor], search, 1);
      return {
        ...doctor,
        clinic: clinics.get(doctor.clinicId),
        otherSites: doctor.otherSites.map(({ id }) => clinics.get(id)),
        nextFreeAt: next ? iso(next.period[0]) : null,
        nextFreeClinicId: next?.block.clinicId ?? null,
      };
    }),
  );
}
