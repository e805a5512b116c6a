import { sql } from 'kysely';
import { addDays } from '../../rules/calendar.js';
import { MAX_FOLLOW_UP_YEARS, MAX_OPEN_FOLLOW_UPS } from '../../rules/follow-ups.js';
import { msg } from '../../rules/text.js';
import { requireChild } from '../access/access.js';
import { audit } from '../access/audit.js';
import { latestClinicDate } from '../children/children.js';
import { requireDoctor } from '../clinics/doctors.js';
import { pageOf } from '../http/paging.js';
import { invalid, Refusal } from '../http/refusal.js';
import { announceFollowUpsOf } from './announce.js';
import { followUpView, openFollowUpsOf, overdueView, selectOpenFollowUps } from './view.js';

// A follow-up is open to whoever may book for the child, and to the child's doctors.
const requireChildFor = (db, actor, childId, options) =>
  requireChild(db, actor, childId, actor.role === 'doctor' ? 'records' : 'book', options);

function checkDueDate(dueOn, today) {
  if (dueOn < today) throw invalid({ dueOn: msg('Choose a day that has not passed.') });
  if (dueOn > addDays(today, MAX_FOLLOW_UP_YEARS * 366)) {
    const years = MAX_FOLLOW_UP_YEARS;
    throw invalid({ dueOn: msg('Choose a day in the next {{years}} years.', { years }) });
  }
}

// The child's latest visit, with `doctorId` if one is given.
const lastVisitOf = (db, childId, doctorId) =>
  db
    .selectFrom('appointments')
    .select(['doctorId', 'clinicId'])
    .where('childId', '=', childId)
    .where('status', 'in', ['in_consult', 'completed'])
    .$if(Boolean(doctorId), query => query.where('doctorId', '=', doctorId))
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();

// Whom the child comes back to, and which desk keeps track of it.
async function doctorAndClinicFor(trx, actor, child, doctorId) {
  if (doctorId) await requireDoctor(trx, doctorId);
  if (actor.role === 'doctor') {
    const visit = await lastVisitOf(trx, child.id, actor.id);
    return { doctorId: doctorId ?? actor.id, clinicId: visit?.clinicId ?? actor.clinicId };
  }
  const visit = await lastVisitOf(trx, child.id);
  return {
    doctorId: doctorId ?? visit?.doctorId ?? child.primaryDoctorId,
    clinicId: actor.clinicId,
  };
}

// Asking again for the same day, as after a lost reply, gives the follow-up that is there.
export const addFollowUp = (context, actor, childId, request) =>
  context.transaction(async trx => {
    const child = await requireChildFor(trx, actor, childId, { lock: true });
    const { doctorId, clinicId } = await doctorAndClinicFor(trx, actor, child, request.doctorId);
    const { dueOn } = request;
    const purpose = request.purpose ?? 'any';
    checkDueDate(dueOn, await latestClinicDate(trx, clinicId));

    const open = await openFollowUpsOf(trx, childId);
    const same = open.find(
      row => row.dueOn === dueOn && row.doctorId === doctorId && row.purpose === purpose,
    );
    if (same) return { followUp: followUpView(same), isRepeat: true };
    if (open.length >= MAX_OPEN_FOLLOW_UPS) {
      const message = msg('This child already has {{most}} follow-ups. Remove one first.', {
        most: MAX_OPEN_FOLLOW_UPS,
      });
      throw new Refusal('limit_reached', message);
    }

    const { id } = await trx
      .insertInto('followUps')
      .values({ childId, doctorId, clinicId, dueOn, purpose, createdAt: new Date(Date.now()) })
      .returning('id')
      .executeTakeFirstOrThrow();
    await audit(trx, actor, 'follow_up.added', { childId, subjectId: id });
    const followUp = await selectOpenFollowUps(trx).where('f.id', '=', id).executeTakeFirst();
    await trx.publish('follow_up.opened', { followUp });
    await announceFollowUpsOf(trx, childId);
    return { followUp: followUpView(followUp), isRepeat: false };
  });

export const removeFollowUp = (context, actor, id) =>
  context.transaction(async trx => {
    const followUp = await trx
      .selectFrom('followUps')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!followUp) throw new Refusal('not_found', msg('This follow-up is already gone.'));
    const { childId } = followUp;
    await requireChildFor(trx, actor, childId, { lock: true });
    await trx.deleteFrom('followUps').where('id', '=', id).execute();
    await audit(trx, actor, 'follow_up.removed', { childId, subjectId: id });
    await trx.publish('follow_up.ended', { followUp });
  });

export async function listFollowUps(db, actor, childId) {
  await requireChildFor(db, actor, childId);
  return (await openFollowUpsOf(db, childId)).map(followUpView);
}

export async function listOverdue(db, { clinicId }, { cursor, limit }) {
  const rows = await selectOpenFollowUps(db)
    .where('f.clinicId', '=', clinicId)
    .where('f.dueOn', '<', await latestClinicDate(db, clinicId))
    .$if(Boolean(cursor), query =>
      query.where(sql`(f.due_on, f.id) > (${cursor[0]}, ${cursor[1]})`),
    )
    .limit(limit + 1)
    .execute();
  const page = pageOf(rows, limit, row => [row.dueOn, row.id]);
  return { ...page, items: page.items.map(overdueView) };
}
