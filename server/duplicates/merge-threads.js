import { sql } from 'kysely';
import { guardianIdsOf } from '../access/guardians.js';

// The messages of both threads, each with its `position` in the order of time.
const placedMessages = threadIds => sql`(
  select conversation_id, seq, sender_id,
    row_number() over (order by sent_at, conversation_id, seq) as position
  from messages where conversation_id = any(${threadIds}))`;

// Each guardian's mark goes before the first message that they had not read in either thread.
const moveReadMarks = (trx, fromId, intoId) =>
  sql`
    insert into read_marks (conversation_id, guardian_id, seq)
    select ${intoId}, reader, coalesce(min(position) filter (
      where placed.seq > coalesce(mark.seq, c.family_read_seq) and sender_id <> reader) - 1, count(*))
    from ${placedMessages([fromId, intoId])} placed
    join conversations c on c.id = placed.conversation_id
    cross join unnest(${guardianIdsOf(sql`(select child_id from conversations where id = ${intoId})`)}) reader
    left join read_marks mark on mark.conversation_id = c.id and mark.guardian_id = reader
    group by reader
    on conflict (conversation_id, guardian_id) do update set seq = excluded.seq`.execute(trx);

async function moveMessages(trx, fromId, intoId) {
  // By way of negative numbers, since the key is checked row by row.
  await sql`
    update messages set conversation_id = ${intoId}, seq = -placed.position
    from ${placedMessages([fromId, intoId])} placed
    where (messages.conversation_id, messages.seq) = (placed.conversation_id, placed.seq)`.execute(
    trx,
  );
  await sql`update messages set seq = -seq where conversation_id = ${intoId}`.execute(trx);
}

// A question that awaited a reply in either thread still does.
const recount = (trx, fromId, intoId) =>
  sql`
    update conversations set
      renumbered_up_to = (
        select max(case when last_seq < total then last_seq else renumbered_up_to end)
        from conversations where id in (${fromId}, ${intoId})),
      last_seq = total, last_message_at = coalesce(latest, 'epoch'),
      family_read_seq = coalesce(family_first - 1, total),
      practice_read_seq = coalesce(practice_first - 1, total), practice_unread = practice_count,
      is_done = false, waiting_since = (
        select min(waiting_since) from conversations
        where id in (${fromId}, ${intoId}) and not is_done)
    from (
      select count(*) as total, max(sent_at) as latest,
        min(seq) filter (where read_at is null and not from_family) as family_first,
        min(seq) filter (where read_at is null and from_family) as practice_first,
        count(*) filter (where read_at is null and from_family) as practice_count
      from messages where conversation_id = ${intoId}
    ) counted
    where id = ${intoId}`.execute(trx);

// A child has one thread with each doctor or desk, so two become one.
async function joinThreads(trx, fromId, intoId) {
  await moveReadMarks(trx, fromId, intoId);
  await moveMessages(trx, fromId, intoId);
  await recount(trx, fromId, intoId);
  await sql`
    with gone as (delete from conversations where id = ${fromId} returning former_ids || id as ids)
    update conversations set former_ids = former_ids || gone.ids from gone
    where id = ${intoId}`.execute(trx);
}

// Gives the ids of the threads that were joined, as [{ fromId, intoId }].
export async function mergeThreads(trx, fromChildId, intoChildId) {
  const { rows: pairs } = await sql`
    select one.id as from_id, other.id as into_id
    from conversations one join conversations other
      on coalesce(one.doctor_id, one.clinic_id) = coalesce(other.doctor_id, other.clinic_id)
    where one.child_id = ${fromChildId} and other.child_id = ${intoChildId}
    for update`.execute(trx);
  for (const { fromId, intoId } of pairs) await joinThreads(trx, fromId, intoId);
  await sql`update conversations set child_id = ${intoChildId}
    where child_id = ${fromChildId}`.execute(trx);
  return pairs;
}
