import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { batchedOn, byId } from '../database/batching.js';
import { anyId } from '../database/planner-hints.js';
import { precompiled } from '../database/precompiled.js';
import { notFound } from '../http/refusal.js';

// The clinics other than their own at which a doctor has hours, as `[{ id, timezone }]`.
const otherSites = sql`(
  select coalesce(json_agg(json_build_object('id', site.id, 'timezone', site.timezone)), '[]')
  from clinics site
  where site.id <> users.clinic_id and site.id = any(array(
    select clinic_id from availability where doctor_id = users.id and clinic_id is not null)))`;

// Every clinic at which a row of `selectDoctors` works, their own first.
export const sitesOf = doctor => [
  { id: doctor.clinicId, timezone: doctor.timezone },
  ...doctor.otherSites,
];

// A condition on `selectDoctors`.
export const worksAt = clinicId => sql`(users.clinic_id = ${clinicId} or exists (
  select from availability where doctor_id = users.id and clinic_id = ${clinicId}))`;

// Doctors with their clinic's time zone. A deactivated one is kept: their visits still need moving.
export const selectDoctors = db =>
  db
    .selectFrom('users')
    .innerJoin('clinics', 'clinics.id', 'users.clinicId')
    .select(['users.id', 'fullName', 'specialty', 'consultTypes', 'active', 'clinicId', 'timezone'])
    .select(otherSites.as('otherSites'))
    .where('role', '=', sql.lit('doctor'))
    .where('deletedAt', 'is', null);

function checkDoctor(doctor) {
  if (!doctor) throw notFound(msg('This doctor could not be found.'));
  return doctor;
}

export const findDoctor = (db, doctorId) =>
  selectDoctors(db).where('users.id', '=', doctorId).executeTakeFirst();

export const requireDoctor = async (db, doctorId) => checkDoctor(await findDoctor(db, doctorId));

const lockRows = precompiled((trx, ids) =>
  selectDoctors(trx)
    .where(sql`users.id = ${anyId(ids)}`)
    .orderBy('users.id')
    .forNoKeyUpdate('users'),
);

// Whatever changes a doctor's visits or queue takes this lock first, and a child's lock after it.
// Racing writers then take turns instead of deadlocking on the overlap constraint. Read what you
// check in a later statement: this one's snapshot is from before the wait.
// Several are locked in the order of their ids, so that two writers cannot deadlock. Gives a Map.
export const lockDoctors = async (trx, ids) => byId(await lockRows(trx, ids));

const lockInBatch = batchedOn(lockDoctors);

export const lockDoctor = async (trx, doctorId) => checkDoctor(await lockInBatch(trx, doctorId));

// The same lock, on someone who may be a doctor no longer: their old visits still need closing.
export const lockUsers = precompiled((trx, ids) =>
  trx
    .selectFrom('users')
    .select('id')
    .where(sql`id = ${anyId(ids)}`)
    .orderBy('id')
    .forNoKeyUpdate(),
);

export const lockDoctorByAppointmentId = precompiled(
  (_trx, appointmentId) => sql`
    select id from users where id = (select doctor_id from appointments where id = ${appointmentId})
    for no key update`,
);
