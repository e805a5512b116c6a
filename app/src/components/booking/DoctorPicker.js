import { useState } from 'react';
import { View } from 'react-native';
import { DAYS_AHEAD } from '../../../../rules/booking.js';
import { formatWhen } from '../../../../rules/clinic-time.js';
import { matchesEveryWord } from '../../../../rules/search.js';
import { useNow } from '../../hooks/useNow';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { Avatar, Chip, EmptyState, Icon, SearchField, StatusPill, Text } from '../common';
import { ChoiceCard, ChoiceList } from './ChoiceCard';

const FEW_DOCTORS = 5;

const matches = ({ fullName, specialty, clinic }, search) =>
  matchesEveryWord([fullName, specialty, clinic.name], search);

// Not sorted by next free time, which changes live and would move a card as it is tapped.
const inOrder = (doctors, primaryId) =>
  [...doctors].sort(
    (one, other) =>
      (other.id === primaryId) - (one.id === primaryId) || !one.nextFreeAt - !other.nextFreeAt,
  );

function DoctorChoice({ doctor, isPrimary, ...props }) {
  const { fullName, specialty, clinic, consultTypes, nextFreeAt } = doctor;
  const now = useNow();
  return (
    <ChoiceCard
      left={<Avatar name={fullName} size={48} />}
      title={fullName}
      subtitle={[specialty, clinic.name].filter(Boolean).join('\n')}
      {...props}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {isPrimary ? <StatusPill label="Primary doctor" icon="favorite" /> : null}
        <Text variant="quiet" className="shrink">
          {consultTypes.map(type => TYPE_DISPLAY[type].label).join(' · ')}
        </Text>
      </View>
      <View
        className={`flex-row items-center gap-1.5 rounded-lg px-3 py-2 ${nextFreeAt ? 'bg-good-tint' : 'bg-inset'}`}>
        <Icon name="schedule" size={16} color={nextFreeAt ? 'good' : 'quiet'} />
        <Text variant="label" className={`flex-1 ${nextFreeAt ? 'text-good' : 'text-quiet'}`}>
          {nextFreeAt
            ? `Next free: ${formatWhen(nextFreeAt, clinic.timezone, now)}`
            : `No free times in the next ${DAYS_AHEAD} days`}
        </Text>
      </View>
    </ChoiceCard>
  );
}

export function DoctorPicker({ doctors, primaryId, chosen, onChoose }) {
  const [search, setSearch] = useState('');
  const [clinicId, setClinicId] = useState(null);
  if (doctors.length === 0) {
    const message = 'No doctor takes these bookings yet. Please contact the clinic.';
    return <EmptyState icon="medical-services" message={message} />;
  }

  const clinics = new Map(doctors.map(({ clinic }) => [clinic.id, clinic.name]));
  const shown = inOrder(doctors, primaryId).filter(
    doctor => (!clinicId || doctor.clinicId === clinicId) && matches(doctor, search),
  );
  return (
    <>
      {doctors.length > FEW_DOCTORS ? (
        <SearchField label="Search by name or specialty" value={search} onChange={setSearch} />
      ) : null}
      {doctors.length > FEW_DOCTORS && clinics.size > 1 ? (
        <View role="radiogroup" aria-label="Clinic" className="flex-row flex-wrap gap-2">
          {[[null, 'All clinics'], ...clinics].map(([id, name]) => (
            <Chip
              key={id}
              label={name}
              selected={id === clinicId}
              onPress={() => setClinicId(id)}
            />
          ))}
        </View>
      ) : null}
      {shown.length === 0 ? (
        <EmptyState icon="search" message="No doctor matches. Try fewer words." />
      ) : (
        <ChoiceList label="Doctor">
          {shown.map(doctor => (
            <DoctorChoice
              key={doctor.id}
              doctor={doctor}
              isPrimary={doctor.id === primaryId}
              selected={doctor.id === chosen?.id}
              onPress={() => onChoose(doctor.id)}
            />
          ))}
        </ChoiceList>
      )}
    </>
  );
}
