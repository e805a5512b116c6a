import { useState } from 'react';
import { AuthenticatorField } from '../../components/auth/AuthenticatorField';
import { Button, Card, ErrorNotice, Notice, Screen, Text } from '../../components/common';
import { QrCode } from '../../components/common/QrCode';
import { CurrentPasswordField } from '../../components/settings/CurrentPasswordField';
import { useSession } from '../../context/SessionContext';
import {
  useAuthenticatorConfirmation,
  useAuthenticatorRemoval,
  useAuthenticatorRequest,
} from '../../hooks/account/useAuthenticator';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useFreshAccount } from '../../hooks/useLiveSession';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';

// For someone who must add one, this is the only screen.
function Step({ form, label, variant, children }) {
  const { mustAddAuthenticator } = useSession().user;
  const signOut = useSignOut();
  return (
    <Screen
      title={t('Authenticator app')}
      footer={<Button label={label} variant={variant} busy={form.busy} onPress={form.submit} />}>
      {mustAddAuthenticator ? (
        <Notice message={t('Your practice requires one for all staff.')} />
      ) : null}
      <Card className="gap-4">{children}</Card>
      <ErrorNotice error={form.error} />
      {mustAddAuthenticator ? (
        <Button variant="link" label={t('Sign out')} onPress={signOut} />
      ) : null}
    </Screen>
  );
}

function Start({ onStarted }) {
  const form = useAuthenticatorRequest(onStarted);
  // The server asks for the password unless the sign-in was moments ago.
  const [needsPassword, setNeedsPassword] = useState(false);
  if (!needsPassword && form.formState.errors.currentPassword) setNeedsPassword(true);
  return (
    <Step form={form} label={t('Set it up')}>
      <Text>
        {t(
          'Each sign-in will also ask for a code from an app on your phone, such as Microsoft Authenticator or Google Authenticator.',
        )}
      </Text>
      {needsPassword ? (
        <CurrentPasswordField autoFocus control={form.control} onSubmitEditing={form.submit} />
      ) : null}
    </Step>
  );
}

function Confirm({ secret, uri, onDone }) {
  const form = useAuthenticatorConfirmation(() =>
    onDone(t('Your authenticator app is added. Your other devices are signed out.')),
  );
  return (
    <Step form={form} label={t('Turn it on')}>
      <Text>
        {t(
          'Scan this with your authenticator app, or type the key into it. Then enter the code that it shows.',
        )}
      </Text>
      <QrCode text={uri} label={t('QR code for your authenticator app')} />
      <Text selectable variant="strong" className="text-center">
        {secret.match(/.{4}/g).join(' ')}
      </Text>
      <AuthenticatorField form={form} />
    </Step>
  );
}

function Remove({ onDone }) {
  const form = useAuthenticatorRemoval(() => onDone(t('Your authenticator app is removed.')));
  return (
    <Step form={form} label={t('Remove it')} variant="danger">
      <Text>
        {t(
          'Each sign-in asks for its code. To move to a new phone, remove it here and then add it again.',
        )}
      </Text>
      <AuthenticatorField form={form} />
    </Step>
  );
}

export default function Authenticator({ navigation }) {
  const { hasAuthenticator } = useSession().user;
  const [started, setStarted] = useState(null);
  // While this is the only screen, nothing else would learn that one is no longer required.
  useFreshAccount();

  function finish(message) {
    setStarted(null);
    if (navigation.canGoBack()) navigation.goBack();
    toast(message);
  }

  if (hasAuthenticator) return <Remove onDone={finish} />;
  return started ? (
    <Confirm {...started} onDone={finish} />
  ) : (
    <Start onStarted={reply => setStarted(reply)} />
  );
}
