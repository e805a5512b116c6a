import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { t } from '../../utils/i18n';
import { Button, PhoneLink, Sheet, Text } from '../common';

// As stored, or as the server formats it. It is shown below the message, as a link.
const PHONE_NUMBER = /\+\d[\d ]+\d(;ext=\d+| ext\. \d+)?/;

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
      <Text>{refusal.message.replace(PHONE_NUMBER, 'the clinic')}</Text>
      {isForTheDesk ? <PhoneLink phone={phone} /> : null}
    </Sheet>
  );
}
