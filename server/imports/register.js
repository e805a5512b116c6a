// Reads what the register holds about some of a file's families, in a few queries. Each is planned
// afresh: a plan from before the import, when a table was empty, would read all of it for every row.
import { sql } from 'kysely';
import { chartKey } from '../../rules/likeness.js';
import { searchKey } from '../../rules/search-key.js';
import { usesApp } from '../access/families.js';
import { guardianIdsOf, registeredChildIdsOf } from '../access/guardians.js';
import { protectedAmong } from '../access/ways-in.js';
import { hasChartNumber } from '../children/chart-numbers.js';
import { skipPlanCache } from '../database/planner-hints.js';
import { isPlaceholderEmail } from './contacts.js';
import { oldFingerprintOf } from './fingerprints.js';
import { childKey, contactsOf, createIndex, nameKey } from './identity.js';
import { isRealName } from './names.js';

// The search names that may stand for this one: "chen mei" and "mei chen".
function spellingsOf({ fullName }) {
  const words = fullName ? searchKey(fullName).split(' ') : [];
  return words.slice(0, 6).map((_, at) => [...words.slice(at), ...words.slice(0, at)].join(' '));
}

async function importedRows(db, fingerprints) {
  if (fingerprints.length === 0) return [];
  const { rows } = await sql`
    select known.* from unnest(${fingerprints}::text[]) wanted (fingerprint),
    lateral (select * from imported_rows where fingerprint = wanted.fingerprint offset 0) known
    ${skipPlanCache}`.execute(db);
  return rows;
}

// "offset 0" makes each of these lookups use its index, however out of date the statistics are.
// Namesakes whom this run has added are left out, so that it finds what its preview found.
async function idsOfChildrenLike(db, children, knownIds, { importId }) {
  const wanted = children.flatMap(child =>
    spellingsOf(child).map(name => [name, child.dateOfBirth]),
  );
  const { rows } = await sql`
    select child.* from unnest(${wanted.map(([name]) => name)}::text[],
      ${wanted.map(([, born]) => born)}::date[]) wanted (name, born),
    lateral (select id, merged_into from children
      where search_name = wanted.name and date_of_birth = wanted.born
        and import_id is distinct from ${importId} offset 0) child
    union all select id, merged_into from children
    where ${hasChartNumber(...children.flatMap(child => child.chartNumber ?? []))}
    union all select id, (select merged_into from children where id = known.id)
    from unnest(${knownIds}::uuid[]) known (id) ${skipPlanCache}`.execute(db);
  return [...new Set(rows.flatMap(({ id, mergedInto }) => [id, mergedInto ?? id]))].sort();
}

const cameFromOldImport = sql`(children.import_id is null and exists (select from audit_events
  where child_id = children.id and action = 'child.added' and detail ->> 'imported' = 'true'))`;

async function readChildren(db, ids, { lock }) {
  if (ids.length === 0) return [];
  if (lock)
    await sql`select from children where id = any(${ids}) order by id for no key update`.execute(
      db,
    );
  const { rows } = await sql`
    select child.* from unnest(${ids}::uuid[]) wanted (id), lateral (
      select id, full_name, date_of_birth, sex, chart_number, allergies, no_known_allergies,
        deleted_at, merged_into, ${cameFromOldImport} as is_from_old_import,
        guardian_id || ${guardianIdsOf(sql.ref('children.id'))} as guardian_ids,
        array(select pharmacy from paperwork
          where child_id = children.id and pharmacy is not null) as pharmacies,
        array(select jsonb_array_elements_text(detail -> 'fields') from audit_events
          where child_id = children.id and action = 'child.changed') as edited_fields,
        array(select action from audit_events where child_id = children.id
          and action in ('child.merged', 'child.moved', 'guardian.removed')) as actions,
        array(select (select full_name from users where id = case action
            when 'child.moved' then (detail ->> 'from')::uuid else subject_id end)
          from audit_events where child_id = children.id
            and action in ('child.moved', 'guardian.removed', 'guardian.left')) as former_guardians,
        (select coalesce(json_agg(json_build_object('item', item, 'change', change, 'at', at)), '[]')
          from list_changes where child_id = children.id and list = 'allergies'
            and author_role <> 'staff') as allergy_history
      from children where id = wanted.id offset 0) child ${skipPlanCache}`.execute(db);
  return rows.map(child => ({
    ...child,
    key: childKey(child),
    formerGuardianKeys: child.formerGuardians.filter(Boolean).map(nameKey),
  }));
}

