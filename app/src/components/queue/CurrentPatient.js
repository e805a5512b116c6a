import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Button, Card } from '../common';
import { JoinButton } from '../visits/JoinButton';
import { StepButton } from '../visits/StepButton';
import { VisitSummary } from './VisitSummary';

export function CurrentPatient({ entry }) {
  const navigation = useNavigation();
  const visit = entry.appointment;
  const { id: appointmentId, childId } = visit;
  const pill = { pill: true, variant: 'secondary', className: 'grow' };

  return (
    <Card
      title="With you now"
      role="group"
      aria-label="With you now"
      className="border-2 border-brand">
      <View className="flex-row items-center gap-3">
        <Avatar name={visit.child.fullName} size={52} />
        <VisitSummary visit={visit} entry={entry} note={visit.reason} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {visit.roomOpen ? <JoinButton visit={visit} {...pill} /> : null}
        <Button
          label="Chart"
          icon="folder-shared"
          onPress={() => navigation.navigate('PatientChart', { childId })}
          {...pill}
        />
        <Button
          label="Add note"
          icon="note-add"
          onPress={() => navigation.navigate('NoteEditor', { childId, appointmentId })}
          {...pill}
        />
        <StepButton visit={visit} action="return" {...pill} />
      </View>
      <StepButton visit={visit} action="complete" variant="main" />
    </Card>
  );
}
