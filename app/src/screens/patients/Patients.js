import { Screen } from '../../components/common';
import { NotesDue } from '../../components/patients/NotesDue';
import { PatientList } from '../../components/patients/PatientList';
import { UnsavedNotes } from '../../components/patients/UnsavedNotes';
import { useNoteDrafts } from '../../hooks/records/useNoteDraft';
import { notesDueQuery } from '../../hooks/records/useNotesDue';
import { patientsQuery } from '../../hooks/records/useRecords';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { t } from '../../utils/i18n';

export const firstQueries = () => [notesDueQuery, patientsQuery('')];

export default function Patients({ navigation }) {
  return (
    <Screen
      title={t('Patients')}
      subtitle={t('Children who have a visit with you')}
      wide
      scroll={false}>
      <PatientList
        above={<UnsavedNotes drafts={useNoteDrafts()} />}
        untilSearch={<NotesDue />}
        columns={useDeskWidth() ? 2 : 1}
        empty={t('No patients yet. A child shows here once a visit with you is booked.')}
        onPick={child => navigation.navigate('PatientChart', { childId: child.id })}
      />
    </Screen>
  );
}
