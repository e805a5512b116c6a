import { createHash, randomUUID } from 'node:crypto';

// The id of the row that a person's form adds. The same `clientId` always gives the same id, so a
// retry after a lost reply finds the row. Nobody can aim it at a row that someone else added.
export function idOfNewRow(kind, actor, clientId) {
  if (!clientId) return randomUUID();
  const hex = createHash('sha256').update(`${kind} ${actor.id} ${clientId}`).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
