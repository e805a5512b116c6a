import { toUser } from '../../realtime/audiences.js';
import { sendFrame } from '../frames.js';

export const importListeners = {
  'import.progressed': (context, trx, { userId, done, total }) =>
    sendFrame(context, trx, [toUser(userId)], { type: 'import.progress', done, total }),
};
