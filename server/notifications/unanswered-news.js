// What families hear when a doctor leaves the practice with their message unanswered.
import { guardianIdsColumn } from '../access/guardians.js';
import { needsReply } from '../messages/view.js';
import { notify, withdrawSeries } from './notify.js';

const unansweredThreadsOf = (trx, doctor) =>
  trx
    .selectFrom('conversations as c')
    .innerJoin('children as child', 'child.id', 'c.childId')
    .select(['c.id', 'c.childId', 'child.fullName as childName', guardianIdsColumn('c.childId')])
    .where(eb => eb(eb.fn.coalesce('c.doctorId', 'c.clinicId'), '=', doctor.id))
    .where(needsReply)
    .where('child.deletedAt', 'is', null)
    .execute();

// Gives the guardians whom it concerns.
export async function tellOfUnanswered(context, trx, doctor, { hasLeft }) {
  const threads = await unansweredThreadsOf(trx, doctor);
  const tell = ({ id, childId, childName, guardianIds }) =>
    notify(context, trx, {
      kind: 'unanswered',
      to: guardianIds,
      childId,
      conversationId: id,
      facts: { childName, doctorName: doctor.fullName },
    });
  const takeBack = ({ id }) => withdrawSeries(context, trx, 'unanswered', id);
  await Promise.all(threads.map(hasLeft ? tell : takeBack));
  return threads.flatMap(({ guardianIds }) => guardianIds);
}
