import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { findDoctor } from '../clinics/doctors.js';
import { todayOfDoctor } from '../clinics/hours.js';
import { invalid, notFound } from '../http/refusal.js';
import { changeSchedule, datesOfRun, strandedReply } from './changes.js';

async function checkCover(trx, doctor, coverDoctorId) {
  if (coverDoctorId === doctor.id) throw invalid({ coverDoctorId: msg('Choose another doctor.') });
  if (!(await findDoctor(trx, coverDoctorId))?.active) {
    throw invalid({ coverDoctorId: msg('Choose a doctor who works at the practice.') });
  }
}

// Blocking the same time again corrects it. A cover that is not sent stays, and null removes it.
async function insertTimeOff(trx, actor, doctor, timeOff) {
  const { date, until = null, start = null, end = null, reason = null, coverDoctorId } = timeOff;
  const dates = datesOfRun(timeOff, todayOfDoctor(doctor));
  if (coverDoctorId) await checkCover(trx, doctor, coverDoctorId);
  const cover = sql.table(coverDoctorId === undefined ? 'blocked_dates' : 'excluded');
  const { rows } = await sql`
    insert into blocked_dates (doctor_id, date, start, "end", reason, cover_doctor_id)
    select ${doctor.id}, unnest(${dates}::date[]), ${start}, ${end}, ${reason}, ${coverDoctorId ?? null}
    on conflict (doctor_id, date, coalesce(start, '')) do update
      set "end" = excluded."end", cover_doctor_id = ${cover}.cover_doctor_id,
        reason = coalesce(excluded.reason, blocked_dates.reason)
    returning *`.execute(trx);
  const detail = { date, until, start, end, coverDoctorId };
  await audit(trx, actor, 'date.blocked', { subjectId: doctor.id, detail });
  return rows;
}

export async function blockDates(context, actor, doctorId, timeOff) {
  const { result: rows, stranded } = await changeSchedule(context, actor, doctorId, (trx, doctor) =>
    insertTimeOff(trx, actor, doctor, timeOff),
  );
  const onThoseDays = stranded.filter(({ date }) => rows.some(row => row.date === date));
  return {
    ...rows.find(row => row.date === timeOff.date),
    ...(await strandedReply(context, actor, onThoseDays)),
  };
}

// With `start` it opens only the part of each day that begins then. With `keepParts` it
// opens only what was blocked as a whole day.
export async function unblockDates(context, actor, doctorId, range) {
  const { date, until = date, start, keepParts } = range;
  await changeSchedule(context, actor, doctorId, async trx => {
    const { numDeletedRows } = await trx
      .deleteFrom('blockedDates')
      .where('doctorId', '=', doctorId)
      .where(eb => eb.between('date', date, until))
      .$if(Boolean(start), query => query.where('start', '=', start))
      .$if(Boolean(keepParts), query => query.where('start', 'is', null))
      .executeTakeFirst();
    if (!numDeletedRows) throw notFound(msg('This blocked date could not be found.'));
    const detail = { date, until, start };
    await audit(trx, actor, 'date.unblocked', { subjectId: doctorId, detail });
  });
}
