import { useManagedDoctors } from '../../hooks/booking/useDoctors';
import { useParamState } from '../../hooks/useParamState';
import { t } from '../../utils/i18n';
import { Card, EmptyState, QueryState, Text } from '../common';
import { ChoiceField } from '../inputs';

function Choice({ doctors, label, children }) {
  const ids = doctors.map(({ id }) => id);
  const [doctorId, setDoctorId] = useParamState('whoseId', ids.length === 1 ? ids : [null, ...ids]);
  const doctor = doctors.find(({ id }) => id === doctorId);
  return (
    <>
      {doctors.length === 1 ? (
        <Text variant="heading" className="px-1">
          {doctor.fullName}
        </Text>
      ) : (
        <Card>
          <ChoiceField
            label={label}
            options={doctors.map(({ id, fullName }) => ({ value: id, label: fullName }))}
            value={doctorId}
            onChange={setDoctorId}
          />
        </Card>
      )}
      {doctor ? children(doctor) : null}
    </>
  );
}

// Lets the desk or an admin pick among several doctors, and renders `children(doctor)` below.
export function DoctorChoice(props) {
  const empty = (
    <EmptyState
      icon="medical-services"
      message={t('There are no doctors yet. An admin adds them under Staff.')}
    />
  );
  return (
    <QueryState query={useManagedDoctors()} empty={empty}>
      {doctors => <Choice doctors={doctors} {...props} />}
    </QueryState>
  );
}
