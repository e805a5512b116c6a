// A closure blocks every doctor's hours at one clinic. Their hours at other sites stay.
import { sql } from 'kysely';
import { dateIn } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { checkRunsClinic } from '../access/sites.js';
import { lockDoctors, selectDoctors, worksAt } from '../clinics/doctors.js';
import { bookableScheduleOf, comingClosuresOf } from '../clinics/hours.js';
import { notFound } from '../http/refusal.js';
import { applyToAppointments, datesOfRun, strandedReply } from './changes.js';

export async function requireClinic(db, clinicId) {
  const clinic = await db
    .selectFrom('clinics')
    .select(['id', 'timezone'])
    .where('id', '=', clinicId)
    .executeTakeFirst();
  if (!clinic) throw notFound(msg('This clinic could not be found.'));
  return clinic;
}

export const listClosures = async (db, clinicId) =>
  comingClosuresOf(db, await requireClinic(db, clinicId));

// Runs `change` with all the clinic's doctors locked. Gives its `result`, and their `stranded` visits.
const changeClosures = (context, actor, clinicId, change) =>
  context.transaction(async trx => {
    const clinic = checkRunsClinic(actor, await requireClinic(trx, clinicId));
    const working = await selectDoctors(trx).where(worksAt(clinicId)).execute();
    const doctors = await lockDoctors(
      trx,
      working.map(({ id }) => id),
    );
    const earlier = new Map();
    for (const id of doctors.keys()) earlier.set(id, await bookableScheduleOf(trx, id));
    const result = await change(trx, clinic);
    const stranded = [];
    for (const doctor of doctors.values())
      stranded.push(...(await applyToAppointments(trx, doctor, earlier.get(doctor.id))));
    return { result, stranded };
  });

export async function closeClinic(context, actor, clinicId, { date, until, reason = null }) {
  const { result: rows, stranded } = await changeClosures(
    context,
    actor,
    clinicId,
    async (trx, clinic) => {
      const dates = datesOfRun({ date, until }, dateIn(clinic.timezone, Date.now()));
      await audit(trx, actor, 'clinic.closed', { subjectId: clinicId, detail: { date, until } });
      const { rows } = await sql`
      insert into closures (clinic_id, date, reason)
      select ${clinicId}, unnest(${dates}::date[]), ${reason}
      on conflict (clinic_id, date) do update set reason = coalesce(excluded.reason, closures.reason)
      returning *`.execute(trx);
      return rows;
    },
  );
  const isAffected = appointment =>
    appointment.clinicId === clinicId && rows.some(row => row.date === appointment.date);
  return {
    ...rows.find(row => row.date === date),
    ...(await strandedReply(context, actor, stranded.filter(isAffected))),
  };
}

export async function reopenClinic(context, actor, clinicId, { date, until = date }) {
  await changeClosures(context, actor, clinicId, async trx => {
    const { numDeletedRows } = await trx
      .deleteFrom('closures')
      .where('clinicId', '=', clinicId)
      .where(eb => eb.between('date', date, until))
      .executeTakeFirst();
    if (!numDeletedRows) throw notFound(msg('This closure could not be found.'));
    await audit(trx, actor, 'clinic.reopened', { subjectId: clinicId, detail: { date, until } });
  });
}
