import { sql } from 'kysely';
import { searchKey } from '../../rules/search-key.js';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { deskMayEdit, isAccount } from '../access/families.js';
import { changeAccess } from '../access/gate.js';
import { guardianIdsColumn, registeredChildIdsOf } from '../access/guardians.js';
import { byId } from '../database/batching.js';
import { readPhone } from '../users/phone.js';
import {
  emailTaken,
  findUserByEmail,
  insertUser,
  languageView,
  lockFamily,
  updateUser,
} from '../users/users.js';
import { profileViews, selectChildren } from '../children/children.js';
import { idOfNewRow } from '../database/ids.js';
import { notFound, Refusal } from '../http/refusal.js';
import { standByAddress } from '../invitations/issue.js';
import { correctAddress } from './address-correction.js';
import { selectGuardians } from './search.js';

const familyView = (user, children) => ({
  id: user.id,
  role: user.role,
  fullName: user.fullName,
  email: user.email,
  emailProven: Boolean(user.emailProvenAt),
  phone: user.phone,
  secondPhone: user.secondPhone,
  otherPhones: user.otherPhones,
  homeAddress: user.homeAddress,
  keptByDesk: deskMayEdit(user),
  imported: user.imported,
  createdAt: user.createdAt,
  ...languageView(user),
  children,
});

// Guardians with their children, in the order of `ids`.
export async function readFamilies(db, actor, ids) {
  const [users, children] = await Promise.all([
    selectGuardians(db)
      .selectAll()
      .where('id', '=', sql`any(${ids})`)
      .execute(),
    selectChildren(db)
      .select(guardianIdsColumn('children.id'))
      .where(
        sql`id = any(array(
        select unnest(${registeredChildIdsOf(sql.ref('family.id'))})
        from unnest(${ids}::uuid[]) family (id)))`,
      )
      .execute(),
  ]);
  const views = byId(await profileViews(db, actor, children));
  const childrenOf = user =>
    children
      .filter(child => [child.guardianId, ...child.guardianIds].includes(user.id))
      .map(child => views.get(child.id));
  return users
    .sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id))
    .map(user => familyView(user, childrenOf(user)));
}

export async function requireFamily(db, actor, guardianId) {
  const [family] = await readFamilies(db, actor, [guardianId]);
  if (!family) throw notFound(msg('This family could not be found.'));
  return family;
}

// An unconfirmed sign-up blocks nothing: anyone can make one with any address.
async function checkAddressIsFree(trx, { fullName, email }) {
  if ((await findUserByEmail(trx, email))?.emailProvenAt) throw emailTaken();
  const twin = await selectGuardians(trx)
    .select('id')
    .where(sql`not ${isAccount()} and email = ${email} and search_name = ${searchKey(fullName)}`)
    .executeTakeFirst();
  if (twin) throw emailTaken(msg('This family is already registered with this email.'));
}

// A retry after a lost reply gives the first entry, with any correction. Gives the family's id.
export async function registerFamily(
  context,
  actor,
  { fullName, email, phone, homeAddress, language, clientId },
) {
  const columns = {
    fullName,
    email,
    homeAddress,
    language,
    phone: readPhone(phone, context.settings),
  };
  const id = idOfNewRow('family', actor, clientId);
  const isRepeat = await changeAccess(context, async trx => {
    if (await trx.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst())
      return true;
    if (email) await checkAddressIsFree(trx, columns);
    const family = await insertUser(trx, { id, role: 'guardian', ...columns });
    await audit(trx, actor, 'guardian.registered', { subjectId: id });
    await standByAddress(trx, actor, family);
    return false;
  });
  if (isRepeat) {
    await correctContact(context, actor, id, { fullName, phone, homeAddress, language });
    if (email) await correctAddress(context, actor, id, email);
  }
  return id;
}

export const correctContact = (context, actor, guardianId, { phone, ...fields }) =>
  context.transaction(async trx => {
    const user = await lockFamily(trx, guardianId);
    if (!deskMayEdit(user)) {
      throw new Refusal(
        'forbidden',
        msg('This family uses the app, and changes this in its Settings.'),
      );
    }
    await updateUser(trx, guardianId, {
      ...fields,
      phone: readPhone(phone, context.settings),
      secondPhone: readPhone(fields.secondPhone, context.settings, 'secondPhone'),
    });
    await audit(trx, actor, 'guardian.contact_corrected', { subjectId: guardianId });
    await trx.publish('account.changed', { userId: guardianId });
  });
