import { View } from 'react-native';
import { useFamilyClinics } from '../../hooks/clinics/useClinics';
import { useClosedClinics } from '../../hooks/clinics/useClosedClinics';
import { t } from '../../utils/i18n';
import { ClosedNotice } from '../clinics/ClosedNotice';
import { Card, PhoneLink, Text } from '../common';

// More than these would push the visits off the screen.
const MAX_NOTICES = 2;

export const ClosedClinics = () =>
  useClosedClinics(useFamilyClinics())
    .slice(0, MAX_NOTICES)
    .map(clinic => <ClosedNotice key={clinic.id} clinic={clinic} />);

function PhoneRow({ label, phone, variant }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant={variant} className="shrink">
        {label}
      </Text>
      <PhoneLink phone={phone} />
    </View>
  );
}

export function ClinicPhones() {
  const all = useFamilyClinics();
  // A closed clinic's notice gives its after-hours number already.
  const withNotice = useClosedClinics(all)
    .slice(0, MAX_NOTICES)
    .map(({ id }) => id);
  const clinics = all.filter(({ phone, afterHoursPhone }) => phone || afterHoursPhone);
  if (clinics.length === 0) return null;
  return (
    <Card className="gap-0 py-2">
      {clinics.map(({ id, name, phone, afterHoursPhone }) => (
        <View key={id}>
          <PhoneRow variant="label" label={name} phone={phone} />
          {afterHoursPhone && !withNotice.includes(id) ? (
            <PhoneRow variant="quiet" label={t('After hours')} phone={afterHoursPhone} />
          ) : null}
        </View>
      ))}
    </Card>
  );
}
