import { sql } from 'kysely';
import { guardianIdsOf } from '../access/guardians.js';
import { toDesk, toUser } from '../realtime/audiences.js';

export const audiencesOfThread = ({ guardianIds, doctorId, clinicId }) => [
  ...guardianIds.map(toUser),
  doctorId ? toUser(doctorId) : toDesk(clinicId),
];

export async function guardiansOf(db, childId) {
  const { rows } = await sql`select ${guardianIdsOf(childId)} as ids`.execute(db);
  return rows[0].ids;
}

// Everyone whose screens may show the child's chart.
export async function audiencesOfChart(db, childId) {
  const { rows } = await sql`
    select unnest(${guardianIdsOf(childId)}) as id
    union select doctor_id from appointments where child_id = ${childId}`.execute(db);
  return rows.map(({ id }) => toUser(id));
}

// Everyone whose screens may show the child.
export async function audiencesOfChild(db, childId) {
  const { rows } = await sql`
    select doctor_id, clinic_id from conversations where child_id = ${childId}`.execute(db);
  const threads = rows.flatMap(row => audiencesOfThread({ ...row, guardianIds: [] }));
  return [...(await audiencesOfChart(db, childId)), ...threads];
}
