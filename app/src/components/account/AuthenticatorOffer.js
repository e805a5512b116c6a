import { useNavigation } from '@react-navigation/native';
import { useAuthenticatorOffer } from '../../hooks/account/useAuthenticatorOffer';
import { t } from '../../utils/i18n';
import { Suggestion } from '../common';

export function AuthenticatorOffer() {
  const navigation = useNavigation();
  const [isOpen, close] = useAuthenticatorOffer();
  if (!isOpen) return null;
  return (
    <Suggestion
      icon="phonelink-lock"
      title={t('Add an authenticator app')}
      message={t('Then a stolen password is not enough to sign in as you.')}
      action={{ label: t('Add one'), onPress: () => navigation.navigate('Authenticator') }}
      onClose={close}
    />
  );
}
