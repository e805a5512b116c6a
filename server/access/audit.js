// Call it in the transaction that makes the change. `action` reads like "child.changed".
export const audit = (db, actor, action, { childId, subjectId, detail } = {}) =>
  db
    .insertInto('auditEvents')
    .values({
      at: new Date(Date.now()),
      actorId: actor?.id ?? null,
      action,
      childId: childId ?? null,
      subjectId: subjectId ?? null,
      detail: detail ? JSON.stringify(detail) : null,
    })
    .execute();

export async function auditChartRead(db, actor, childId, subjectId) {
  if (actor.role === 'doctor') await audit(db, actor, 'chart.opened', { childId, subjectId });
}
