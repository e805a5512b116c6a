import { threadKey } from '../../../../rules/messages.js';
import { QueryState, Screen } from '../../components/common';
import { ThreadBody } from '../../components/messages/ThreadBody';
import { ThreadFooter } from '../../components/messages/ThreadFooter';
import { useSession } from '../../context/SessionContext';
import { useConversation } from '../../hooks/messages/useConversation';
import { now } from '../../utils/clock';
import { t } from '../../utils/i18n';
import { NEEDS_REPLY, threadLabels } from '../../utils/threadLabels';

export default function Conversation({ navigation, route }) {
  const { viewId, ...which } = route.params;
  const { role } = useSession().user;
  const query = useConversation(which);
  const conversation = query.data;
  if (!conversation) {
    return (
      <Screen title={t('Conversation')}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const moveOn = conversationId =>
    conversationId ? navigation.setParams({ conversationId }) : navigation.goBack();
  const footer = (
    <ThreadFooter conversation={conversation} onMoveOn={viewId === NEEDS_REPLY ? moveOn : null} />
  );
  return (
    <Screen
      key={threadKey(conversation)}
      scroll={false}
      footer={footer}
      {...threadLabels(conversation, role, now())}>
      <ThreadBody conversation={conversation} />
    </Screen>
  );
}
