import { toUser } from '../../realtime/audiences.js';
import { findChildToTell } from '../audiences.js';
import { sendFrame } from '../frames.js';
import { notify } from '../notify.js';

export const importListeners = {
  'import.progressed': (context, trx, { userId, progress }) =>
    sendFrame(context, trx, [toUser(userId)], { type: 'import.progress', ...progress }),

  async 'import.changed_allergies'(context, trx, { childId, onAppIds }) {
    const { childName, guardianIds } = await findChildToTell(trx, childId);
    const to = guardianIds.filter(id => onAppIds.includes(id));
    await notify(context, trx, { kind: 'allergies_imported', to, childId, facts: { childName } });
  },
};
