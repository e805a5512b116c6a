import { notFound } from '../http/refusal.js';

// Doctors with their clinic's time zone. A deactivated one is kept: their visits still need moving.
export const selectDoctors = db =>
  db
    .selectFrom('users')
    .innerJoin('clinics', 'clinics.id', 'users.clinicId')
    .select(['users.id', 'fullName', 'specialty', 'consultTypes', 'active', 'clinicId', 'timezone'])
    .where('role', '=', 'doctor')
    .where('deletedAt', 'is', null);

export async function requireDoctor(db, doctorId) {
  const doctor = await selectDoctors(db).where('users.id', '=', doctorId).executeTakeFirst();
  if (!doctor) throw notFound('doctor');
  return doctor;
}

// Whatever changes a doctor's visits or queue takes this lock first, and a child's lock after it.
// Racing writers then take turns instead of deadlocking on the overlap constraint. Read what you
// check in a later statement: this one's snapshot is from before the wait.
export async function lockDoctor(trx, doctorId) {
  const doctor = await selectDoctors(trx)
    .where('users.id', '=', doctorId)
    .forNoKeyUpdate('users')
    .executeTakeFirst();
  if (!doctor) throw notFound('doctor');
  return doctor;
}