// Those with these ids, those with a name and a contact of the `listed` guardians, and the entries
// that any of them were merged into.
async function readGuardians(db, ids, listed) {
  const wanted = listed.flatMap(guardian =>
    spellingsOf(guardian).map(name => ({ name, contacts: contactsOf(guardian) })),
  );
  const { rows } = await sql`
    with recursive wanted (id) as (
      select unnest(${ids}::uuid[])
      union select named.id
      from json_to_recordset(${JSON.stringify(wanted)}) given (name text, contacts text[]),
      lateral (select id from users where role = 'guardian' and search_name = given.name
        and array[email, phone, second_phone] && given.contacts offset 0) named
      union select (select merged_into from users where id = wanted.id) from wanted
    )
    select guardian.* from wanted, lateral (
      select id, full_name, email, phone, second_phone, home_address, language, kept_by_desk,
        email_proven_at, deleted_at, merged_into,
        array(select action from audit_events where subject_id = users.id and action in
          ('guardian.contact_corrected', 'account.address_corrected', 'account.address_changed')
        ) as corrections,
        array(select detail ->> 'from' from audit_events where subject_id = users.id
          and action in ('account.address_corrected', 'account.address_changed')
          and detail ->> 'from' is not null) as former_emails,
        (select coalesce(json_agg(json_build_object('id', id, 'fullName', full_name,
            'dateOfBirth', date_of_birth, 'isFromOldImport', ${cameFromOldImport})), '[]')
          from children where id = any(${registeredChildIdsOf(sql.ref('users.id'))})
            and deleted_at is null) as children
      from users where id = wanted.id offset 0) guardian ${skipPlanCache}`.execute(db);
  return rows.map(asGuardian);
}

// In the shape of a file's guardian. A placeholder that version 2.0.0 stored counts as empty.
function asGuardian(user) {
  const fullName = isRealName(user.fullName) ? user.fullName : null;
  return {
    ...user,
    stored: user,
    hasSignedIn: usesApp(user),
    fullName,
    key: nameKey(fullName),
    email: user.email && !isPlaceholderEmail(user.email) ? user.email : null,
    phones: [user.phone, user.secondPhone].filter(Boolean),
  };
}

// With `lock`, the children stay as they were read until the transaction ends.
export async function readRegister(db, families, options) {
  const listed = families.flatMap(family => family.children);
  const known = await importedRows(
    db,
    listed.flatMap(child => [
      ...child.fingerprints,
      child.mendedFingerprint,
      ...child.oldFingerprints,
    ]),
  );
  const ids = await idsOfChildrenLike(
    db,
    listed,
    known.flatMap(row => row.childId ?? []),
    options,
  );
  const children = await readChildren(db, ids, options);
  const guardians = await readGuardians(
    db,
    [
      ...children.flatMap(child => child.guardianIds),
      ...known.flatMap(row => row.guardianId ?? []),
    ],
    families.flatMap(family => family.guardians),
  );

  const byId = new Map([...children, ...guardians].map(entry => [entry.id, entry]));
  const current = entry => (entry?.mergedInto ? current(byId.get(entry.mergedInto)) : entry);
  const index = createIndex();
  for (const guardian of guardians.filter(({ id }) => !options.addedGuardianIds.has(id)))
    index.add([`guardian:${guardian.key}`], guardian);
  for (const child of children) {
    child.guardians = [...new Set(child.guardianIds)].map(id => byId.get(id));
    child.oldFingerprints = child.isFromOldImport
      ? child.guardians.map(({ stored }) => oldFingerprintOf(child.key, nameKey(stored.fullName)))
      : [];
    index.add(
      [child.key, ...(child.chartNumber ? [`#${chartKey(child.chartNumber)}`] : [])],
      child,
    );
  }
  known.push(
    ...(await importedRows(
      db,
      children.flatMap(child => child.oldFingerprints),
    )),
  );
  const rowOf = new Map(known.map(row => [row.fingerprint, row]));

  const mayGetEmail = guardians
    .filter(({ email }) => !email)
    .flatMap(guardian => guardian.children.map(({ id }) => id));
  const protectedIds = await protectedAmong(db, mayGetEmail);
  for (const guardian of guardians)
    guardian.hasProtectedChild = guardian.children.some(({ id }) => protectedIds.has(id));

  return {
    // The entry that this one was merged into, or else itself.
    current,
    namesakesOf: child => index.find([child.key]),
    holdersOf: chartNumber => index.find([`#${chartKey(chartNumber)}`]),
    guardiansNamed: ({ key }) => (key ? index.find([`guardian:${key}`]) : []),
    knows: fingerprint => rowOf.has(fingerprint),
    childOf: fingerprint => current(byId.get(rowOf.get(fingerprint)?.childId)),
    guardianOf: fingerprint => current(byId.get(rowOf.get(fingerprint)?.guardianId)),
  };
}
