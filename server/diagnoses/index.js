import { searchQuery } from '../../rules/schemas/common.js';
import { listOf } from '../http/replies.js';
import { openCatalogue } from './catalogue.js';
import { diagnosisReply } from './replies.js';

const routes = [
  {
    method: 'GET',
    path: '/diagnoses',
    summary: 'Search ICD-10-CM by words, everyday names or code, best first',
    roles: ['doctor'],
    query: searchQuery,
    reply: listOf(diagnosisReply),
    async handle({ catalogue }, { query }) {
      const { search } = await catalogue();
      return { items: search(query.q).map(({ code, title }) => ({ code, title })) };
    },
  },
];

export const diagnoses = {
  routes,
  start: ({ settings }) => ({ catalogue: openCatalogue(settings.DATA_DIR) }),
};
