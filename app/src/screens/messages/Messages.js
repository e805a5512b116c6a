import { Button, EmptyState, PagedList, Screen, Segments } from '../../components/common';
import { OrphanedMessages } from '../../components/messages/OrphanedMessages';
import { ThreadRow } from '../../components/messages/ThreadRow';
import { useSession } from '../../context/SessionContext';
import { useUnreadCount } from '../../hooks/messages/useInbox';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { useThreadList } from '../../hooks/messages/useThreadList';
import { useNow } from '../../hooks/useNow';
import { useParamState } from '../../hooks/useParamState';

const TEXTS = {
  guardian: {
    subtitle: 'Doctors and the front desk',
    empty: "No messages yet. Write to your child's doctor or the front desk.",
  },
  doctor: {
    subtitle: "With your patients' families",
    empty: 'No messages yet. Write to a family.',
  },
  staff: { subtitle: 'Shared by the front desk', empty: 'No messages yet. Write to a family.' },
};

export default function Messages({ navigation }) {
  const { role } = useSession().user;
  const [view, setView] = useParamState('viewId', ['all', 'unread']);
  const unread = view === 'unread';
  const threads = useThreadList({ unread });
  const openPair = useOpenConversation();
  const now = useNow(60_000);
  const filters = [
    { value: 'all', label: 'All' },
    { value: 'unread', label: 'Unread', count: useUnreadCount() },
  ];

  const filter = role !== 'guardian' && (
    <Segments label="Show" options={filters} value={view} onChange={setView} />
  );
  const orphans = threads.orphans?.length > 0 && <OrphanedMessages entries={threads.orphans} />;

  const open = thread =>
    thread.id
      ? navigation.navigate('Conversation', { conversationId: thread.id })
      : openPair(thread);

  return (
    <Screen
      title="Messages"
      subtitle={TEXTS[role].subtitle}
      scroll={false}
      footer={
        <Button icon="edit" label="New message" onPress={() => navigation.navigate('NewMessage')} />
      }>
      <PagedList
        query={threads}
        keyExtractor={thread => thread.key}
        header={
          (filter || orphans) && (
            <>
              {filter}
              {orphans}
            </>
          )
        }
        renderItem={thread => <ThreadRow {...{ thread, role, now }} onPress={() => open(thread)} />}
        empty={
          <EmptyState icon="chat" message={unread ? 'Everything is read.' : TEXTS[role].empty} />
        }
      />
    </Screen>
  );
}
