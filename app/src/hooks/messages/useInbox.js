import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../context/SessionContext';
import {
  fetchConversations,
  fetchRecipients,
  fetchUnread,
} from '../../services/messages/conversations';
import { usePagedQuery } from '../usePagedQuery';

export const useInbox = ({ unread = false, enabled = true } = {}) =>
  usePagedQuery({
    queryKey: ['conversations', 'inbox', { unread }],
    fetchPage: cursor => fetchConversations({ cursor, unread }),
    enabled,
  });

export const useUnreadCount = () =>
  useQuery({ queryKey: ['conversations', 'inbox', 'unread'], queryFn: fetchUnread }).data?.total ??
  0;

const itemsOf = ({ items }) => items;

// They follow from a family's children, so they are fetched again whenever those change.
export const useRecipients = () =>
  useQuery({
    queryKey: ['children', 'recipients'],
    queryFn: fetchRecipients,
    select: itemsOf,
    enabled: useSession().user.role === 'guardian',
  });
