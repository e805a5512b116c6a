import { Screen } from '../../components/common';
import { PatientList } from '../../components/patients/PatientList';
import { useDeskWidth } from '../../hooks/useDeskWidth';

export default function Patients({ navigation }) {
  return (
    <Screen title="Patients" subtitle="Children with a visit to you" wide scroll={false}>
      <PatientList
        columns={useDeskWidth() ? 2 : 1}
        empty="No patients yet. A child shows here once a visit with you is booked."
        onPick={child => navigation.navigate('PatientChart', { childId: child.id })}
      />
    </Screen>
  );
}
