import { TOPICS } from '../../../rules/topics.js';
import { audiencesOfChart } from '../audiences.js';
import { markStale } from '../frames.js';

async function refreshChart(context, trx, { record }) {
  const keys = [record.childId, record.id].map(id => [TOPICS.records, id]);
  markStale(context, trx, await audiencesOfChart(trx, record.childId), keys);
}

export const recordListeners = { 'record.added': refreshChart, 'record.removed': refreshChart };
