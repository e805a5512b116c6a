import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSession } from '../../context/SessionContext';
import {
  fetchConversations,
  fetchNeedsReplyCount,
  fetchRecipients,
  fetchUnread,
} from '../../services/messages/conversations';
import { queryKeys } from '../../services/queryKeys';
import { pagedQuery } from '../usePagedQuery';

// A search's results stay on screen until the next one's have come, and are not saved.
const AS_SEARCH = { placeholderData: keepPreviousData, gcTime: 0, meta: { persist: false } };

const inboxQuery = ({ unread = false, needsReply, own, q, ...options }) =>
  pagedQuery({
    queryKey: queryKeys.conversations.list({ unread, needsReply, own, q }),
    fetchPage: cursor => fetchConversations({ cursor, unread, needsReply, own, q }),
    ...options,
    ...(q && AS_SEARCH),
  });

// This is fetched before Messages is opened. So it leaves out the threads that a doctor only covers:
// listing one tells its family that the doctor saw it.
export const ownNeedsReplyQuery = inboxQuery({ needsReply: true, own: true });

export const useInbox = filters => useInfiniteQuery(inboxQuery(filters));

export const useUnreadCount = () =>
  useQuery({ queryKey: queryKeys.conversations.unreadCount, queryFn: fetchUnread }).data?.total ??
  0;

export const useNeedsReplyCount = () =>
  useQuery({
    queryKey: queryKeys.conversations.needsReplyCount,
    queryFn: fetchNeedsReplyCount,
    enabled: useSession().user.role !== 'guardian',
  }).data?.total ?? 0;

const itemsOf = ({ items }) => items;

// Recipients depend on the family's children, so their key lies under the children's and is
// invalidated with it.
export const useRecipients = () =>
  useQuery({
    queryKey: queryKeys.children.recipients,
    queryFn: fetchRecipients,
    select: itemsOf,
    enabled: useSession().user.role === 'guardian',
  });
