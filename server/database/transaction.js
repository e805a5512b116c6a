// Gives `transaction(work)`. Besides its queries, the `trx` that `work` gets has:
// - `await trx.publish(name, event)`: says what happened. Listeners run inside the transaction.
// - `trx.afterCommit(step)`: runs `step` once the transaction has committed, and never otherwise.
// - `trx.eventCount`: how many events it has published so far.
export const createTransactions = (db, dispatch) => async work => {
  const steps = [];
  const result = await db.transaction().execute(trx =>
    work(
      Object.assign(trx, {
        eventCount: 0,
        publish(name, event) {
          trx.eventCount += 1;
          return dispatch(trx, name, event);
        },
        afterCommit: step => void steps.push(step),
      }),
    ),
  );
  for (const step of steps) step();
  return result;
};
