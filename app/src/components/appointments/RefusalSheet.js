import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { Button, PhoneLink, Sheet, Text } from '../common';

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
      title={isForTheDesk ? 'Ask the front desk' : 'Not yet'}
      onClose={onClose}
      footer={
        isForTheDesk ? (
          <Button label="Message the front desk" icon="chat" onPress={messageDesk} />
        ) : null
      }>
      <Text>{phone ? refusal.message.replace(phone, 'the clinic') : refusal.message}</Text>
      {isForTheDesk ? <PhoneLink phone={phone} /> : null}
    </Sheet>
  );
}
