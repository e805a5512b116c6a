// A node:test reporter that writes each test's name and, if it was skipped, the reason.
export default async function* reportResults(events) {
  const results = [];
  for await (const { type, data } of events) {
    if (type === 'test:pass') results.push({ name: data.name, skip: data.skip });
  }
  yield JSON.stringify(results);
}
