import { useSession } from '../../context/SessionContext';
import { t } from '../../utils/i18n';
import { PatientList } from '../patients/PatientList';

// A doctor writes to the families of their own patients.
export function PatientChoice({ onPick }) {
  const { user } = useSession();
  return (
    <PatientList
      empty={t('You can write to a family once their child has a visit with you.')}
      onPick={child => onPick({ childId: child.id, doctorId: user.id })}
    />
  );
}
