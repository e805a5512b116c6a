import { sql } from 'kysely';
import { writableDoctorIds } from '../access/access.js';
import { childIdsOf } from '../access/guardians.js';
import { withLeave } from './leave.js';
import { partiesView } from './view.js';

// For each child: the primary doctor, the other doctors whom they know, then every front desk.
export async function recipientsFor(db, childIds) {
  const { rows } = await sql`
    select child.id as child_id, child.full_name as child_name, child.date_of_birth, party.*,
      clinic.name as clinic_name, clinic.phone as clinic_phone, clinic.timezone,
      coalesce(party.doctor_id = child.primary_doctor_id, false) as is_primary
    from children child
    cross join lateral (
      select id as doctor_id, null::uuid as clinic_id, clinic_id as place_id,
        full_name as doctor_name, specialty
      from users
      where role = 'doctor' and active and deleted_at is null and id = any(${writableDoctorIds})
      union all
      select null, id, id, null, null from clinics
    ) party
    join clinics clinic on clinic.id = party.place_id
    where child.id = any(${childIds}) and child.deleted_at is null
    order by child.date_of_birth, child.full_name, child.id, is_primary desc, doctor_name,
      clinic_name`.execute(db);
  const recipients = rows.map(row => ({ ...partiesView(row), isPrimary: row.isPrimary }));
  return withLeave(db, recipients);
}

export const listRecipients = async (db, actor) => ({
  items: await recipientsFor(db, childIdsOf(actor.id)),
});
