import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { useCallsToMake, useTickOffCall } from '../../hooks/notices/useCallsToMake';
import { t } from '../../utils/i18n';
import { GuardianLanguages } from '../children/GuardianLanguages';
import { InterpreterPill } from '../children/InterpreterPill';
import { Button, EmptyState, Notice, Sheet, Text } from '../common';
import { GuardianContacts } from '../guardians/GuardianContacts';
import { HeldRows } from '../lists/HeldRow';

function CallToMake({ call: { id, say, translations, appointment }, onOpen }) {
  const tickOff = useTickOffCall();
  const { fullName } = appointment.child;
  return (
    <View className="gap-1 border-t border-line py-3">
      <Text variant="strong">{fullName}</Text>
      <GuardianContacts of={appointment} />
      <GuardianLanguages guardians={appointment.guardians} />
      <InterpreterPill language={appointment.interpreterLanguage} />
      <Text className="rounded-lg bg-inset p-3">{say}</Text>
      {translations.map(translation => (
        <Text
          key={translation.language}
          lang={translation.language}
          className="rounded-lg bg-inset p-3">
          {translation.say}
        </Text>
      ))}
      <View className="flex-row flex-wrap gap-2 pt-2">
        <Button
          pill
          icon="check"
          label={t('Told them')}
          aria-label={t('Told them: {{name}}', { name: fullName })}
          busy={tickOff.busy}
          onPress={() => tickOff.run(id)}
        />
        <Button
          pill
          variant="secondary"
          label={t('Open the visit')}
          aria-label={t('Open the visit: {{name}}', { name: fullName })}
          onPress={() => onOpen(appointment.id)}
        />
      </View>
    </View>
  );
}

// The desk's "To phone" list: a line that counts the calls, and opens them in a sheet.
export function CallsToMake() {
  const navigation = useNavigation();
  const calls = useCallsToMake().data ?? [];
  const { rows, hold } = useHeldList(calls);
  const [isOpen, setOpen] = useState(false);

  function openAppointment(appointmentId) {
    setOpen(false);
    navigation.navigate('AppointmentDetail', { appointmentId });
  }

  return (
    <>
      {calls.length > 0 ? (
        <Notice
          tone="caution"
          icon="phone-in-talk"
          title={t('{{count}} changes to visits have not reached their families.', {
            count: calls.length,
            defaultValue_one: '1 change to a visit has not reached its family.',
          })}>
          <Button
            variant="link"
            label={t('To call')}
            className="self-start px-0"
            onPress={() => setOpen(true)}
          />
        </Notice>
      ) : null}
      <Sheet visible={isOpen} title={t('To call')} onClose={() => setOpen(false)}>
        {rows.length > 0 ? (
          <View role="list" {...hold.props}>
            <HeldRows rows={rows} role="listitem">
              {call => <CallToMake call={call} onOpen={openAppointment} />}
            </HeldRows>
          </View>
        ) : (
          <EmptyState icon="check" tone="good" message={t('Every family has been told.')} />
        )}
      </Sheet>
    </>
  );
}
