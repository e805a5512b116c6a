// The outbox's entries. Changes run one at a time, and each is written to storage before memory.
export function createEntries(storage, onChange) {
  let entries = [];
  let pending = Promise.resolve();

  function enqueue(change) {
    const done = pending.then(async () => {
      entries = await change();
      onChange(entries);
    });
    pending = done.catch(() => {});
    return done;
  }

  const without = clientId => entries.filter(entry => entry.clientId !== clientId);

  return {
    all: () => entries,
    find: clientId => entries.find(entry => entry.clientId === clientId),
    load: () => enqueue(storage.readAll),

    add: fields =>
      enqueue(async () => {
        // The order holds even if the device's clock is set back.
        const order = Math.max(fields.writtenAt, (entries.at(-1)?.order ?? 0) + 1);
        const entry = { ...fields, order };
        await storage.write(entry);
        return [...entries, entry];
      }),

    update: (clientId, changes) =>
      enqueue(async () => {
        const saved = await storage.read(clientId);
        // Another tab has delivered or discarded it.
        if (!saved) return without(clientId);
        const changed = { ...saved, ...changes };
        await storage.write(changed);
        return entries.map(entry => (entry.clientId === clientId ? changed : entry));
      }),

    // Gives the entry as it was last saved, or nothing if it was gone already.
    async remove(clientId) {
      let saved;
      await enqueue(async () => {
        saved = await storage.read(clientId);
        await storage.remove(clientId);
        return without(clientId);
      });
      return saved;
    },
  };
}
