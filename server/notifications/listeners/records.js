import { TOPICS } from '../../../rules/topics.js';
import { audiencesOfChart, findChildToTell } from '../audiences.js';
import { markStale } from '../frames.js';
import { notify, withdrawSeries } from '../notify.js';

async function refreshChart(context, trx, record) {
  const keys = [record.childId, record.id].map(id => [TOPICS.records, id]);
  markStale(context, trx, await audiencesOfChart(trx, record.childId), keys);
}

export const recordListeners = {
  async 'record.added'(context, trx, { actor, record }) {
    await refreshChart(context, trx, record);
    if (actor.role !== 'doctor') return;
    const { childName, guardianIds } = await findChildToTell(trx, record.childId);
    await notify(context, trx, {
      kind: 'record',
      to: guardianIds,
      childId: record.childId,
      recordId: record.id,
      facts: { childName, senderName: record.authorName },
    });
  },

  async 'record.removed'(context, trx, { record }) {
    await refreshChart(context, trx, record);
    await withdrawSeries(context, trx, 'record', record.id);
  },
};
