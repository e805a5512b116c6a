import { forgetDownloads, outlivesTab } from './browserData';

const SESSION = 'session';

const areaFor = user => (outlivesTab(user) ? localStorage : sessionStorage);

export function storageFor(user) {
  const area = areaFor(user);
  return {
    getItem: async key => area.getItem(key),
    setItem: async (key, value) => area.setItem(key, value),
    removeItem: async key => area.removeItem(key),
    getAllKeys: async () => Object.keys(area),
  };
}

export const readSession = async () =>
  JSON.parse(sessionStorage.getItem(SESSION) ?? localStorage.getItem(SESSION));

export const writeSession = async ({ token, user }) =>
  areaFor(user).setItem(SESSION, JSON.stringify({ token, user }));

export async function eraseSession(user) {
  areaFor(user).removeItem(SESSION);
  await forgetDownloads(user);
}

export const isSessionKey = key => key === SESSION;

// Calls `onChange` when another tab changes a key that `matches`. Returns the unsubscribe function.
export function watchOtherTabs(matches, onChange) {
  const listener = ({ key }) => key && matches(key) && onChange();
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
