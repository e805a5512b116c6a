const differs = (one, other) => JSON.stringify(one ?? '') !== JSON.stringify(other ?? '');

// Sending only these keeps a form that was opened earlier from undoing another device's change.
// A field that one of the `tried` saves changed is sent too, in case that save arrived.
export const changedFields = (before, fields, tried = []) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name]) =>
      [fields, ...tried].some(values => differs(values[name], before[name])),
    ),
  );
