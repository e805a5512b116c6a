import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../context/SessionContext';
import {
  fetchConversations,
  fetchRecipients,
  fetchUnread,
} from '../../services/messages/conversations';
import { queryKeys } from '../../services/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

export const useInbox = ({ unread = false, enabled = true } = {}) =>
  usePagedQuery({
    queryKey: queryKeys.conversations.list({ unread }),
    fetchPage: cursor => fetchConversations({ cursor, unread }),
    enabled,
  });

export const useUnreadCount = () =>
  useQuery({ queryKey: queryKeys.conversations.unreadCount, queryFn: fetchUnread }).data?.total ??
  0;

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
