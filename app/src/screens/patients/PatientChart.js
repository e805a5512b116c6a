import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button, EmptyState, Notice, Screen, Segments } from '../../components/common';
import { usableData } from '../../components/common/QueryState';
import { FollowUpButton, OpenFollowUps } from '../../components/followUps/FollowUpSheet';
import { ChartAppointments } from '../../components/patients/ChartAppointments';
import { UnsavedNotes } from '../../components/patients/UnsavedNotes';
import { ChildCard } from '../../components/records/ChildCard';
import { RecordList } from '../../components/records/RecordList';
import { useSession } from '../../context/SessionContext';
import { useChild } from '../../hooks/children/useChildren';
import { useOpenConversation } from '../../hooks/messages/useOpenConversation';
import { useNoteDrafts } from '../../hooks/records/useNoteDraft';
import { useRecords } from '../../hooks/records/useRecords';
import { useParamState } from '../../hooks/useParamState';
import { isGoneOrForbidden } from '../../utils/errors';
import { t } from '../../utils/i18n';

const sections = () => [
  { value: 'records', label: t('Records') },
  { value: 'visits', label: t('Visits') },
];

// `patient` is the child, if this doctor may write in the chart.
function Profile({ childId, patient }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const openConversation = useOpenConversation();
  return (
    <ChildCard childId={childId} withCareFacts>
      <View className="flex-row flex-wrap gap-2">
        <Button
          pill
          variant="secondary"
          icon="chat"
          label={t('Message the family')}
          onPress={() => openConversation({ childId, doctorId: user.id })}
          className="grow"
        />
        <Button
          pill
          variant="secondary"
          icon="people"
          label={t('Guardians')}
          onPress={() => navigation.navigate('WhoHasAccess', { childId })}
          className="grow"
        />
        {patient ? <FollowUpButton child={patient} className="grow" /> : null}
      </View>
      {patient ? <OpenFollowUps child={patient} /> : null}
    </ChildCard>
  );
}

export default function PatientChart({ route, navigation }) {
  const { childId } = route.params;
  const child = usableData(useChild(childId));
  const records = useRecords(childId);
  const drafts = useNoteDrafts().filter(draft => draft.childId === childId);
  const [section, setSection] = useParamState('viewId', ['records', 'visits']);
  const frame = { title: t('Patient chart'), subtitle: child?.fullName };

  if (child && records.error?.status === 403) {
    return (
      <Screen {...frame}>
        <Profile childId={childId} />
        <Notice
          icon="lock"
          title={t('The records are not open to you yet.')}
          message={t(
            'They open as soon as this child has a visit with you, booked or started from your conversation.',
          )}
        />
      </Screen>
    );
  }

  const header = (
    <>
      <Profile childId={childId} patient={child} />
      <UnsavedNotes drafts={drafts} />
      <Segments
        label={t('Part of the chart')}
        options={sections()}
        value={section}
        onChange={setSection}
      />
    </>
  );
  const mayWrite =
    !isGoneOrForbidden(records.error) && (!records.isLoading || records.failureCount);
  const addNote = (
    <Button
      icon="edit-note"
      label={t('Add note')}
      onPress={() => navigation.navigate('NoteEditor', { childId })}
    />
  );

  return (
    <Screen {...frame} scroll={false} footer={mayWrite ? addNote : null}>
      {section === 'records' ? (
        <RecordList
          childId={childId}
          header={header}
          empty={
            <EmptyState icon="folder-open" message={t('No records yet. Add the first note.')} />
          }
        />
      ) : (
        <ChartAppointments childId={childId} header={header} />
      )}
    </Screen>
  );
}
