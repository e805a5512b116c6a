// A child's pharmacy and insurance card. They tell where a parent lives, so each guardian has their
// own, and the practice has one. The desk and the child's doctors see them all.
import { sql } from 'kysely';
import { attachFile, releaseFile } from '../files/attachments.js';

const ownerIdOf = actor => (actor.role === 'guardian' ? actor.id : null);

const isShownTo = actor =>
  actor.role === 'guardian' ? sql`paperwork.guardian_id = ${actor.id}` : sql`true`;

// Adds to each child's view the `paperwork` that this person may see, newest first, and the newest
// `pharmacy` and `insuranceCardKeys` in it.
export async function withPaperwork(db, actor, children) {
  const { rows } = await sql`
    select child_id, guardian_id, pharmacy,
      (select full_name from users where id = guardian_id) as guardian_name,
      (select json_agg(json_build_object('fileKey', key, 'mime', mime) order by side)
        from unnest(insurance_card_keys) with ordinality card (key, side)
        join files using (key)) as insurance_card
    from paperwork
    where child_id = any(${children.map(({ id }) => id)}) and ${isShownTo(actor)}
    order by seq desc`.execute(db);
  return children.map(child => {
    const paperwork = rows
      .filter(row => row.childId === child.id)
      .map(({ childId, ...row }) => row);
    const newest = field => paperwork.find(entry => entry[field])?.[field];
    return {
      ...child,
      pharmacy: newest('pharmacy') ?? null,
      insuranceCardKeys: newest('insuranceCard')?.map(({ fileKey }) => fileKey) ?? [],
      paperwork,
    };
  });
}

async function deleteWhere(trx, condition) {
  const { rows } = await sql`
    delete from paperwork where ${condition} returning insurance_card_keys`.execute(trx);
  for (const key of rows.flatMap(row => row.insuranceCardKeys ?? [])) await releaseFile(trx, key);
}

// A side is the actor's own upload, or one that they see on a sibling's card.
async function attachCard(trx, actor, keys) {
  for (const key of keys) {
    const { rows: cards } = await sql`
      select from paperwork
      where insurance_card_keys @> array[${key}::uuid] and ${isShownTo(actor)}`.execute(trx);
    if (cards.length === 0) await attachFile(trx, actor, key);
  }
}

// Replaces the actor's own entries. A field that is undefined stays. The caller holds the child's lock.
export async function savePaperwork(trx, actor, childId, { pharmacy, insuranceCardKeys }) {
  const guardianId = ownerIdOf(actor);
  const isOwn = sql`child_id = ${childId} and guardian_id is not distinct from ${guardianId}`;
  await attachCard(trx, actor, insuranceCardKeys ?? []);
  for (const [field, value] of Object.entries({ pharmacy, insuranceCardKeys })) {
    if (value === undefined) continue;
    await deleteWhere(trx, sql`${isOwn} and ${sql.ref(field)} is not null`);
    if (!value?.length) continue;
    await trx
      .insertInto('paperwork')
      .values({ childId, guardianId, [field]: value })
      .execute();
  }
}

// Stores the practice's entry for each of `children`, given as `{ id, pharmacy }`.
export async function addPharmacies(trx, children) {
  const column = name => children.map(child => child[name] ?? null);
  await sql`
    insert into paperwork (child_id, pharmacy)
    select * from unnest(${column('id')}::uuid[], ${column('pharmacy')}::text[]) given (id, pharmacy)
    where pharmacy is not null`.execute(trx);
}

// Takes a `childId`, a `guardianId` or both.
export function deletePaperwork(trx, columns) {
  const matches = Object.entries(columns).map(([name, id]) => sql`${sql.ref(name)} = ${id}`);
  return deleteWhere(trx, sql.join(matches, sql` and `));
}

// For a merge. `column` is "childId" or "guardianId".
export const movePaperwork = (trx, column, fromId, intoId) =>
  trx.updateTable('paperwork').set(column, intoId).where(column, '=', fromId).execute();
