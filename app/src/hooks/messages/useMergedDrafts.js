import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { moveDraft } from '../../services/messages/drafts';
import { unsent } from '../../services/messages/unsent';

// A draft is kept under its child's id. When the desk has merged that child into one of `children`,
// the draft moves to the same thread of the child that stayed.
export function useMergedDrafts(children = []) {
  const { store } = useSession();
  const heirOf = thread =>
    children.find(child => child?.formerIds?.some(id => thread.startsWith(id)));
  const from = useStore(unsent, ({ drafts }) =>
    Object.keys(drafts).find(
      thread => (drafts[thread].text || drafts[thread].files.length > 0) && heirOf(thread),
    ),
  );
  const into = from?.replace(/^[^:]+/, heirOf(from).id);
  useEffect(() => {
    if (from) moveDraft(store, from, into);
  }, [store, from, into]);
}
