import { useState } from 'react';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useAskAnotherDoctor } from '../../hooks/messages/useAskAnotherDoctor';
import { useRecipients } from '../../hooks/messages/useInbox';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { t } from '../../utils/i18n';
import { Button, Notice, Sheet } from '../common';
import { Recipient } from './RecipientList';

export function DoctorHasLeft({ conversation }) {
  const { childId, clinic, waitingSince } = conversation;
  const isFamily = useSession().user.role === 'guardian';
  const open = useOpenConversation();
  const askAnotherDoctor = useAskAnotherDoctor(conversation);
  const [choosing, setChoosing] = useState(false);
  const doctors = (useRecipients().data ?? []).filter(
    one => one.childId === childId && one.doctorId && one.doctorId !== conversation.doctorId,
  );
  if (!isFamily) return <Notice message={t('This doctor is no longer at the practice.')} />;

  function choose(recipient) {
    setChoosing(false);
    askAnotherDoctor(recipient);
  }

  return (
    <>
      <Notice
        tone={waitingSince ? 'caution' : 'note'}
        message={
          waitingSince
            ? t('This doctor is no longer at the practice, and did not answer your last message.')
            : t('This doctor is no longer at the practice.')
        }
      />
      {doctors.length > 0 ? (
        <Button label={t('Write to another doctor')} onPress={() => setChoosing(true)} />
      ) : null}
      {clinic ? (
        <Button
          variant={doctors.length > 0 ? 'secondary' : 'main'}
          label={t('Write to the front desk')}
          onPress={() => open({ childId, clinicId: clinic.id })}
        />
      ) : null}
      <Sheet
        visible={choosing}
        title={t('Write to another doctor')}
        onClose={() => setChoosing(false)}>
        <View className="-mx-4">
          {doctors.map(one => (
            <Recipient key={one.doctorId} recipient={one} onPress={() => choose(one)} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
