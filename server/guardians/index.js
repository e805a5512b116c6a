import { sql } from 'kysely';
import { idParams, searchQuery } from '../../rules/schemas/common.js';
import { addressCorrection, newGuardian } from '../../rules/schemas/guardians.js';
import { audit } from '../access/audit.js';
import { correctAddress } from '../accounts/address-correction.js';
import { readPhone } from '../accounts/phone.js';
import { insertUser } from '../accounts/users.js';
import { childView } from '../children/children.js';
import { notFound } from '../http/refusal.js';
import { searchGuardians, selectGuardians } from './search.js';

const familyView = (actor, user, children) => ({
  id: user.id,
  role: user.role,
  fullName: user.fullName,
  email: user.email,
  emailProven: Boolean(user.emailProvenAt),
  phone: user.phone,
  secondPhone: user.secondPhone,
  createdAt: user.createdAt,
  children: children.map(child => childView(actor, child)),
});

// Guardians with their children, in the order of `ids`.
async function readFamilies(db, actor, ids) {
  const [users, children] = await Promise.all([
    selectGuardians(db)
      .selectAll()
      .where('id', '=', sql`any(${ids})`)
      .execute(),
    db
      .selectFrom('children')
      .selectAll()
      .where('guardianId', '=', sql`any(${ids})`)
      .where('deletedAt', 'is', null)
      .orderBy('dateOfBirth')
      .orderBy('fullName')
      .execute(),
  ]);
  const childrenOf = user => children.filter(child => child.guardianId === user.id);
  return users
    .sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id))
    .map(user => familyView(actor, user, childrenOf(user)));
}

async function requireFamily(db, actor, guardianId) {
  const [family] = await readFamilies(db, actor, [guardianId]);
  if (!family) throw notFound('family');
  return family;
}

export const registerFamily = ({ db, settings }, actor, { fullName, email, phone }) =>
  db.transaction().execute(async trx => {
    const columns = { role: 'guardian', fullName, email, phone: readPhone(phone, settings) };
    const user = await insertUser(trx, columns);
    await audit(trx, actor, 'guardian.registered', { subjectId: user.id });
    return familyView(actor, user, []);
  });

const routes = [
  {
    method: 'GET',
    path: '/guardians',
    summary: "Find families by a guardian's name, phone or e-mail address, or by a child's name",
    roles: ['staff'],
    query: searchQuery,
    async handle(context, { actor, query }) {
      const { ids, hasMore } = await searchGuardians(context, query.q);
      return { items: await readFamilies(context.db, actor, ids), hasMore };
    },
  },
  {
    method: 'POST',
    path: '/guardians',
    summary: 'Register a family that has no account',
    roles: ['staff'],
    body: newGuardian,
    status: 201,
    handle: (context, { actor, body }) => registerFamily(context, actor, body),
  },
  {
    method: 'GET',
    path: '/guardians/:id',
    summary: "Read a family's contact details and its children's names",
    roles: ['staff'],
    params: idParams,
    handle: ({ db }, { actor, params }) => requireFamily(db, actor, params.id),
  },
  {
    method: 'PATCH',
    path: '/guardians/:id',
    summary: 'Add or correct an e-mail address that the family has not proven',
    roles: ['staff'],
    params: idParams,
    body: addressCorrection,
    async handle(context, { actor, params, body }) {
      await correctAddress(context, actor, params.id, body.email);
      return requireFamily(context.db, actor, params.id);
    },
  },
];

export const guardians = { routes };
