import { useNavigation } from '@react-navigation/native';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { t } from '../../utils/i18n';
import { Button, IconButton } from '../common';

// For a screen's header. A phone's has room only for the icon.
export function NumbersButton() {
  const navigation = useNavigation();
  const props = {
    icon: 'bar-chart',
    label: t('Clinic numbers'),
    variant: 'secondary',
    onPress: () => navigation.navigate('ClinicNumbers'),
  };
  return useDeskWidth() ? <Button pill {...props} /> : <IconButton {...props} />;
}
