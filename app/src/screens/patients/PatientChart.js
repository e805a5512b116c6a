import { Button, EmptyState, Screen, Segments } from '../../components/common';
import { ChartAppointments } from '../../components/patients/ChartAppointments';
import { ChildCard } from '../../components/records/ChildCard';
import { RecordList } from '../../components/records/RecordList';
import { useSession } from '../../context/SessionContext';
import { useChild } from '../../hooks/children/useChildren';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { useParamState } from '../../hooks/useParamState';

const SECTIONS = [
  { value: 'records', label: 'Records' },
  { value: 'visits', label: 'Visits' },
];

export default function PatientChart({ route, navigation }) {
  const { childId } = route.params;
  const { user } = useSession();
  const child = useChild(childId).data;
  const openConversation = useOpenConversation();
  const [section, setSection] = useParamState('viewId', ['records', 'visits']);
  const addNote = () => navigation.navigate('NoteEditor', { childId });

  const header = (
    <>
      <ChildCard childId={childId} withAllergies>
        <Button
          pill
          variant="secondary"
          icon="chat"
          label="Message the family"
          onPress={() => openConversation({ childId, doctorId: user.id })}
        />
      </ChildCard>
      <Segments
        label="Part of the chart"
        options={SECTIONS}
        value={section}
        onChange={setSection}
      />
    </>
  );

  return (
    <Screen
      title="Patient chart"
      subtitle={child?.fullName}
      scroll={false}
      footer={<Button icon="edit-note" label="Add note" onPress={addNote} />}>
      {section === 'records' ? (
        <RecordList
          childId={childId}
          header={header}
          empty={<EmptyState icon="folder-open" message="No records yet. Add the first note." />}
        />
      ) : (
        <ChartAppointments childId={childId} header={header} />
      )}
    </Screen>
  );
}
