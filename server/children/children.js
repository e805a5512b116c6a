import { sql } from 'kysely';
import { birthDateProblem } from '../../rules/age.js';
import { dateIn } from '../../rules/calendar.js';
import { MAX_CHILDREN } from '../../rules/limits.js';
import { msg } from '../../rules/text.js';
import { guardianIdFor, needToChange, requireChild, seesProfile } from '../access/access.js';
import { audit } from '../access/audit.js';
import { mustAcceptChildren } from '../access/families.js';
import {
  addGuardianships,
  childIdsOf,
  guardianIdsColumn,
  registeredChildIdsOf,
} from '../access/guardians.js';
import { lockFamily } from '../users/users.js';
import { findDoctor } from '../clinics/doctors.js';
import { batchedOn, byId } from '../database/batching.js';
import { anyId } from '../database/planner-hints.js';
import { precompiled } from '../database/precompiled.js';
import { nameColumns } from '../database/search.js';
import { attachFile, releaseFile } from '../files/attachments.js';
import { invalid, Refusal } from '../http/refusal.js';
import { recordListChanges } from './list-changes.js';
import { savePaperwork, withPaperwork } from './paperwork.js';
import { withEditedLists } from './profile-lists.js';

export function childView(actor, child) {
  const { id, guardianId, fullName, dateOfBirth, chartNumber, primaryDoctorId } = child;
  const forDesk = { id, guardianId, fullName, dateOfBirth, chartNumber };
  if (child.formerIds) forDesk.formerIds = child.formerIds;
  if (!seesProfile(actor)) {
    return child.guardianIds?.length === 0 ? { ...forDesk, awaitsInvitation: true } : forDesk;
  }
  const { sex, bloodGroup, allergies, noKnownAllergies, medicines, interpreterLanguage } = child;
  return {
    ...forDesk,
    sex,
    bloodGroup,
    allergies,
    noKnownAllergies,
    medicines,
    interpreterLanguage,
    primaryDoctorId,
    photoKey: child.photoKey,
  };
}

// Each child's view, with the pharmacy and insurance card that this person may see.
export const profileViews = (db, actor, children) =>
  withPaperwork(
    db,
    actor,
    children.map(child => childView(actor, child)),
  );

export const profileView = async (db, actor, child) => (await profileViews(db, actor, [child]))[0];

// The latest date that any of the practice's clinics has reached, or with `clinicId`, today there.
export async function latestClinicDate(db, clinicId) {
  const clinics = await db
    .selectFrom('clinics')
    .select('timezone')
    .distinct()
    .$if(Boolean(clinicId), query => query.where('id', '=', clinicId))
    .execute();
  const zones = clinics.length > 0 ? clinics.map(clinic => clinic.timezone) : ['UTC'];
  const dates = zones.map(zone => dateIn(zone, Date.now()));
  return dates.sort().at(-1);
}

async function checkBirthDate(db, dateOfBirth) {
  const problem = birthDateProblem(dateOfBirth, await latestClinicDate(db));
  if (problem) throw invalid({ dateOfBirth: problem });
}

async function checkPrimaryDoctor(db, doctorId) {
  const doctor = await findDoctor(db, doctorId);
  if (!doctor?.active)
    throw invalid({ primaryDoctorId: msg("Choose one of the practice's doctors.") });
}

async function swapPhoto(trx, actor, oldKey, newKey) {
  if (newKey === undefined || newKey === oldKey) return;
  if (newKey) await attachFile(trx, actor, newKey, { field: 'photoKey', imageOnly: true });
  if (oldKey) await releaseFile(trx, oldKey);
}

// Only what changes is checked, so an 18-year-old's allergies stay editable.
async function checkedColumns(db, given, before = {}) {
  const { fullName, pharmacy, insuranceCardKeys, ...fields } = given;
  const changes = name => fields[name] && fields[name] !== before[name];
  if (changes('dateOfBirth')) await checkBirthDate(db, fields.dateOfBirth);
  if (changes('primaryDoctorId')) await checkPrimaryDoctor(db, fields.primaryDoctorId);
  const hasAllergies = (fields.allergies ?? before.allergies)?.length > 0;
  return { ...fields, ...nameColumns(fullName), ...(hasAllergies && { noKnownAllergies: false }) };
}

