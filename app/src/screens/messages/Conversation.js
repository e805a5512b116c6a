import { threadKey } from '../../../../rules/messages.js';
import { QueryState, Screen } from '../../components/common';
import { Thread } from '../../components/messages/Thread';
import { useConversation } from '../../hooks/messages/useConversation';
import { isGoneOrForbidden } from '../../utils/errors';

export default function Conversation({ route }) {
  const query = useConversation(route.params);
  if (query.data && !isGoneOrForbidden(query.error)) {
    return <Thread key={threadKey(query.data)} conversation={query.data} />;
  }
  return (
    <Screen title="Conversation">
      <QueryState query={query} />
    </Screen>
  );
}
