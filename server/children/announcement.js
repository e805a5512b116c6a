import { sql } from 'kysely';
import { toDesk, toUser } from '../realtime/audiences.js';

// Visits and threads show the child's name too.
const PROFILE = [['children'], ['appointments'], ['conversations']];

// Gives the step that, after the commit, refreshes the child on every screen that shows them:
// a doctor must not go on reading old allergies, or the chart of a child who was deleted.
export async function childAnnouncement({ sockets }, db, child, { deleted = false } = {}) {
  const { rows } = await sql`
    select doctor_id, null::uuid as clinic_id from appointments where child_id = ${child.id}
    union select doctor_id, clinic_id from conversations where child_id = ${child.id}`.execute(db);
  const practice = rows.map(row => (row.doctorId ? toUser(row.doctorId) : toDesk(row.clinicId)));
  const keys = deleted ? [...PROFILE, ['records', child.id]] : PROFILE;
  return () => sockets.refresh([toUser(child.guardianId), ...practice], keys);
}
