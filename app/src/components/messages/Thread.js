import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { threadKey } from '../../../../rules/messages.js';
import { useSession } from '../../context/SessionContext';
import { useHistory } from '../../hooks/messages/useHistory';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { useUnsent } from '../../hooks/messages/useUnsent';
import { now } from '../../utils/clock';
import { threadLabels } from '../../utils/threadLabels';
import { Button, EmptyState, Notice, QueryState, Screen } from '../common';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadBar } from './ThreadBar';

function DoctorHasLeft({ conversation: { childId, clinic } }) {
  const open = useOpenConversation();
  return (
    <>
      <Notice message="This doctor is no longer at the practice." />
      {clinic ? (
        <Button
          label="Write to the front desk"
          onPress={() => open({ childId, clinicId: clinic.id })}
        />
      ) : null}
    </>
  );
}

function emptyMessage({ doctor, guardian }, isFamily) {
  if (!isFamily) return `No messages yet. Write to ${guardian.fullName} below.`;
  return doctor
    ? 'No messages yet. Ask a question or send a photo. The front desk does not see this.'
    : 'No messages yet. Ask the front desk about visits or forms.';
}

export function Thread({ conversation }) {
  const { role } = useSession().user;
  const isFamily = role === 'guardian';
  const { query, older } = useHistory(conversation.id);
  const key = threadKey(conversation);
  const entries = useUnsent();
  const waiting = useMemo(() => entries.filter(entry => entry.thread === key), [entries, key]);
  const hasRows = waiting.length > 0 || query.data?.newestFirst.length > 0;
  const isLate = waiting.some(entry => entry.isLate);
  const empty = <EmptyState icon="chat" message={emptyMessage(conversation, isFamily)} />;

  const footer = (
    <>
      {isLate ? (
        <Notice
          role="alert"
          tone="caution"
          message={isFamily ? 'Not delivered yet. Call if urgent.' : 'Not delivered yet.'}
          className="py-2"
        />
      ) : null}
      {conversation.open === false ? (
        <DoctorHasLeft conversation={conversation} />
      ) : (
        <Composer conversation={conversation} />
      )}
    </>
  );

  return (
    <Screen scroll={false} footer={footer} {...threadLabels(conversation, role, now())}>
      <ThreadBar conversation={conversation} />
      {hasRows ? (
        <MessageList {...{ conversation, older, waiting }} history={query.data} />
      ) : (
        <ScrollView tabIndex={0} contentContainerClassName="grow justify-center">
          {conversation.lastSeq ? <QueryState query={query}>{() => empty}</QueryState> : empty}
        </ScrollView>
      )}
    </Screen>
  );
}
