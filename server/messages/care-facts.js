import { sql } from 'kysely';

// What a doctor must know before advising on a dose. A cover gets it too, though the chart stays
// closed to them, so the weight comes only from entries that the family sees.
export async function careFactsOf(db, childId) {
  const { rows } = await sql`
    select allergies, no_known_allergies, medicines, (
      select json_build_object('kg', vitals -> 'weightKg', 'date', occurred_on) from records
      where child_id = children.id and vitals ->> 'weightKg' is not null
        and withdrawn_at is null and not kept_from_family
      order by occurred_on desc, seq desc limit 1) as last_weight
    from children where id = ${childId}`.execute(db);
  return rows[0];
}
