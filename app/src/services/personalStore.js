const PERSONAL = 'person:';

// The key prefix of data that the server has no copy of: drafts and the outbox.
export const UNSENT = 'unsent:';

// One person's cache, drafts and outbox. Once closed it drops writes, so that a save which was
// under way at sign-out leaves nothing behind.
export function openPersonalStore(storage, userId) {
  const prefix = `${PERSONAL}${userId}:`;
  let open = true;

  async function removeWhere(matches) {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(PERSONAL));
    return Promise.all(keys.filter(matches).map(key => storage.removeItem(key)));
  }

  return {
    getItem: async key => (open ? storage.getItem(prefix + key) : null),
    setItem: async (key, text) => (open ? storage.setItem(prefix + key, text) : undefined),
    removeItem: async key => (open ? storage.removeItem(prefix + key) : undefined),
    keys: async start =>
      (await storage.getAllKeys())
        .filter(key => key.startsWith(prefix + start))
        .map(key => key.slice(prefix.length)),
    removeOtherPeople: () => removeWhere(key => !key.startsWith(prefix)),
    wipe({ keepUnsent } = {}) {
      open = false;
      const isKept = key => keepUnsent && key.startsWith(prefix + UNSENT);
      return removeWhere(key => key.startsWith(prefix) && !isKept(key));
    },
  };
}
