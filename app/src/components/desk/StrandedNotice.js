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
    ? t('{{number}}+ visits need a new time, because the doctor is not there.', { number: count })
    : t('{{count}} visits need a new time, because the doctor is not there.', {
        count,
        defaultValue_one: '1 visit needs a new time, because the doctor is not there.',
      });
  return (
    <Notice tone="caution" title={title}>
      <Button
        variant="link"
        label={t('Work through them')}
        className="self-start px-0"
        onPress={() => navigation.navigate('Book', { viewId: 'daysOff' })}
      />
    </Notice>
  );
}
