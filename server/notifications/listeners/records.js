import { TOPICS } from '../../../rules/topics.js';
import { isSharedWithFamily } from '../../access/records.js';
import { audiencesOfChart, findChildToTell } from '../audiences.js';
import { markStale } from '../frames.js';
import { notify, withdrawSeries } from '../notify.js';

// The family's apps hear nothing of an entry that they never had, not even to fetch again.
async function refreshChart(context, trx, record, before = record) {
  const keys = [record.childId, record.id].map(id => [TOPICS.records, id]);
  const withFamily = [record, before].some(isSharedWithFamily);
  markStale(context, trx, await audiencesOfChart(trx, record.childId, { withFamily }), keys);
}

async function tellFamily(context, trx, record, { isCorrected } = {}) {
  if (record.authorRole !== 'doctor' || !isSharedWithFamily(record)) return;
  const { childName, guardianIds, deletedAt } = await findChildToTell(trx, record.childId);
  if (deletedAt) return;
  await notify(context, trx, {
    kind: 'record',
    to: guardianIds,
    childId: record.childId,
    recordId: record.id,
    facts: { childName, senderName: record.authorName, isCorrected },
  });
}

export const recordListeners = {
  async 'record.added'(context, trx, { record }) {
    await refreshChart(context, trx, record);
    await tellFamily(context, trx, record);
  },

  // The family is told again, since it may have read a dose that no longer stands.
  async 'record.corrected'(context, trx, { record, before }) {
    await refreshChart(context, trx, record, before);
    const isCorrected = isSharedWithFamily(before);
    if (isSharedWithFamily(record)) await tellFamily(context, trx, record, { isCorrected });
    else await withdrawSeries(context, trx, 'record', record.id);
  },

  async 'record.removed'(context, trx, { record }) {
    await refreshChart(context, trx, record);
    await withdrawSeries(context, trx, 'record', record.id);
  },
};
