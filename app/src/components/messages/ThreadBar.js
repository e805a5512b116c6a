import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { isCovering } from '../../utils/threadLabels';
import { StartConsultButton } from '../calls/StartConsultButton';
import { Button, EmergencyLine, PhoneLink, Text } from '../common';
import { NotOnAppNotice } from '../notices/NotOnAppNotice';

function DoctorActions({ conversation }) {
  const navigation = useNavigation();
  const openChart = () => navigation.navigate('PatientChart', { childId: conversation.childId });
  return (
    <View className="flex-row flex-wrap gap-2 py-2">
      <StartConsultButton conversation={conversation} />
      <Button pill variant="secondary" icon="description" label="Chart" onPress={openChart} />
    </View>
  );
}

function GuardianPhones({ conversation: { guardian, guardians = [guardian] } }) {
  return (
    <View className="flex-row flex-wrap gap-x-5">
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

function Shortcuts({ conversation }) {
  const { user } = useSession();
  if (user.role === 'guardian') {
    return <EmergencyLine phone={conversation.clinic?.phone} className="min-h-8" />;
  }
  if (user.role === 'staff') return <GuardianPhones conversation={conversation} />;
  if (!isCovering(conversation, user)) return <DoctorActions conversation={conversation} />;
  return (
    <>
      <Text variant="caption" className="pt-2">
        You are covering for {conversation.doctor.fullName}. Replies carry your own name.
      </Text>
      <GuardianPhones conversation={conversation} />
    </>
  );
}

// The shortcuts above a conversation's messages, which differ by role.
export function ThreadBar({ conversation }) {
  return (
    <View className="border-b border-line px-5">
      {conversation.familyOnApp === false ? (
        <NotOnAppNotice
          message="They will not see a message. Please phone them."
          className="mt-2"
        />
      ) : null}
      <Shortcuts conversation={conversation} />
    </View>
  );
}