const lockRows = precompiled((trx, ids) =>
  trx
    .selectFrom('children')
    .select(['id', 'guardianId', 'fullName', 'deletedAt', guardianIdsColumn('children.id')])
    .where(sql`id = ${anyId(ids)}`)
    .orderBy('id')
    .forNoKeyUpdate(),
);

// Locks a child's row. Gives the columns that `checkChild` needs to check a guardian or the desk.
export const lockChild = batchedOn(async (trx, ids) => byId(await lockRows(trx, ids)));

// Eldest first.
export const selectChildren = db =>
  db
    .selectFrom('children')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('dateOfBirth')
    .orderBy('fullName');

export const childrenOf = (db, guardianId) =>
  selectChildren(db)
    .where(sql`id = any(${childIdsOf(guardianId)})`)
    .execute();

// The desk also sees those whose invitation the family has yet to accept.
export const childrenShownTo = (db, actor, guardianId) =>
  actor.role === 'staff'
    ? selectChildren(db)
        .select(guardianIdsColumn('children.id'))
        .where(sql`id = any(${registeredChildIdsOf(guardianId)})`)
        .execute()
    : childrenOf(db, guardianId);

async function saveChanges(trx, actor, before, fields) {
  const childId = before.id;
  const columns = await checkedColumns(trx, fields, before);
  await swapPhoto(trx, actor, before.photoKey, fields.photoKey);
  await savePaperwork(trx, actor, childId, fields);
  await audit(trx, actor, 'child.changed', { childId, detail: { fields: Object.keys(fields) } });
  await trx.publish('child.changed', { childId });
  const child = await trx
    .updateTable('children')
    .set({ id: childId, ...columns })
    .where('id', '=', childId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const listsChanged = await recordListChanges(trx, actor, [{ before, after: child }]);
  if (listsChanged || child.noKnownAllergies !== before.noKnownAllergies) {
    await trx.publish('child.lists_changed', { actor, child });
  }
  return child;
}

export const addChild = (context, actor, { guardianId: givenGuardianId, clientId, ...fields }) =>
  context.transaction(async trx => {
    const guardianId = guardianIdFor(actor, givenGuardianId);
    const family = await lockFamily(trx, guardianId);
    const siblings = await childrenShownTo(trx, actor, guardianId);
    const addedBefore = clientId && siblings.find(sibling => sibling.clientId === clientId);
    if (addedBefore) {
      // Once the family has accepted the child, the rest of the profile is theirs.
      const isTheirs =
        !seesProfile(actor) && mustAcceptChildren(family) && addedBefore.guardianIds.length > 0;
      const changes = isTheirs
        ? { fullName: fields.fullName, dateOfBirth: fields.dateOfBirth }
        : fields;
      return { ...addedBefore, ...(await saveChanges(trx, actor, addedBefore, changes)) };
    }
    if (siblings.length >= MAX_CHILDREN) {
      throw new Refusal(
        'limit_reached',
        msg('An account holds at most {{max}} children.', { max: MAX_CHILDREN }),
      );
    }
    const columns = await checkedColumns(trx, fields);
    await swapPhoto(trx, actor, null, fields.photoKey);
    const child = await trx
      .insertInto('children')
      .values({ ...columns, guardianId, clientId, createdAt: new Date(Date.now()) })
      .returningAll()
      .executeTakeFirstOrThrow();
    await savePaperwork(trx, actor, child.id, fields);
    await recordListChanges(trx, actor, [{ after: child }]);
    await audit(trx, actor, 'child.added', { childId: child.id });
    // The desk may have picked the wrong family. So a guardian who can sign in gets an invitation,
    // and has no access until they accept it.
    if (actor.role === 'staff' && mustAcceptChildren(family)) {
      await trx.publish('child.awaits_guardian', { actor, family, child });
      return { ...child, guardianIds: [] };
    }
    await addGuardianships(trx, [{ childId: child.id, guardianId, addedBy: actor.id }]);
    await trx.publish('child.changed', { childId: child.id });
    return child;
  });

export const changeChild = (context, actor, childId, fields) =>
  context.transaction(async trx => {
    const need = needToChange(Object.keys(fields), actor);
    const before = await requireChild(trx, actor, childId, need, { lock: true });
    const child = await saveChanges(trx, actor, before, withEditedLists(before, fields));
    const isCorrected =
      child.fullName !== before.fullName || child.dateOfBirth !== before.dateOfBirth;
    if (need === 'register' && isCorrected) await trx.publish('child.corrected', { childId });
    return { ...before, ...child };
  });
