import { useNavigation } from '@react-navigation/native';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { t } from '../../utils/i18n';
import { Button, Notice } from '../common';

export function StrandedNotice() {
  const navigation = useNavigation();
  const stranded = useAppointments({ view: 'stranded' });
  const count = stranded.data?.length;
  if (!count) return null;
  const countText =
    count === 1 ? '1 visit needs' : `${count}${stranded.hasNextPage ? '+' : ''} visits need`;
  return (
    <Notice tone="caution" title={`${countText} a new time, because the doctor is not there.`}>
      <Button
        variant="link"
        label={t('Work through them')}
        className="self-start px-0"
        onPress={() => navigation.navigate('Book', { viewId: 'daysOff' })}
      />
    </Notice>
  );
}
