// The first call's time would stay in the statement for ever.
function withoutClock(build) {
  const { now } = Date;
  Date.now = () => {
    throw new Error('A precompiled statement must take the time as an argument.');
  };
  try {
    return build();
  } finally {
    Date.now = now;
  }
}

// For a statement that runs very often: building it takes longer than PostgreSQL takes to answer.
// `build(db, ...values)` runs once, on placeholders, so it must pass its values on untouched.
// Gives `await rows(db, ...values)`.
export function precompiled(build) {
  let compiled;
  let placeholders;
  return async (db, ...values) => {
    placeholders ??= values.map((_, index) => `\0${index}`);
    compiled ??= withoutClock(() => build(db, ...placeholders).compile(db));
    const parameters = compiled.parameters.map(given =>
      placeholders.includes(given) ? values[placeholders.indexOf(given)] : given,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}
