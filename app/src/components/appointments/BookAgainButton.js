import { useNavigation } from '@react-navigation/native';
import { t } from '../../utils/i18n';
import { Button } from '../common';

export function BookAgainButton({ appointment: { childId, doctorId } }) {
  const navigation = useNavigation();
  return (
    <Button
      label={t('Book again')}
      icon="add"
      onPress={() => navigation.navigate('BookAppointment', { childId, doctorId })}
    />
  );
}
