// A cover who is named or dropped gains or loses that doctor's threads at once, notices included.
import { sql } from 'kysely';
import { TOPICS } from '../../../rules/topics.js';
import { coversOf } from '../../access/cover.js';
import { toUser } from '../../realtime/audiences.js';
import { markStale } from '../frames.js';
import { withdrawNotices } from '../notify.js';

async function settleCover(context, trx, doctor) {
  const { rows: doctors } = await sql`select id from users where role = 'doctor'`.execute(trx);
  const doctorIds = doctors.map(({ id }) => id);
  const { rows: notices } = await sql`
    select * from notices
    where user_id = any(${doctorIds}) and facts ->> 'coveredDoctorId' = ${doctor.id}`.execute(trx);
  const covers = await coversOf(trx, doctor.id);
  const lost = notices.filter(({ userId }) => !covers.some(({ id }) => id === userId));
  await withdrawNotices(context, trx, lost);
  for (const { id, endsAt } of covers) {
    await sql`
      update notices set expires_at = ${endsAt}
      where user_id = ${id} and facts ->> 'coveredDoctorId' = ${doctor.id}
        and expires_at > ${endsAt}`.execute(trx);
  }
  markStale(context, trx, doctorIds.map(toUser), [TOPICS.conversations]);
}

const afterChangeOfUser = (context, trx, { before }) =>
  before.role === 'doctor' && settleCover(context, trx, before);

export const coverListeners = {
  'schedule.changed': (context, trx, { doctor }) => settleCover(context, trx, doctor),
  'user.changed': afterChangeOfUser,
  'account.deleted': afterChangeOfUser,
};
