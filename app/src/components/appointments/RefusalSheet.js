import { isMessage } from '../../../../rules/text.js';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { t } from '../../utils/i18n';
import { Button, PhoneLink, Sheet, Text } from '../common';

// `refusal` is from the app's own rules, or from the server, which has already worded it.
export function RefusalSheet({ appointment, refusal, onClose }) {
  const openConversation = useOpenConversation();
  const { id: clinicId, phone } = appointment.clinic;
  const isForTheDesk = refusal.code === 'staff_only';

  function messageDesk() {
    onClose();
    openConversation({ childId: appointment.childId, clinicId });
  }

  return (
    <Sheet
      title={isForTheDesk ? t('Ask the front desk') : t('Not yet')}
      onClose={onClose}
      footer={
        isForTheDesk ? (
          <Button label={t('Message the front desk')} icon="chat" onPress={messageDesk} />
        ) : null
      }>
      <Text>{isMessage(refusal.message) ? t(refusal.message) : refusal.message}</Text>
      {isForTheDesk ? <PhoneLink phone={phone} /> : null}
    </Sheet>
  );
}
