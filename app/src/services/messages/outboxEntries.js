// The waiting messages, on disk first and in memory after. Changes take turns.
export function createEntries(storage, onChange) {
  let entries = [];
  let turn = Promise.resolve();

  function inTurn(change) {
    const done = turn.then(async () => {
      entries = await change();
      onChange(entries);
    });
    turn = done.catch(() => {});
    return done;
  }

  const without = clientId => entries.filter(entry => entry.clientId !== clientId);

  return {
    all: () => entries,
    find: clientId => entries.find(entry => entry.clientId === clientId),
    load: () => inTurn(storage.readAll),

    // `prepare` runs in the turn, so a quick text cannot pass a photo that is still being saved.
    add: prepare =>
      inTurn(async () => {
        const fields = await prepare();
        // The order holds even if the device's clock is set back.
        const order = Math.max(fields.writtenAt, (entries.at(-1)?.order ?? 0) + 1);
        const entry = { ...fields, order };
        await storage.write(entry);
        return [...entries, entry];
      }),

    update: (clientId, changes) =>
      inTurn(async () => {
        const saved = await storage.read(clientId);
        // Another tab has delivered or discarded it.
        if (!saved) return without(clientId);
        const changed = { ...saved, ...changes };
        await storage.write(changed);
        return entries.map(entry => (entry.clientId === clientId ? changed : entry));
      }),

    remove: clientId =>
      inTurn(async () => {
        await storage.remove(clientId);
        return without(clientId);
      }),
  };
}
