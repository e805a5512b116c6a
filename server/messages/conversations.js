import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import {
  checkNewThread,
  checkParty,
  isParty,
  isThreadParty,
  requireChild,
} from '../access/access.js';
import { audit } from '../access/audit.js';
import { auditCover, withCover } from '../access/cover.js';
import { guardianIdsOf } from '../access/guardians.js';
import { requireDoctor } from '../clinics/doctors.js';
import { forbidden, notFound, Refusal } from '../http/refusal.js';
import { careFactsOf } from './care-facts.js';
import { withLeave } from './leave.js';
import { readSeqOf } from './read-marks.js';
import { conversationView, isOpen, selectConversationsFor } from './view.js';

export const doctorHasLeft = () =>
  new Refusal(
    'wrong_status',
    msg('This doctor is no longer at the practice. Write to another doctor or the front desk.'),
  );

async function checkThread(db, actor, thread) {
  if (!thread) throw notFound(msg('This conversation could not be found.'));
  if (isParty(actor, thread)) return thread;
  const cover = await withCover(db, actor);
  if (!isThreadParty(cover, thread)) throw forbidden();
  await auditCover(db, cover, [thread]);
  return thread;
}

// Loads only the columns that sending or reading needs, and checks access. It is plain SQL because
// it runs for every message, and the query builder is slower.
export async function requireThread(db, actor, conversationId) {
  const { rows } = await sql`
    select c.id, c.child_id, c.doctor_id, c.clinic_id, c.last_seq, c.family_read_seq,
      c.waiting_since, c.is_done, c.practice_read_seq, ${readSeqOf(actor)} as own_read_seq,
      ${guardianIdsOf(sql.ref('c.childId'))} as guardian_ids, ${isOpen} as open
    from conversations c
    join children child on child.id = c.child_id and child.deleted_at is null
    left join users doctor on doctor.id = c.doctor_id
    where c.id = ${conversationId}`.execute(db);
  return checkThread(db, actor, rows[0]);
}

export async function readConversation(db, actor, conversationId) {
  const row = await selectConversationsFor(db, actor)
    .where('c.id', '=', conversationId)
    .executeTakeFirst();
  const view = conversationView(await checkThread(db, actor, row));
  if (actor.role === 'guardian') return (await withLeave(db, [view]))[0];
  if (actor.role === 'doctor') return { ...view, careFacts: await careFactsOf(db, view.childId) };
  return view;
}

const findThread = (db, { childId, doctorId, clinicId }) =>
  db
    .selectFrom('conversations')
    .select('id')
    .where(eb => eb.and(doctorId ? { childId, doctorId } : { childId, clinicId }))
    .executeTakeFirst();

async function checkDoctorThread(trx, childId, doctorId) {
  const doctor = await requireDoctor(trx, doctorId);
  await checkNewThread(trx, childId, doctorId);
  if (!doctor.active) throw doctorHasLeft();
}

const checkClinic = (trx, clinicId) =>
  trx
    .selectFrom('clinics')
    .select('id')
    .where('id', '=', clinicId)
    .executeTakeFirstOrThrow(() => notFound(msg('This clinic could not be found.')));

// The caller holds the child's lock.
export async function findOrStartThread(trx, actor, pair) {
  const { childId, doctorId, clinicId } = pair;
  const found = await findThread(trx, pair);
  if (found) return found;
  await (doctorId ? checkDoctorThread(trx, childId, doctorId) : checkClinic(trx, clinicId));
  const thread = await trx
    .insertInto('conversations')
    .values(pair)
    .returning('id')
    .executeTakeFirstOrThrow();
  await audit(trx, actor, 'conversation.started', { childId, subjectId: thread.id });
  return thread;
}

// Gives the one conversation of a child with a doctor or with a desk, and starts it if need be.
export const openConversation = (context, actor, { childId: givenId, doctorId, clinicId }) =>
  context.transaction(async trx => {
    // An app that was offline may name an entry that has since been merged into another.
    const { rows } = await sql`select merged_into from children where id = ${givenId}`.execute(trx);
    const childId = rows[0]?.mergedInto ?? givenId;
    const pair = { childId, doctorId, clinicId };
    // A doctor has no contact with a stranger's child, so cannot gain any by starting a thread.
    const child = await requireChild(trx, actor, childId, 'contact', { lock: true });
    checkParty(actor, { ...pair, guardianIds: child.guardianIds });
    const thread = await findOrStartThread(trx, actor, pair);
    return readConversation(trx, actor, thread.id);
  });
