// Visits and threads carry every guardian's phone numbers, for the doctor and the desk.
import { sql } from 'kysely';
import { seesOthersContacts } from './access.js';

// A column for a query of `children as child`: the guardians beside the main one, oldest first.
export const otherGuardiansColumn = sql`(
  select json_agg(json_build_object('id', other.id, 'fullName', other.full_name,
    'phone', other.phone, 'secondPhone', other.second_phone, 'language', other.language,
    'keptByDesk', other.kept_by_desk) order by link.since, other.id)
  from guardianships link join users other on other.id = link.guardian_id
  where link.child_id = child.id and link.guardian_id <> child.guardian_id)`.as('otherGuardians');

// The main guardian's columns, for a query that has joined them as `guardian`.
export const mainGuardianColumns = [
  'guardian.id as guardianId',
  'guardian.fullName as guardianName',
  'guardian.phone as guardianPhone',
  'guardian.secondPhone as guardianSecondPhone',
  'guardian.language as guardianLanguage',
  'guardian.keptByDesk as guardianKeptByDesk',
];

export function contactsView(row) {
  const guardian = {
    id: row.guardianId,
    fullName: row.guardianName,
    phone: row.guardianPhone,
    secondPhone: row.guardianSecondPhone,
    language: row.guardianLanguage,
  };
  const others = row.otherGuardians ?? [];
  return {
    guardian,
    guardians: [guardian, ...others.map(({ keptByDesk, ...contact }) => contact)],
    familyOnApp: !row.guardianKeptByDesk || others.some(other => !other.keptByDesk),
  };
}

// All that one guardian may see of another. Any other field, a new one too, is given as null.
const SHARED_BETWEEN_GUARDIANS = ['id', 'fullName'];

const asSeenByAnother = guardian =>
  Object.fromEntries(
    Object.entries(guardian).map(([field, value]) => [
      field,
      SHARED_BETWEEN_GUARDIANS.includes(field) ? value : null,
    ]),
  );

// Takes a view, or a list of them in `items`.
export function hideOthersContacts(actor, reply) {
  if (!actor || seesOthersContacts(actor)) return reply;
  if (reply?.items?.some(item => item.guardians)) {
    return { ...reply, items: reply.items.map(item => hideOthersContacts(actor, item)) };
  }
  if (!reply?.guardians) return reply;
  const guardians = reply.guardians.map(guardian =>
    guardian.id === actor.id ? guardian : asSeenByAnother(guardian),
  );
  return { ...reply, guardian: guardians[0], guardians };
}

// Every route passes through this, so that none can forget.
export const withContactsHidden = route => ({
  ...route,
  handle: async (context, input) =>
    hideOthersContacts(input.actor, await route.handle(context, input)),
});
