import { pushQueueAfterCommit } from '../queue-frames.js';
import { tellOfTurns, tellToComeIn } from '../turn-news.js';

export const queueListeners = {
  'queue.called_in': tellToComeIn,
  'queue.turns_updated': tellOfTurns,
  'queue.changed': (context, trx, { doctor, guardianIds }) =>
    pushQueueAfterCommit(context, trx, doctor, guardianIds),
};
