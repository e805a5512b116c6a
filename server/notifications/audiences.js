import { sql } from 'kysely';
import { guardianIdsOf } from '../access/guardians.js';
import { toDesk, toUser } from '../realtime/audiences.js';

export const audiencesOfThread = ({ guardianIds, doctorId, clinicId }) => [
  ...guardianIds.map(toUser),
  doctorId ? toUser(doctorId) : toDesk(clinicId),
];

export async function findChildToTell(db, childId) {
  const { rows } = await sql`
    select full_name as child_name, deleted_at, ${guardianIdsOf(childId)} as guardian_ids
    from children where id = ${childId}`.execute(db);
  return rows[0];
}

// The ids of those who read a thread for the practice.
export async function practiceSideOf(db, { doctorId, clinicId }) {
  if (doctorId) return [doctorId];
  const { rows } = await sql`
    select id from users where role = 'staff' and clinic_id = ${clinicId}`.execute(db);
  return rows.map(({ id }) => id);
}

// Everyone whose screens may show the child's chart.
export async function audiencesOfChart(db, childId, { withFamily = true } = {}) {
  const { rows } = await sql`
    select unnest(${guardianIdsOf(childId)}) as id where ${sql.lit(withFamily)}
    union select doctor_id from appointments where child_id = ${childId}`.execute(db);
  return rows.map(({ id }) => toUser(id));
}

// Everyone whose screens may show the child.
export async function audiencesOfChild(db, childId) {
  const { rows } = await sql`
    select doctor_id, clinic_id from conversations where child_id = ${childId}
    union select null, clinic_id from appointments where child_id = ${childId}`.execute(db);
  const staff = rows.flatMap(row => audiencesOfThread({ ...row, guardianIds: [] }));
  return [...(await audiencesOfChart(db, childId)), ...staff];
}
