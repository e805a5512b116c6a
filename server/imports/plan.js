// What the register already holds of some families from a spreadsheet.
import { sql } from 'kysely';
import { searchKey } from '../../rules/search-key.js';
import { guardianIdsOf } from '../access/guardians.js';
import { childKey, findByKeys, guardianKeys, identityKeys, setByKeys } from './families.js';

// The search names that may stand for this one: "chen mei" and "mei chen".
function spellingsOf({ fullName }) {
  const words = searchKey(fullName).split(' ');
  return words.slice(0, 4).map((_, at) => [...words.slice(at), ...words.slice(0, at)].join(' '));
}

async function knownFingerprints(db, children) {
  const { rows } = await sql`
    select fingerprint from imported_rows
    where fingerprint = any(${children.map(child => child.fingerprint)})`.execute(db);
  return new Set(rows.map(row => row.fingerprint));
}

// Anyone can sign up with a name and an address, so an unconfirmed account is nobody's match.
async function guardiansByKey(db, guardians) {
  const { rows } = await sql`
    select id, full_name, email, phone, kept_by_desk from users
    where role = 'guardian' and search_name = any(${guardians.flatMap(spellingsOf)})
      and deleted_at is null and (kept_by_desk or email_proven_at is not null)
    order by created_at`.execute(db);
  const found = new Map();
  for (const guardian of rows) setByKeys(found, guardianKeys(guardian), guardian);
  return found;
}

// A row for each guardian of each registered child who has the name and birth date of one of these.
async function namesakesOf(db, children) {
  const wanted = children.flatMap(child => spellingsOf(child).map(name => ({ ...child, name })));
  const { rows } = await sql`
    select child.full_name as child_name, child.date_of_birth, guardian.*
    from unnest(${wanted.map(({ name }) => name)}::text[],
      ${wanted.map(({ dateOfBirth }) => dateOfBirth)}::date[]) wanted (name, born),
    lateral (
      select id, guardian_id, full_name, date_of_birth from children
      where search_name = wanted.name and date_of_birth = wanted.born and deleted_at is null
      offset 0) child,
    lateral (
      select id, full_name, email, phone, kept_by_desk from users
      where id = any(${guardianIdsOf(sql.ref('child.id'))} || child.guardian_id)
      offset 0) guardian`.execute(db);
  return rows.map(({ childName, dateOfBirth, ...guardian }) => ({
    child: { fullName: childName, dateOfBirth },
    guardian,
  }));
}

// Adds to each family `registered`, its entry if it has one, and to each child `isPresent` and
// `hasNamesake`.
export async function planImport(db, families) {
  const children = families.flatMap(family => family.children);
  const fingerprints = await knownFingerprints(db, children);
  const guardians = await guardiansByKey(
    db,
    families.map(({ guardian }) => guardian),
  );
  const namesakes = await namesakesOf(db, children);
  const namesakeKeys = new Set(namesakes.map(({ child }) => childKey(child)));
  const guardianOfChild = new Map();
  for (const { child, guardian } of namesakes) {
    setByKeys(guardianOfChild, identityKeys(child, guardian), guardian);
  }

  return families.map(({ guardian, children: own }) => {
    const holders = own.map(child => findByKeys(guardianOfChild, identityKeys(child, guardian)));
    return {
      guardian,
      registered: holders.find(Boolean) ?? findByKeys(guardians, guardianKeys(guardian)),
      children: own.map((child, index) => ({
        ...child,
        isPresent: Boolean(holders[index]) || fingerprints.has(child.fingerprint),
        hasNamesake: namesakeKeys.has(childKey(child)),
      })),
    };
  });
}
