import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { dismissAuthenticatorOffer } from '../../services/authenticator';
import { t } from '../../utils/i18n';
import { Suggestion } from '../common';

export function AuthenticatorOffer() {
  const { user, updateUser } = useSession();
  const navigation = useNavigation();
  const dismiss = useAction(dismissAuthenticatorOffer, { onSuccess: updateUser });
  if (!user.offerAuthenticator) return null;
  return (
    <Suggestion
      icon="phonelink-lock"
      title={t('Add an authenticator app')}
      message={t('Then a stolen password is not enough to sign in as you.')}
      action={{ label: t('Add one'), onPress: () => navigation.navigate('Authenticator') }}
      onClose={() => dismiss.run()}
    />
  );
}
