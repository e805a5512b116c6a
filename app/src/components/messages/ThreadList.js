import { useState } from 'react';
import { msg } from '../../../../rules/text.js';
import { useSession } from '../../context/SessionContext';
import { useNeedsReplyCount, useUnreadCount } from '../../hooks/messages/useInbox';
import { useThreadList } from '../../hooks/messages/useThreadList';
import { useDebounced } from '../../hooks/useDebounced';
import { useNow } from '../../hooks/useNow';
import { useStableCallback } from '../../hooks/useStableCallback';
import { t } from '../../utils/i18n';
import { NEEDS_REPLY } from '../../utils/threadLabels';
import { EmptyState, Segments } from '../common';
import { SearchField } from '../inputs';
import { HeldPagedList } from '../lists/HeldPagedList';
import { OrphanedMessages } from './OrphanedMessages';
import { StuckMessagesNotice } from './StuckMessagesNotice';
import { ThreadRow } from './ThreadRow';

const VIEWS = {
  [NEEDS_REPLY]: { filters: { needsReply: true }, empty: msg('Nothing needs a reply.') },
  unread: { filters: { unread: true }, empty: msg('Everything is read.') },
  all: { filters: {}, empty: msg('No messages yet. Write to a family.') },
};
const FAMILY_VIEW = {
  filters: {},
  empty: msg("No messages yet. Write to your child's doctor or the front desk."),
};
const searchFor = q => ({
  filters: { q },
  empty: msg('No conversation matches. Check the spelling.'),
});

// A family has a handful of threads, and a search only where they outgrow a screen.
const FEW_THREADS = 6;

export const viewIdsOf = role => (role === 'guardian' ? ['all'] : Object.keys(VIEWS));

function ViewChoice(props) {
  const options = [
    { value: NEEDS_REPLY, label: t('Needs reply'), count: useNeedsReplyCount() },
    { value: 'unread', label: t('Unread'), count: useUnreadCount() },
    { value: 'all', label: t('All') },
  ];
  return <Segments label={t('Show')} options={options} {...props} />;
}

// A search looks through every thread, whichever view is chosen.
export function ThreadList({ viewId, onChooseView, openId, onOpen }) {
  const { user } = useSession();
  const isFamily = user.role === 'guardian';
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const view = isFamily ? FAMILY_VIEW : VIEWS[viewId];
  const { filters, empty } = q ? searchFor(q) : view;
  const threads = useThreadList(filters);
  const now = useNow(60_000);
  const open = useStableCallback(onOpen);
  const hasSearch = !isFamily || Boolean(typed || q) || threads.data?.length > FEW_THREADS;
  const hasOrphans = threads.orphans?.length > 0;

  const header = (hasSearch || hasOrphans) && (
    <>
      {hasSearch ? (
        <SearchField label={t('Search by name')} value={typed} onChange={setTyped} />
      ) : null}
      {isFamily || q ? null : <ViewChoice value={viewId} onChange={onChooseView} />}
      {viewId === 'all' ? null : <StuckMessagesNotice />}
      {hasOrphans ? <OrphanedMessages entries={threads.orphans} /> : null}
    </>
  );

  return (
    <HeldPagedList
      query={threads}
      scope={`${viewId} ${q}`}
      keyExtractor={thread => thread.key}
      header={header}
      renderItem={thread => (
        <ThreadRow
          {...{ thread, user, now }}
          isOpen={Boolean(openId) && thread.id === openId}
          onOpen={open}
        />
      )}
      empty={<EmptyState icon="chat" message={t(empty)} />}
    />
  );
}
