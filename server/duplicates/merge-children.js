// Makes one child of two entries. It keeps every visit, record, message and file.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { requireChild } from '../access/access.js';
import { audit } from '../access/audit.js';
import { gated } from '../access/gate.js';
import { moveListChanges } from '../children/list-changes.js';
import { movePaperwork } from '../children/paperwork.js';
import { releaseFile } from '../files/attachments.js';
import { invalid } from '../http/refusal.js';
import { checkMayBeOneChild, doubtsAbout, wasMerged } from './merge-checks.js';
import { joinGuardians } from './merge-guardians.js';
import { mergeThreads } from './merge-threads.js';

function joinedList(first, second) {
  const listed = new Set(first.map(item => item.toLowerCase()));
  return [...first, ...second.filter(item => !listed.has(item.toLowerCase()))];
}

// A listed allergy beats "None known". Blood types that conflict are both dropped, since a wrong one
// is worse than none. Otherwise the entry that stays wins where both say something.
function joinedProfile(from, into) {
  const allergies = joinedList(into.allergies, from.allergies);
  const bloodGroups = [...new Set([into.bloodGroup, from.bloodGroup].filter(Boolean))];
  return {
    allergies,
    medicines: joinedList(into.medicines, from.medicines),
    interpreterLanguage: into.interpreterLanguage ?? from.interpreterLanguage,
    noKnownAllergies: allergies.length === 0 && (into.noKnownAllergies || from.noKnownAllergies),
    bloodGroup: bloodGroups.length === 1 ? bloodGroups[0] : null,
    sex: into.sex ?? from.sex,
    chartNumber: into.chartNumber ?? from.chartNumber,
    formerIds: [into.formerIds ?? [], from.formerIds ?? [], from.id].flat(),
    importId: into.importId ?? from.importId,
    primaryDoctorId: into.primaryDoctorId ?? from.primaryDoctorId,
    photoKey: into.photoKey ?? from.photoKey,
  };
}

async function lockBoth(trx, actor, { childId, intoChildId }) {
  if (childId === intoChildId) throw invalid({ intoChildId: msg('Choose another child.') });
  const locked = new Map();
  for (const id of [childId, intoChildId].sort()) {
    locked.set(id, await requireChild(trx, actor, id, 'register', { lock: true }));
  }
  return [locked.get(childId), locked.get(intoChildId)];
}

// A child who is not one of the two entries is not the merged one either.
const carryDistinctions = (trx, from, into) =>
  sql`
    insert into distinct_children
    select least(${into.id}, third), greatest(${into.id}, third) from (
      select other_id as third from distinct_children where child_id = ${from.id}
      union select child_id from distinct_children where other_id = ${from.id}) others
    on conflict do nothing`.execute(trx);

export async function joinChildren(trx, actor, details, grant) {
  if (await wasMerged(trx, 'children', details.childId, details.intoChildId)) return undefined;
  const [from, into] = await lockBoth(trx, actor, details);
  await checkMayBeOneChild(trx, from, into);
  const doubts = await doubtsAbout(trx, from, into);
  await carryDistinctions(trx, from, into);
  await sql`update appointments set child_id = ${into.id} where child_id = ${from.id}`.execute(trx);
  await sql`update records set child_id = ${into.id} where child_id = ${from.id}`.execute(trx);
  await moveListChanges(trx, from.id, into.id);
  await movePaperwork(trx, 'childId', from.id, into.id);
  const joinedThreads = await mergeThreads(trx, from.id, into.id);

  const update = (id, columns) => trx.updateTable('children').set(columns).where('id', '=', id);
  await update(into.id, joinedProfile(from, into)).execute();
  const closed = { deletedAt: new Date(Date.now()), mergedInto: into.id, photoKey: null };
  await update(from.id, closed).execute();
  if (from.photoKey && into.photoKey) await releaseFile(trx, from.photoKey);
  await sql`update children set merged_into = ${into.id} where merged_into = ${from.id}`.execute(
    trx,
  );
  await joinGuardians(trx, actor, { from, into }, grant);

  await audit(trx, actor, 'child.merged', { childId: into.id, subjectId: from.id, detail: grant });
  await trx.publish('child.merged', { childId: into.id, mergedId: from.id, joinedThreads });
  return { doubts };
}

export const mergeChildren = gated('child_merge', joinChildren);
