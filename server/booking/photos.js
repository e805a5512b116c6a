// The photos that a family adds to a visit's reason. They are for its doctor, not for the desk.
import { attachFile, releaseFile } from '../files/attachments.js';
import { forbidden } from '../http/refusal.js';

// Call it in the transaction that stores `keys` on a visit that had the keys `before`.
export async function attachPhotos(trx, actor, keys, before = []) {
  const added = keys.filter(key => !before.includes(key));
  const removed = before.filter(key => !keys.includes(key));
  if (added.length + removed.length > 0 && actor.role !== 'guardian') throw forbidden();
  for (const key of added)
    await attachFile(trx, actor, key, { field: 'photoKeys', imageOnly: true });
  for (const key of removed) await releaseFile(trx, key);
}
