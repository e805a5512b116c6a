export async function deleteSessions(trx, query) {
  const ended = await query.returning('id').execute();
  await trx.publish('sessions.ended', { sessionIds: ended.map(({ id }) => id) });
}

export const endSessions = (trx, userId, { only, except } = {}) =>
  deleteSessions(
    trx,
    trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .$if(Boolean(only), query => query.where('id', '=', only))
      .$if(Boolean(except), query => query.where('id', '<>', except)),
  );
