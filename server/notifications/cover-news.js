// A cover begins and ends by the clock, or when time off changes. The covering doctor then hears of
// the threads that are waiting, or loses them from their screens and notices.
import { sql } from 'kysely';
import { TOPICS } from '../../rules/topics.js';
import { coversOf, currentCovers } from '../access/cover.js';
import { lockUsers } from '../clinics/doctors.js';
import { needsReply } from '../messages/view.js';
import { toUser } from '../realtime/audiences.js';
import { markStale } from './frames.js';
import { notify, withdrawNotices } from './notify.js';

async function tellOfWaitingThreads(context, trx, cover) {
  const { rows: threads } = await sql`
    select c.id, c.child_id, child.full_name as child_name, question.*
    from conversations c
    join children child on child.id = c.child_id and child.deleted_at is null
    cross join lateral (
      select seq, from_family, (select full_name from users where id = sender_id) as sender_name
      from messages where conversation_id = c.id and from_family order by seq desc limit 1
    ) question
    where coalesce(c.doctor_id, c.clinic_id) = ${cover.doctorId} and ${needsReply}
    order by c.id for no key update of c`.execute(trx);
  const tell = ({ id, childId, ...facts }) =>
    notify(context, trx, {
      kind: 'message',
      childId,
      conversationId: id,
      facts,
      ...toCover(cover),
    });
  await Promise.all(threads.map(tell));
}

// Addresses news to a cover, for as long as they cover.
export const toCover = ({ id, doctorId, endsAt }) => ({
  to: [id],
  noticeFacts: { coveredDoctorId: doctorId },
  expiresAt: endsAt,
});

// Whichever server writes or deletes a row of `announced_covers` announces that change.
export async function announceCovers(context, trx, doctorId) {
  const covers = await coversOf(trx, doctorId);
  const coverIds = covers.map(({ id }) => id);
  const { rows: ended } = await sql`
    delete from announced_covers where doctor_id = ${doctorId} and cover_id <> all(${coverIds})
    returning cover_id`.execute(trx);
  const { rows: begun } = await sql`
    insert into announced_covers select ${doctorId}, unnest(${coverIds}::uuid[])
    on conflict do nothing returning cover_id`.execute(trx);
  const isNoticeOf = coverId =>
    sql`user_id = ${coverId} and facts ->> 'coveredDoctorId' = ${doctorId}`;

  for (const { coverId } of ended) {
    const { rows } = await sql`select * from notices where ${isNoticeOf(coverId)}`.execute(trx);
    await withdrawNotices(context, trx, rows);
  }
  for (const cover of covers) {
    await sql`update notices set expires_at = ${cover.endsAt} where ${isNoticeOf(cover.id)}`.execute(
      trx,
    );
    if (begun.some(({ coverId }) => coverId === cover.id))
      await tellOfWaitingThreads(context, trx, cover);
  }
  const changed = [...ended, ...begun].map(({ coverId }) => toUser(coverId));
  if (changed.length > 0) markStale(context, trx, changed, [TOPICS.conversations, TOPICS.messages]);
}

async function followClock(context) {
  const current = (await currentCovers(context.db)).map(({ doctorId, id }) => ({
    doctorId,
    coverId: id,
  }));
  const announced = await context.db.selectFrom('announcedCovers').selectAll().execute();
  const missingFrom = list => one =>
    !list.some(other => other.doctorId === one.doctorId && other.coverId === one.coverId);
  const changed = [
    ...current.filter(missingFrom(announced)),
    ...announced.filter(missingFrom(current)),
  ];
  for (const doctorId of new Set(changed.map(cover => cover.doctorId))) {
    await context.transaction(async trx => {
      await lockUsers(trx, [doctorId]);
      await announceCovers(context, trx, doctorId);
    });
  }
}

export const coverJob = { name: 'begin and end covers', everyMs: 3000, run: followClock };
