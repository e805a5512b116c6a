const DEADLOCK = '40P01';
const MAX_TRIES = 3;

// Gives `transaction(work)`. Besides its queries, the `trx` that `work` gets has:
// - `await trx.publish(name, event)`: says what happened. Listeners run inside the transaction.
// - `trx.afterCommit(step)`: runs `step` once the transaction has committed, and never otherwise.
// PostgreSQL ends a deadlock by rolling one side back, and that `work` is then run again. So
// whatever it does outside the database belongs in `afterCommit`.
export function createTransactions(db, dispatch) {
  async function commit(work, triesLeft) {
    const steps = [];
    try {
      const result = await db.transaction().execute(trx => {
        trx.publish = (name, event) => dispatch(trx, name, event);
        trx.afterCommit = step => void steps.push(step);
        return work(trx);
      });
      return { result, steps };
    } catch (error) {
      if (error.code !== DEADLOCK || triesLeft === 1) throw error;
      return commit(work, triesLeft - 1);
    }
  }

  return async work => {
    const { result, steps } = await commit(work, MAX_TRIES);
    for (const step of steps) step();
    return result;
  };
}
