import { TOPICS } from '../../../rules/topics.js';
import { toDesk } from '../../realtime/audiences.js';
import { audiencesOfChart } from '../audiences.js';
import { markStale } from '../frames.js';
import { notify, withdrawSeries } from '../notify.js';

async function refreshFollowUps(context, trx, { followUp: { childId, clinicId } }) {
  const audiences = [...(await audiencesOfChart(trx, childId)), toDesk(clinicId)];
  markStale(context, trx, audiences, [TOPICS.followUps]);
}

export const followUpListeners = {
  'follow_up.opened': refreshFollowUps,

  'follow_up.near'(context, trx, { followUp }) {
    const { id, childName, doctorId, doctorName, dueOn, clinicName, clinicPhone } = followUp;
    return notify(context, trx, {
      kind: 'follow_up',
      to: followUp.guardianIds,
      childId: followUp.childId,
      aboutId: id,
      facts: { followUpId: id, childName, doctorId, doctorName, dueOn, clinicName, clinicPhone },
      // A key is mailed once, so a notice that returns after a canceled visit sends no second mail.
      mailOptions: person => ({ key: `follow-up:${id}:${person.id}` }),
    });
  },

  async 'follow_up.ended'(context, trx, event) {
    await withdrawSeries(context, trx, 'follow_up', event.followUp.id);
    await refreshFollowUps(context, trx, event);
  },
};
