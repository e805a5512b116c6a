import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useClinics } from '../../hooks/clinics/useClinics';
import { useClosedClinic } from '../../hooks/clinics/useClosedClinics';
import { t } from '../../utils/i18n';
import { isCovering } from '../../utils/threadLabels';
import { StartConsultButton } from '../calls/StartConsultButton';
import { GuardianLanguages } from '../children/GuardianLanguages';
import { Button, EmergencyLine, PhoneLink, Text } from '../common';
import { NotOnAppNotice } from '../notices/NotOnAppNotice';
import { PassOn } from './PassOn';
import { ThreadCareFacts } from './ThreadCareFacts';

function DoctorActions({ conversation }) {
  const navigation = useNavigation();
  const openChart = () => navigation.navigate('PatientChart', { childId: conversation.childId });
  return (
    <>
      <StartConsultButton conversation={conversation} />
      <Button pill variant="secondary" icon="description" label={t('Chart')} onPress={openChart} />
    </>
  );
}

function GuardianPhones({ conversation: { guardian, guardians = [guardian] } }) {
  return (
    <View className="max-w-full grow flex-row flex-wrap gap-x-5">
      {guardians
        .filter(({ phone }) => phone)
        .map(({ id, fullName, phone }) => (
          <View key={id} className="max-w-full flex-row flex-wrap items-center gap-x-2">
            {guardians.length > 1 ? (
              <Text variant="caption" className="shrink">
                {fullName}
              </Text>
            ) : null}
            <PhoneLink phone={phone} />
          </View>
        ))}
    </View>
  );
}

// While the clinic is closed, the notice under this bar gives the after-hours number.
function ClinicNumbers({ clinic }) {
  const afterHoursPhone = useClinics().data?.find(({ id }) => id === clinic?.id)?.afterHoursPhone;
  const isClosed = Boolean(useClosedClinic(clinic?.id));
  return (
    <>
      <EmergencyLine phone={clinic?.phone} className="min-h-8" />
      {afterHoursPhone && !isClosed ? (
        <View className="flex-row flex-wrap items-center justify-center gap-x-2">
          <Text variant="caption">{t('After hours:')}</Text>
          <PhoneLink phone={afterHoursPhone} />
        </View>
      ) : null}
    </>
  );
}

function Shortcuts({ conversation }) {
  const { user } = useSession();
  if (user.role === 'guardian') return <ClinicNumbers clinic={conversation.clinic} />;
  const Actions = conversation.doctorId === user.id ? DoctorActions : GuardianPhones;
  return (
    <>
      {user.role === 'doctor' ? <ThreadCareFacts facts={conversation.careFacts} /> : null}
      {isCovering(conversation, user) ? (
        <Text variant="caption" className="pt-2">
          {t('You are covering for {{doctor}}. Replies show your name.', {
            doctor: conversation.doctor.fullName,
          })}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap items-center gap-2 py-2">
        <Actions conversation={conversation} />
        <PassOn conversation={conversation} />
        <GuardianLanguages guardians={conversation.guardians ?? []} />
      </View>
    </>
  );
}

// The shortcuts above a conversation's messages, which differ by role. They scroll, so that long
// lists or large text leave room for the messages.
export function ThreadBar({ conversation }) {
  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      className="max-h-[45%] shrink-0 grow-0 border-b border-line"
      contentContainerClassName="px-5">
      {conversation.familyOnApp === false ? (
        <NotOnAppNotice
          message={t('They will not see a message. Please call them.')}
          className="mt-2"
        />
      ) : null}
      <Shortcuts conversation={conversation} />
    </ScrollView>
  );
}
