import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useConversation } from '../../hooks/messages/useConversation';
import { now } from '../../utils/clock';
import { t } from '../../utils/i18n';
import { threadLabels } from '../../utils/threadLabels';
import { EmptyState, QueryState, Screen, Text } from '../common';
import { ThreadBody } from './ThreadBody';
import { ThreadFooter } from './ThreadFooter';

function ThreadPane({ conversation }) {
  const { title, subtitle } = threadLabels(conversation, useSession().user.role, now());
  return (
    <>
      <View className="px-5 pt-4">
        <Text variant="heading" className="font-bold text-lg">
          {title}
        </Text>
        <Text variant="quiet">{subtitle}</Text>
      </View>
      <ThreadBody conversation={conversation} />
    </>
  );
}

// The Messages tab at desk width: the `list` and its `action`, beside the open thread.
export function SideBySide({ list, action, conversationId, onMoveOn, ...header }) {
  const query = useConversation({ conversationId });
  const conversation = query.data;
  const placeholder = conversationId ? (
    <QueryState query={query} />
  ) : (
    <EmptyState icon="forum" message={t('Choose a conversation.')} />
  );
  const footer = (
    <View className="flex-row items-end gap-10">
      <View className="w-[340px]">{action}</View>
      <View className="flex-1 gap-2">
        {conversation ? (
          <ThreadFooter key={conversationId} {...{ conversation, onMoveOn }} />
        ) : null}
      </View>
    </View>
  );

  return (
    <Screen wide scroll={false} footer={footer} className="flex-row" {...header}>
      <View className="w-[380px] border-r border-line">{list}</View>
      <View className={`flex-1 ${conversation ? '' : 'justify-center'}`}>
        {conversation ? (
          <ThreadPane key={conversationId} conversation={conversation} />
        ) : (
          placeholder
        )}
      </View>
    </Screen>
  );
}
