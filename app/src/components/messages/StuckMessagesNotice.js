import { useNavigation } from '@react-navigation/native';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { useStuckMessages } from '../../hooks/messages/useUnsent';
import { t } from '../../utils/i18n';
import { Button, Notice } from '../common';

// Messages that are no longer tried. Their writer may well think that they have arrived.
export function StuckMessagesNotice() {
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  const stuck = useStuckMessages();
  if (stuck.length === 0) return null;

  // A refused message's thread may be gone, and then only the list shows it.
  const [first] = stuck;
  const isOneThread = stuck.every(({ thread, refusal }) => thread === first.thread && !refusal);
  const show = () =>
    isOneThread ? openConversation(first.to) : navigation.navigate('Messages', { viewId: 'all' });
  const isOne = stuck.length === 1;
  return (
    <Notice
      tone="bad"
      title={t('{{count}} messages were not sent', {
        count: stuck.length,
        defaultValue_one: '1 message was not sent',
      })}>
      <Button
        variant="link"
        label={isOne ? t('Show the message') : t('Show the messages')}
        onPress={show}
        className="-my-2.5 -ml-2 self-start"
      />
    </Notice>
  );
}
