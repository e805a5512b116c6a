// The desk passes a family's messages to one of the child's doctors, and a doctor passes them to a
// desk. They are copied, so neither gains the other's thread.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { lockChild } from '../children/children.js';
import { invalid, Refusal } from '../http/refusal.js';
import { findOrStartThread, requireThread } from './conversations.js';
import { messageColumns } from './history.js';
import { recipientsFor } from './recipients.js';
import { requireThreadOrHeir } from './send.js';
import { lockThread, settleMessages } from './waiting.js';

async function destinationsOf(db, thread) {
  const recipients = await recipientsFor(db, [thread.childId]);
  return recipients.filter(({ doctorId }) => Boolean(doctorId) !== Boolean(thread.doctorId));
}

export const listDestinations = async (db, actor, conversationId) => ({
  items: await destinationsOf(db, await requireThread(db, actor, conversationId)),
});

async function requireDestination(trx, thread, { doctorId, clinicId }) {
  const destinations = await destinationsOf(trx, thread);
  const found = destinations.find(one =>
    doctorId ? one.doctorId === doctorId : one.clinicId === clinicId,
  );
  if (found) return found;
  throw new Refusal(
    'forbidden',
    thread.doctorId
      ? msg('You can pass a message only to a front desk.')
      : msg("You can pass a message only to one of the child's doctors."),
  );
}

const threadsWereJoined = () =>
  new Refusal(
    'changed',
    msg('This conversation was just joined with another. Check the messages, and try again.'),
  );

// A merge gives messages new numbers, and their ids show whether these are still the ones meant.
// Without ids, a renumbered message counts only once the practice has read it.
const areAsSeen = (chosen, messageIds) =>
  chosen.every(({ id, mayBeUnseen }) => (messageIds ? messageIds.includes(id) : !mayBeUnseen));

// Leaves out what has gone to this destination already, so that a retry copies nothing.
async function seqsToCopy(trx, thread, { seqs, messageIds }, destination) {
  const { rows: chosen } = await sql`
    select m.id, seq, from_family, coalesce(passed_to_doctor_id, passed_to_clinic_id) as passed_to,
      seq <= renumbered_up_to and seq > practice_read_seq as may_be_unseen
    from messages m join conversations c on c.id = conversation_id
    where conversation_id = ${thread.id} and seq = any(${seqs})`.execute(trx);
  if (!areAsSeen(chosen, messageIds)) throw threadsWereJoined();
  if (chosen.filter(({ fromFamily }) => fromFamily).length < new Set(seqs).size) {
    throw invalid({ seqs: msg('Choose only messages that the family sent here.') });
  }
  const destinationId = destination.doctorId ?? destination.clinicId;
  if (chosen.some(({ passedTo }) => passedTo && passedTo !== destinationId)) {
    throw new Refusal(
      'wrong_status',
      msg('One of these messages was already passed to someone else. Choose again.'),
    );
  }
  return chosen.filter(({ passedTo }) => !passedTo).map(({ seq }) => seq);
}

// A copy arrives now, but is dated and waits from when the family first sent it.
async function copyMessages(trx, actor, seqs, fromId, intoId) {
  const { rows } = await sql`
    with original as (
      select *, row_number() over (order by seq) as position from messages
      where conversation_id = ${fromId} and seq = any(${seqs})
    ), thread as (
      update conversations set last_seq = last_seq + ${seqs.length},
        last_message_at = greatest(last_message_at, ${new Date(Date.now())}),
        practice_unread = practice_unread + ${seqs.length}, is_done = false,
        waiting_since = least(case when not is_done then waiting_since end,
          (select min(coalesce(waiting_since, sent_at)) from original))
      where id = ${intoId}
      returning last_seq - ${seqs.length} as seq_before, last_message_at
    )
    insert into messages as m (conversation_id, seq, sent_at, sender_id, from_family, client_id,
      body, attachment_key, attachment_name, written_at, waiting_since, passed_by)
    select ${intoId}, seq_before + position, last_message_at, sender_id, true, gen_random_uuid(),
      body, attachment_key, attachment_name, coalesce(written_at, sent_at),
      coalesce(waiting_since, sent_at), ${actor.id}
    from original, thread
    returning ${messageColumns}`.execute(trx);
  return rows.sort((one, other) => one.seq - other.seq);
}

// Gives the id of the other conversation.
export const passOn = (context, actor, conversationId, choice) =>
  context.transaction(async trx => {
    const from = await requireThreadOrHeir(trx, actor, conversationId);
    if (from.id !== conversationId) throw threadsWereJoined();
    // With the child locked, two people passing in opposite directions cannot deadlock.
    await lockChild(trx, from.childId);
    await lockThread(trx, from.id);
    const destination = await requireDestination(trx, from, choice);
    const { childId, doctorId, clinicId } = destination;
    const seqs = await seqsToCopy(trx, from, choice, destination);
    const { id } = await findOrStartThread(trx, actor, { childId, doctorId, clinicId });
    if (seqs.length === 0) return { id };

    const messages = await copyMessages(trx, actor, seqs, from.id, id);
    await sql`
      update messages set passed_to_doctor_id = ${doctorId}, passed_to_clinic_id = ${clinicId}
      where conversation_id = ${from.id} and seq = any(${seqs})`.execute(trx);
    await settleMessages(trx, from.id, sql`seq = any(${seqs})`);

    const detail = { seqs, intoId: id };
    await audit(trx, actor, 'conversation.passed_on', { childId, subjectId: from.id, detail });
    const into = { id, childId, doctorId, clinicId, guardianIds: from.guardianIds };
    const doctorName = destination.doctor?.fullName;
    await trx.publish('messages.passed_on', { from, into, messages, doctorName });
    return { id };
  });
