import { batchedInsert } from '../database/batching.js';

const insertEvent = batchedInsert('audit_events');

// Call it in the transaction that makes the change. `action` reads like "child.changed".
export const audit = (db, actor, action, { childId, subjectId, detail } = {}) =>
  insertEvent(db, {
    at: new Date(Date.now()),
    actorId: actor?.id,
    action,
    childId,
    subjectId,
    detail,
  });

export async function auditChartRead(db, actor, childId, subjectId) {
  if (actor.role === 'doctor') await audit(db, actor, 'chart.opened', { childId, subjectId });
}
