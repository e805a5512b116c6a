import { TOPICS } from '../../../rules/topics.js';
import { isSharedWithFamily } from '../../access/records.js';
import { audiencesOfChart } from '../audiences.js';
import { markStale } from '../frames.js';
import { tellOfRecord, withdrawNewsOfRecord } from '../record-news.js';

// The family's apps hear nothing of an entry that they never had, not even to fetch again.
async function refreshChart(context, trx, record, before = record) {
  const keys = [record.childId, record.id].map(id => [TOPICS.records, id]);
  const withFamily = [record, before].some(isSharedWithFamily);
  markStale(context, trx, await audiencesOfChart(trx, record.childId, { withFamily }), keys);
}

async function tellFamily(context, trx, record, options) {
  if (record.authorRole === 'doctor' && isSharedWithFamily(record)) {
    await tellOfRecord(context, trx, record, options);
  }
}

export const recordListeners = {
  async 'record.added'(context, trx, { record }) {
    await refreshChart(context, trx, record);
    await tellFamily(context, trx, record);
  },

  // The family is told again, since it may have read a dose that no longer stands.
  async 'record.corrected'(context, trx, { record, before }) {
    await refreshChart(context, trx, record, before);
    await withdrawNewsOfRecord(context, trx, record);
    await tellFamily(context, trx, record, { isCorrected: isSharedWithFamily(before) });
  },

  async 'record.removed'(context, trx, { record }) {
    await refreshChart(context, trx, record);
    await withdrawNewsOfRecord(context, trx, record);
  },
};
