import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { DAYS_AHEAD } from '../../../../rules/booking.js';
import { matchesEveryWord } from '../../../../rules/search.js';
import { useSession } from '../../context/SessionContext';
import { useDoctorsFor } from '../../hooks/booking/useDoctors';
import { useNow } from '../../hooks/useNow';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { formatWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { siteOf, sitesOf, worksAt } from '../../utils/sites';
import { Avatar, Chip, EmptyState, Icon, StatusPill, Text } from '../common';
import { SearchField } from '../inputs';
import { ChoiceCard, ChoiceList } from './ChoiceCard';
import { FirstAvailable } from './FirstAvailable';

const FEW_DOCTORS = 5;

const siteNames = doctor => sitesOf(doctor).map(({ name }) => name);

const matches = (doctor, search) =>
  matchesEveryWord([doctor.fullName, doctor.specialty, ...siteNames(doctor)], search);

// Not sorted by next free time, which changes live and would move a card as it is tapped.
const inOrder = (doctors, primaryId) =>
  [...doctors].sort(
    (one, other) =>
      (other.id === primaryId) - (one.id === primaryId) || !one.nextFreeAt - !other.nextFreeAt,
  );

function nextFreeText(doctor, now) {
  if (!doctor) return t('Looking for the next free time');
  if (!doctor.nextFreeAt) return t('No free times in the next {{days}} days', { days: DAYS_AHEAD });
  const { timezone } = siteOf(doctor, doctor.nextFreeClinicId);
  return t('Next free: {{when}}', { when: formatWhen(doctor.nextFreeAt, timezone, now) });
}

// `fitting` is the doctor with the next free time that fits the search, once that is known.
function DoctorChoice({ doctor, fitting, isPrimary, ...props }) {
  const { fullName, specialty, consultTypes } = doctor;
  const nextFreeAt = fitting?.nextFreeAt;
  const now = useNow();
  return (
    <ChoiceCard
      left={<Avatar name={fullName} size={48} />}
      title={fullName}
      subtitle={[specialty, siteNames(doctor).join(' · ')].filter(Boolean).join('\n')}
      {...props}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {isPrimary ? <StatusPill label={t('Primary doctor')} icon="favorite" /> : null}
        <Text variant="quiet" className="shrink">
          {consultTypes.map(type => TYPE_DISPLAY[type].label).join(' · ')}
        </Text>
      </View>
      <View
        className={`flex-row items-center gap-1.5 rounded-lg px-3 py-2 ${nextFreeAt ? 'bg-good-tint' : 'bg-inset'}`}>
        <Icon name="schedule" size={16} color={nextFreeAt ? 'good' : 'quiet'} />
        <Text variant="label" className={`flex-1 ${nextFreeAt ? 'text-good' : 'text-quiet'}`}>
          {nextFreeText(fitting, now)}
        </Text>
      </View>
    </ChoiceCard>
  );
}

// `firstAvailable` are that card's props.
export function DoctorPicker({ doctors, chosen, onChoose, firstAvailable }) {
  const { user } = useSession();
  const { primaryId, purpose, count } = firstAvailable ?? {};
  const clinics = new Map(doctors.flatMap(sitesOf).map(({ id, name }) => [id, name]));
  const choosesClinic = clinics.size > 1 && (doctors.length > FEW_DOCTORS || user.role === 'staff');
  const [search, setSearch] = useState('');
  // A desk books at its own clinic unless it says otherwise.
  const [clinicId, setClinicId] = useState(
    choosesClinic && clinics.has(user.clinicId) ? user.clinicId : null,
  );
  const filtered = useDoctorsFor({ purpose, clinicId, count });
  const fitting = filtered.isEnabled ? filtered.data : doctors;
  // A few cards fill the screen, so they show before the rest are drawn.
  const drawn = useDeferredValue(Infinity, FEW_DOCTORS);
  if (doctors.length === 0) {
    const message = t('No doctor takes these bookings yet. Please contact the clinic.');
    return <EmptyState icon="medical-services" message={message} />;
  }

  const shown = inOrder(doctors, primaryId).filter(
    doctor => (!clinicId || worksAt(doctor, clinicId)) && matches(doctor, search),
  );
  return (
    <>
      {choosesClinic ? (
        <View role="radiogroup" aria-label={t('Clinic')} className="flex-row flex-wrap gap-2">
          {[[null, t('All clinics')], ...clinics].map(([id, name]) => (
            <Chip
              key={id}
              label={name}
              selected={id === clinicId}
              onPress={() => setClinicId(id)}
            />
          ))}
        </View>
      ) : null}
      {firstAvailable ? (
        <>
          <FirstAvailable {...firstAvailable} {...{ doctors, clinicId }} />
          <Text variant="heading" className="px-1">
            {t('Or choose a doctor')}
          </Text>
        </>
      ) : null}
      {doctors.length > FEW_DOCTORS ? (
        <SearchField label={t('Search by name or specialty')} value={search} onChange={setSearch} />
      ) : null}
      {shown.length === 0 ? (
        <EmptyState icon="search" message={t('No doctor matches. Try fewer words.')} />
      ) : (
        <ChoiceList label={t('Doctor')}>
          {shown.slice(0, drawn).map(doctor => (
            <DoctorChoice
              key={doctor.id}
              doctor={doctor}
              fitting={fitting?.find(({ id }) => id === doctor.id)}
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
