import { createStore } from 'zustand/vanilla';
import { dismissToast, toast } from '../utils/toast';
import {
  eraseSession,
  isSessionKey,
  readSession,
  storageFor,
  watchOtherTabs,
  writeSession,
} from './deviceStorage';
import { dropAllFiles } from './localFiles';
import { unsent } from './messages/unsent';
import { openPersonalStore, UNSENT } from './personalStore';

const nobody = { token: null, user: null, store: null };

// A session that ended by itself.
let interrupted = null;

export const session = createStore(() => ({ restored: false, ...nobody }));

export const currentToken = () => session.getState().token;

// A new role counts as a new person: it may see other things, and keeps its data elsewhere.
export const identityOf = user => (user ? `${user.id}:${user.role}` : 'nobody');

const isCurrent = user => identityOf(user) === identityOf(session.getState().user);

async function adopt({ token, user }) {
  if (isCurrent(user)) return session.setState({ token, user });
  const store = openPersonalStore(storageFor(user), user.id);
  session.setState({ token, user, store });
  const someoneLeftThings = (await store.removeOtherPeople()).length > 0;
  if (someoneLeftThings) await dropAllFiles(user);
}

export async function startSession({ token, user }) {
  if (!isCurrent(user)) await leave();
  interrupted = null;
  await Promise.all([writeSession({ token, user }), adopt({ token, user })]);
}

export async function updateUser(user) {
  const { token, user: current } = session.getState();
  if (current?.id === user.id) await startSession({ token, user });
}

async function forget({ user, store }, options) {
  await store.wipe(options);
  if ((await store.keys(UNSENT)).length === 0) await dropAllFiles(user);
}

async function leave({ keepUnsent } = {}) {
  const { user, store } = session.getState();
  dismissToast();
  if (!user) return;
  session.setState(nobody);
  await Promise.all([forget({ user, store }, { keepUnsent }), eraseSession(user)]);
}

// The device forgets the person. Deleting an account may have ended the session a moment before.
export async function endSession() {
  await Promise.all([leave(), interrupted && forget(interrupted)]);
  interrupted = null;
}

// The server ended the session, so nobody could be asked about unsent messages. They wait, unseen,
// until their writer signs in again, and are erased if someone else does.
export function endSessionOf(refusedToken) {
  // A refusal of an earlier token says nothing about the present one.
  if (!refusedToken || refusedToken !== currentToken()) return;
  const hasUnsent = unsent.getState().entries.length > 0;
  interrupted = session.getState();
  leave({ keepUnsent: true });
  const aim = hasUnsent ? 'send your unsent messages' : 'continue';
  toast(`You were signed out. Sign in again to ${aim}.`, { tone: hasUnsent ? 'caution' : 'note' });
}

export async function restoreSession() {
  const saved = await readSession().catch(() => null);
  if (!isCurrent(saved?.user)) session.getState().store?.wipe({ keepUnsent: true });
  interrupted = null;
  if (saved) await adopt(saved);
  session.setState({ restored: true, ...(!saved && nobody) });
}

watchOtherTabs(isSessionKey, restoreSession);
