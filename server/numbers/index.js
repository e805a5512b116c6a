import { idParams } from '../../rules/schemas/common.js';
import { numbersRange } from '../../rules/schemas/numbers.js';
import { keepForecasts, keepReplyTime } from './measure.js';
import { readNumbers } from './numbers.js';
import { numbersReply } from './replies.js';

const routes = [
  {
    method: 'GET',
    path: '/clinics/:id/numbers',
    summary: "Count a clinic's visits, waits and replies between two dates, both included",
    roles: ['staff', 'admin'],
    params: idParams,
    query: numbersRange,
    reply: numbersReply,
    handle: ({ db }, { actor, params, query }) => readNumbers(db, actor, params.id, query),
  },
];

export const numbers = {
  routes,
  listeners: { 'queue.settled': keepForecasts, 'message.sent': keepReplyTime },
};
