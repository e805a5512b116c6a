import { createStore } from 'zustand/vanilla';
import { t } from '../utils/i18n';
import { identityOf } from '../utils/identityOf';
import { dismissToast, toast } from '../utils/toast';
import {
  eraseSession,
  isSessionKey,
  readSession,
  storageFor,
  watchOtherTabs,
  writeSession,
} from './deviceStorage';
import { deleteAllLocalFiles } from './localFiles';
import { unsent } from './messages/unsent';
import { clearNotifications } from './notices/systemNotifications';
import { openPersonalStore, UNSENT } from './personalStore';

const signedOut = { token: null, user: null, store: null };

// The session that the server last ended, whose unsent messages are still on the device.
let expiredSession = null;

export const session = createStore(() => ({ restored: false, ...signedOut }));

export const currentToken = () => session.getState().token;

export const hasSessionExpired = () => Boolean(expiredSession);

const isCurrent = user => identityOf(user) === identityOf(session.getState().user);

async function activateSession({ token, user }) {
  if (isCurrent(user)) return session.setState({ token, user });
  const store = openPersonalStore(storageFor(user), user.id);
  session.setState({ token, user, store });
  const hadOtherUsersData = (await store.removeOtherPeople()).length > 0;
  if (hadOtherUsersData) await deleteAllLocalFiles(user);
}

export async function startSession({ token, user }) {
  if (!isCurrent(user)) await clearSession();
  expiredSession = null;
  await Promise.all([writeSession({ token, user }), activateSession({ token, user })]);
}

export async function updateUser(user) {
  const { token, user: current } = session.getState();
  if (current?.id === user.id) await startSession({ token, user });
}

async function wipeUserData({ user, store }, options) {
  await store.wipe(options);
  if ((await store.keys(UNSENT)).length === 0) await deleteAllLocalFiles(user);
}

async function clearSession({ keepUnsent } = {}) {
  const { user, store } = session.getState();
  dismissToast();
  if (!user) return;
  session.setState(signedOut);
  clearNotifications();
  await Promise.all([wipeUserData({ user, store }, { keepUnsent }), eraseSession(user)]);
}

// Erases the user's data from the device. It covers `expiredSession` too, since deleting an account
// may have expired the session a moment earlier.
export async function endSession() {
  await Promise.all([clearSession(), expiredSession && wipeUserData(expiredSession)]);
  expiredSession = null;
}

// Handles a session that the server ended. Unsent messages stay on the device until the same user
// signs in again, and are erased if someone else does.
export function expireSession(refusedToken, refusal) {
  // Ignores a late 401 for a token that has since been replaced.
  if (!refusedToken || refusedToken !== currentToken()) return;
  // Nobody is signed in yet after `peekAtSession`. The request is made again once someone is.
  if (!session.getState().user) return;
  if (refusal?.fields?.deletedAccount) {
    endSession();
    toast(refusal.message);
    return;
  }
  const hasUnsent = unsent.getState().entries.length > 0;
  expiredSession = session.getState();
  clearSession({ keepUnsent: true });
  const message = hasUnsent
    ? t('You were signed out. Sign in again to send your unsent messages.')
    : t('You were signed out. Sign in again to continue.');
  toast(message, { tone: hasUnsent ? 'caution' : 'note' });
}

// The saved session's user. Requests carry its token from now on, though nobody is signed in yet.
export async function peekAtSession() {
  const saved = await readSession().catch(() => null);
  if (!saved || session.getState().restored) return null;
  session.setState({ token: saved.token });
  return saved.user;
}

export async function restoreSession() {
  const saved = await readSession().catch(() => null);
  if (!isCurrent(saved?.user)) session.getState().store?.wipe({ keepUnsent: true });
  expiredSession = null;
  if (saved) await activateSession(saved);
  session.setState({ restored: true, ...(!saved && signedOut) });
}

watchOtherTabs(isSessionKey, restoreSession);
