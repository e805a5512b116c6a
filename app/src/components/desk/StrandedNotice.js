import { useNavigation } from '@react-navigation/native';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { t } from '../../utils/i18n';
import { Button, Notice } from '../common';

export function StrandedNotice() {
  const navigation = useNavigation();
  const stranded = useAppointments({ view: 'stranded' });
  const count = stranded.data?.length;
  if (!count) return null;
  const title = stranded.hasNextPage
    ? t('{{number}}+ visits need rescheduling because the doctor is out.', { number: count })
    : t('{{count}} visits need rescheduling because the doctor is out.', {
        count,
        defaultValue_one: '1 visit needs rescheduling because the doctor is out.',
      });
  return (
    <Notice tone="caution" title={title}>
      <Button
        variant="link"
        label={t('Reschedule them')}
        className="self-start px-0"
        onPress={() => navigation.navigate('Book', { viewId: 'daysOff' })}
      />
    </Notice>
  );
}
