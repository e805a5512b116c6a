import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { forgetCopies, forgetUnsent } from '../../services/forgetChild';
import { unsent } from '../../services/messages/unsent';
import { useChildren } from '../children/useChildren';
import { useMergedDrafts } from '../messages/useMergedDrafts';

// As one string, so that typing a draft changes nothing here.
function childrenWrittenAbout({ entries, drafts }) {
  const threads = [
    ...entries.map(({ thread }) => thread),
    ...Object.keys(drafts).filter(thread => drafts[thread].text || drafts[thread].files.length > 0),
  ];
  return [...new Set(threads.map(thread => thread.split(':')[0]))].join(' ');
}

// A child who drops out of a guardian's list leaves the device too. The list is fetched on every
// connection, so this also covers an app that was closed or offline at the time.
export function useLostChildren() {
  const { user, store } = useSession();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt } = useChildren(undefined, { enabled: user.role === 'guardian' });
  const writtenAbout = useStore(unsent, childrenWrittenAbout);
  const listedBefore = useRef([]);
  useMergedDrafts(data);

  useEffect(() => {
    if (!data) return;
    const listed = data.map(({ id }) => id);
    const isLost = id => id && !listed.includes(id);
    const dropped = listedBefore.current.filter(isLost);
    listedBefore.current = listed;
    for (const id of dropped) forgetCopies(queryClient, id);
    for (const id of new Set([...dropped, ...writtenAbout.split(' ').filter(isLost)])) {
      forgetUnsent(store, id);
    }
  }, [data, dataUpdatedAt, writtenAbout, queryClient, store]);
}
