import { sql } from 'kysely';
import { audit } from '../access/audit.js';
import { readPhone } from '../users/phone.js';
import { insertUser, lockUser, updateUser } from '../users/users.js';
import { childView, selectChildren } from '../children/children.js';
import { idOfNewRow } from '../database/ids.js';
import { notFound, Refusal } from '../http/refusal.js';
import { selectGuardians } from './search.js';

// Until a family signs in, nobody but the desk can keep its details right.
const isKeptByDesk = user => !user.passwordHash && !user.emailProvenAt;

const usesTheApp = () =>
  new Refusal('forbidden', 'This family uses the app, and changes this in its Settings.');

const familyView = (actor, user, children) => ({
  id: user.id,
  role: user.role,
  fullName: user.fullName,
  email: user.email,
  emailProven: Boolean(user.emailProvenAt),
  phone: user.phone,
  secondPhone: user.secondPhone,
  keptByDesk: isKeptByDesk(user),
  createdAt: user.createdAt,
  children: children.map(child => childView(actor, child)),
});

// Guardians with their children, in the order of `ids`.
export async function readFamilies(db, actor, ids) {
  const [users, children] = await Promise.all([
    selectGuardians(db)
      .selectAll()
      .where('id', '=', sql`any(${ids})`)
      .execute(),
    selectChildren(db)
      .where('guardianId', '=', sql`any(${ids})`)
      .execute(),
  ]);
  const childrenOf = user => children.filter(child => child.guardianId === user.id);
  return users
    .sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id))
    .map(user => familyView(actor, user, childrenOf(user)));
}

export async function requireFamily(db, actor, guardianId) {
  const [family] = await readFamilies(db, actor, [guardianId]);
  if (!family) throw notFound('family');
  return family;
}

// A repeated `clientId` corrects the family that it registered, while the desk still keeps it.
export const registerFamily = (context, actor, { clientId, fullName, email, phone }) =>
  context.transaction(async trx => {
    const columns = {
      role: 'guardian',
      fullName,
      email,
      phone: readPhone(phone, context.settings),
    };
    const id = idOfNewRow('family', actor, clientId);
    // Two tries that overlap take turns.
    await lockUser(trx, actor.id);
    const earlier = await lockUser(trx, id);
    if (earlier && !isKeptByDesk(earlier)) throw usesTheApp();
    if (earlier) {
      await updateUser(trx, id, columns);
      await audit(trx, actor, 'guardian.contact_corrected', { subjectId: id });
      return requireFamily(trx, actor, id);
    }
    const user = await insertUser(trx, { ...columns, id });
    await audit(trx, actor, 'guardian.registered', { subjectId: user.id });
    return familyView(actor, user, []);
  });

export const correctContact = (context, actor, guardianId, { fullName, phone }) =>
  context.transaction(async trx => {
    const user = await lockUser(trx, guardianId);
    if (user?.role !== 'guardian') throw notFound('family');
    if (!isKeptByDesk(user)) throw usesTheApp();
    await updateUser(trx, guardianId, { fullName, phone: readPhone(phone, context.settings) });
    await audit(trx, actor, 'guardian.contact_corrected', { subjectId: guardianId });
  });
