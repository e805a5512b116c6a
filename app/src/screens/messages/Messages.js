import { msg } from '../../../../rules/text.js';
import { Button, Screen } from '../../components/common';
import { SideBySide } from '../../components/messages/SideBySide';
import { ThreadList, viewIdsOf } from '../../components/messages/ThreadList';
import { useSession } from '../../context/SessionContext';
import { ownNeedsReplyQuery } from '../../hooks/messages/useInbox';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { useParamState } from '../../hooks/useParamState';
import { t } from '../../utils/i18n';
import { NEEDS_REPLY } from '../../utils/threadLabels';

const SUBTITLES = {
  guardian: msg('Doctors and the front desk'),
  doctor: msg("With your patients' families"),
  staff: msg('Shared by the front desk'),
};

export const firstQueries = ({ role }) => (role === 'guardian' ? [] : [ownNeedsReplyQuery]);

export default function Messages({ navigation, route }) {
  const { role } = useSession().user;
  const isWide = useDeskWidth();
  const [viewId, setViewId] = useParamState('viewId', viewIdsOf(role));
  const openPair = useOpenConversation();
  const openId = isWide ? route.params?.conversationId : undefined;
  const showBeside = conversationId => navigation.setParams({ conversationId });

  function open(thread) {
    if (!thread.id) return openPair(thread);
    if (isWide) return showBeside(thread.id);
    const params = viewId === NEEDS_REPLY && thread.waitingSince ? { viewId } : {};
    navigation.navigate('Conversation', { conversationId: thread.id, ...params });
  }

  const header = { title: t('Messages'), subtitle: t(SUBTITLES[role]) };
  const list = <ThreadList {...{ viewId, openId }} onChooseView={setViewId} onOpen={open} />;
  const action = (
    <Button
      icon="edit"
      label={t('New message')}
      onPress={() => navigation.navigate('NewMessage')}
    />
  );

  return isWide ? (
    <SideBySide
      {...{ ...header, list, action }}
      conversationId={openId}
      onMoveOn={viewId === NEEDS_REPLY ? showBeside : null}
    />
  ) : (
    <Screen scroll={false} footer={action} {...header}>
      {list}
    </Screen>
  );
}
