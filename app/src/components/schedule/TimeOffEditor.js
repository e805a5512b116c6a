import { useSession } from '../../context/SessionContext';
import { useClinics } from '../../hooks/clinics/useClinics';
import { t } from '../../utils/i18n';
import { BlockedDates } from './BlockedDates';
import { Closures } from './Closures';
import { DoctorChoice } from './DoctorChoice';

// Any doctor's blocked dates, and the closures of a desk's own clinic or of an admin's all.
export function TimeOffEditor() {
  const { role, clinicId } = useSession().user;
  const clinics = (useClinics().data ?? []).filter(({ id }) => role === 'admin' || id === clinicId);
  return (
    <>
      <DoctorChoice label={t('Who is away?')}>
        {doctor => (
          <BlockedDates key={doctor.id} doctor={doctor} timezone={doctor.clinic.timezone} />
        )}
      </DoctorChoice>
      {clinics.map(clinic => (
        <Closures key={clinic.id} clinic={clinic} />
      ))}
    </>
  );
}
