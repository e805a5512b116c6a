import { ScrollView } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useHistory } from '../../hooks/messages/useHistory';
import { useUnsentIn } from '../../hooks/messages/useUnsent';
import { t } from '../../utils/i18n';
import { EmptyState, QueryState } from '../common';
import { FamilyNotices } from './FamilyNotices';
import { MessageList } from './MessageList';
import { ThreadBar } from './ThreadBar';

function emptyMessage({ doctor, guardian }, isFamily) {
  if (!isFamily)
    return t('No messages yet. Write to {{guardian}} below.', { guardian: guardian.fullName });
  return doctor
    ? t(
        'No messages yet. Ask a question or send a photo. The front desk sees only what the doctor passes on.',
      )
    : t('No messages yet. Ask the front desk about visits or forms.');
}

export function ThreadBody({ conversation }) {
  const isFamily = useSession().user.role === 'guardian';
  const { query, older } = useHistory(conversation.id);
  const waiting = useUnsentIn(conversation);
  const hasRows = waiting.length > 0 || query.data?.newestFirst.length > 0;
  const empty = <EmptyState icon="chat" message={emptyMessage(conversation, isFamily)} />;

  return (
    <>
      <ThreadBar conversation={conversation} />
      {isFamily ? <FamilyNotices conversation={conversation} /> : null}
      {hasRows ? (
        <MessageList {...{ conversation, older, waiting }} history={query.data} />
      ) : (
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center">
          {conversation.lastSeq ? <QueryState query={query}>{() => empty}</QueryState> : empty}
        </ScrollView>
      )}
    </>
  );
}
