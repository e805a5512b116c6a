import { View } from 'react-native';
import { useClosedClinic } from '../../hooks/clinics/useClosedClinics';
import { now } from '../../utils/clock';
import { formatWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Notice, PhoneLink, Text } from '../common';

function wordsFor({ name, isOnlyClinic, opening, timezone }) {
  if (!opening) {
    return {
      title: isOnlyClinic ? t('The clinic may be closed') : t('{{name}} may be closed', { name }),
      message: t('Its hours will load when you reconnect.'),
    };
  }
  const message =
    opening.opensAt && t('Opens: {{when}}', { when: formatWhen(opening.opensAt, timezone, now()) });
  return {
    title: isOnlyClinic ? t('The clinic is closed') : t('{{name}} is closed', { name }),
    message,
  };
}

function NumberToCall({ label, phone }) {
  return (
    <View className="max-w-full">
      <Text className="font-semibold text-xs text-note">{label}</Text>
      <PhoneLink phone={phone} className="-my-2.5" />
    </View>
  );
}

// `clinic` comes from `useClosedClinics`. The only advice in it is the practice's own note.
export function ClosedNotice({ clinic }) {
  const { afterHoursNote, afterHoursPhone, emergencyNumber } = clinic;
  return (
    <Notice icon="nightlight" {...wordsFor(clinic)}>
      {afterHoursNote ? <Text className="text-sm text-note">{afterHoursNote}</Text> : null}
      {emergencyNumber ? null : (
        <Text className="text-sm text-note">
          {t('In an emergency, call your local emergency number.')}
        </Text>
      )}
      {afterHoursPhone || emergencyNumber ? (
        <View className="flex-row flex-wrap gap-x-6 gap-y-2 pt-1">
          {afterHoursPhone ? (
            <NumberToCall label={t('After hours')} phone={afterHoursPhone} />
          ) : null}
          {emergencyNumber ? <NumberToCall label={t('Emergency')} phone={emergencyNumber} /> : null}
        </View>
      ) : null}
    </Notice>
  );
}

export function NoticeIfClosed({ clinicId }) {
  const closed = useClosedClinic(clinicId);
  return closed ? <ClosedNotice clinic={closed} /> : null;
}
