// A read mark is the last `seq` that someone has read in a thread. Everyone at the practice shares
// one mark, and each guardian has their own.
import { sql } from 'kysely';

const isGuardian = actor => actor.role === 'guardian';

// On a query of conversations, as `c`: the last `seq` that this person has read.
export const readSeqOf = actor =>
  isGuardian(actor)
    ? sql`coalesce(
        (select seq from read_marks where conversation_id = c.id and guardian_id = ${actor.id}),
        c.family_read_seq)`
    : sql`c.practice_read_seq`;

// On the same query. For a guardian, another guardian's message is unread too.
export const unreadOf = actor =>
  isGuardian(actor)
    ? sql`(
        select count(*)::int from messages
        where conversation_id = c.id and seq > ${readSeqOf(actor)} and sender_id <> ${actor.id})`
    : sql`c.practice_unread`;

// A guardian without a row falls back on the family's mark, which is about to move. So the other
// guardians get rows with the old mark here, and their unread messages stay unread.
export const saveGuardianMark = (trx, guardianId, thread, upToSeq) =>
  sql`
    insert into read_marks (conversation_id, guardian_id, seq)
    select c.id, reader, case when reader = ${guardianId} then ${upToSeq} else c.family_read_seq end
    from conversations c, unnest(${thread.guardianIds}::uuid[]) reader
    where c.id = ${thread.id}
    for no key update of c
    on conflict (conversation_id, guardian_id) do update set seq = excluded.seq
    where read_marks.guardian_id = ${guardianId} and read_marks.seq < excluded.seq`.execute(trx);
