// Sending only these keeps a form that was opened earlier from undoing another device's change.
export const changedFields = (before, fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value ?? '') !== JSON.stringify(before[name] ?? ''),
    ),
  );
