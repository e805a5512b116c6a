import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { StartConsultButton } from '../calls/StartConsultButton';
import { Button, EmergencyLine, PhoneLink } from '../common';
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

// The shortcuts above a conversation's messages, which differ by role.
export function ThreadBar({ conversation }) {
  const { role } = useSession().user;
  return (
    <View className="border-b border-line px-5">
      {role === 'guardian' ? (
        <EmergencyLine phone={conversation.clinic?.phone} className="min-h-8" />
      ) : null}
      {conversation.familyOnApp === false ? (
        <NotOnAppNotice
          message="They will not see a message. Please phone them."
          className="mt-2"
        />
      ) : null}
      {role === 'doctor' ? <DoctorActions conversation={conversation} /> : null}
      {role === 'staff' ? <PhoneLink phone={conversation.guardian.phone} /> : null}
    </View>
  );
}
