import { createStore } from 'zustand/vanilla';
import { dismissToast, toast } from '../utils/toast';
import {
  eraseSession,
  readSession,
  storageFor,
  watchOtherTabs,
  writeSession,
} from './deviceStorage';
import { openPersonalStore } from './personalStore';

const nobody = { token: null, user: null, store: null };

export const session = createStore(() => ({ restored: false, ...nobody }));

export const currentToken = () => session.getState().token;

// A new role counts as a new person: it may see other things, and keeps its data elsewhere.
export const identityOf = user => (user ? `${user.id}:${user.role}` : 'nobody');

const isCurrent = user => identityOf(user) === identityOf(session.getState().user);

function adopt({ token, user }) {
  if (isCurrent(user)) return session.setState({ token, user });
  const store = openPersonalStore(storageFor(user), user.id);
  session.setState({ token, user, store });
  return store.removeOtherPeople();
}

export async function startSession({ token, user }) {
  if (!isCurrent(user)) await endSession();
  await Promise.all([writeSession({ token, user }), adopt({ token, user })]);
}

export async function updateUser(user) {
  const { token, user: current } = session.getState();
  if (current?.id === user.id) await startSession({ token, user });
}

export async function endSession() {
  const { user, store } = session.getState();
  dismissToast();
  if (!user) return;
  session.setState(nobody);
  await Promise.all([store.wipe(), eraseSession(user)]);
}

// A refusal of an earlier token says nothing about the present one.
export function endSessionOf(refusedToken) {
  if (!refusedToken || refusedToken !== currentToken()) return;
  endSession();
  toast('You were signed out. Sign in again to continue.', { tone: 'note' });
}

export async function restoreSession() {
  const saved = await readSession().catch(() => null);
  if (!isCurrent(saved?.user)) session.getState().store?.wipe();
  if (saved) await adopt(saved);
  session.setState({ restored: true, ...(!saved && nobody) });
}

watchOtherTabs(restoreSession);
