// For a statement that runs very often: building it takes longer than PostgreSQL takes to answer.
// `build(db, ...values)` runs once, on stand-ins, so it must pass its values on untouched.
// Gives `await rows(db, ...values)`.
export function precompiled(build) {
  let compiled;
  let standIns;
  return async (db, ...values) => {
    standIns ??= values.map((_, index) => `\0${index}`);
    compiled ??= build(db, ...standIns).compile(db);
    const parameters = compiled.parameters.map(given =>
      standIns.includes(given) ? values[standIns.indexOf(given)] : given,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}
