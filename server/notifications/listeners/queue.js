import { sql } from 'kysely';
import { addDays, earliestToday } from '../../../rules/calendar.js';
import { TOPICS } from '../../../rules/topics.js';
import { registeredChildIdsOf } from '../../access/guardians.js';
import { selectAppointments } from '../../appointments/view.js';
import { doctorOf } from '../../queue/day.js';
import { toStaffOf, toUser } from '../../realtime/audiences.js';
import { markStale } from '../frames.js';
import { pushQueueAfterCommit } from '../queue-frames.js';
import { tellOfStranding } from '../stranded-news.js';
import { tellOfTurns, tellToComeIn } from '../turn-news.js';

// The staff's lists show each child's name and their guardians' phone numbers.
async function refreshVisitsOf(context, trx, childIds) {
  const today = earliestToday(Date.now());
  const visits = await selectAppointments(trx)
    .where(sql`a.child_id = any(${childIds})`)
    .where('a.date', '>=', today)
    .execute();
  if (visits.length === 0) return;
  markStale(context, trx, visits.flatMap(toStaffOf), [TOPICS.appointments, TOPICS.callsToMake]);
  for (const visit of visits.filter(({ date }) => date <= addDays(today, 2))) {
    pushQueueAfterCommit(context, trx, doctorOf(visit), []);
  }
}

export const queueListeners = {
  'account.changed': (context, trx, { userId }) =>
    refreshVisitsOf(context, trx, registeredChildIdsOf(userId)),
  'child.changed': (context, trx, { childId }) => refreshVisitsOf(context, trx, [childId]),

  async 'queue.doctor_left_or_returned'(context, trx, { appointments }) {
    for (const row of appointments) {
      await tellOfStranding(context, trx, row);
      markStale(
        context,
        trx,
        [...row.guardianIds.map(toUser), ...toStaffOf(row)],
        [TOPICS.appointments],
      );
      pushQueueAfterCommit(context, trx, doctorOf(row), row.guardianIds);
    }
  },

  'queue.called_in': tellToComeIn,
  'queue.turns_updated': tellOfTurns,
  'queue.changed': (context, trx, { doctor, guardianIds }) =>
    pushQueueAfterCommit(context, trx, doctor, guardianIds),
};
