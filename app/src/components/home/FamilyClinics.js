import { View } from 'react-native';
import { useFamilyClinics } from '../../hooks/clinics/useClinics';
import { useClosedClinics } from '../../hooks/clinics/useClosedClinics';
import { ClosedNotice } from '../clinics/ClosedNotice';
import { Card, PhoneLink, Text } from '../common';

// More than these would push the visits off the screen.
const MAX_NOTICES = 2;

export const ClosedClinics = () =>
  useClosedClinics(useFamilyClinics())
    .slice(0, MAX_NOTICES)
    .map(clinic => <ClosedNotice key={clinic.id} clinic={clinic} />);

export function ClinicPhones() {
  const clinics = useFamilyClinics().filter(({ phone }) => phone);
  if (clinics.length === 0) return null;
  return (
    <Card className="gap-0 py-2">
      {clinics.map(({ id, name, phone }) => (
        <View key={id} className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" className="shrink">
            {name}
          </Text>
          <PhoneLink phone={phone} />
        </View>
      ))}
    </Card>
  );
}
