// Takes a child off this device once the signed-in guardian no longer has them.
import { t } from '../utils/i18n';
import { toast } from '../utils/toast';
import { fetchChild } from './children';
import { deleteDownloads } from './localFiles';
import { discardDraft } from './messages/drafts';
import { unsent } from './messages/unsent';
import { queryKeys } from './queryKeys';

// Neither a thread's messages nor a file's bytes say whose they are.
const UNMARKED_ROOTS = [queryKeys.messages.all[0], queryKeys.files.all[0]];

export async function forgetCopies(queryClient, childId) {
  const predicate = ({ queryKey, state }) =>
    UNMARKED_ROOTS.includes(queryKey[0]) ||
    JSON.stringify([queryKey, state.data]).includes(childId);
  queryClient.removeQueries({ type: 'inactive', predicate });
  // Those on screen are emptied, not just refetched: the screen may close before the refusal comes.
  await Promise.all([deleteDownloads(), queryClient.resetQueries({ predicate })]);
}

// What was written about a child who was deleted or merged stays, to be sent elsewhere or
// discarded by its writer. Only a guardian who was shut out is answered with 403.
const wasShutOut = childId =>
  fetchChild(childId).then(
    () => false,
    error => error.status === 403,
  );

export async function forgetUnsent(store, childId) {
  if (!(await wasShutOut(childId))) return;
  const { outbox, entries, drafts } = unsent.getState();
  const messages = entries.filter(({ to }) => to.childId === childId);
  await Promise.all(messages.map(({ clientId }) => outbox.discard(clientId)));
  for (const thread of Object.keys(drafts)) {
    if (thread.startsWith(childId)) discardDraft(store, thread);
  }
  const keys = (await store.keys('')).filter(key => key.includes(childId));
  await Promise.all(keys.map(store.removeItem));
  if (messages.length > 0) {
    toast(t('You no longer have access to a child. Unsent messages about them were erased.'), {
      tone: 'caution',
    });
  }
}
