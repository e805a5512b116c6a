import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { watchIdleness } from '../../services/idleWatch';
import { t } from '../../utils/i18n';
import { Button, Sheet, Text } from '../common';

// Signs out a staff screen that was left open in a browser, after a warning.
export function IdleWarning() {
  const { token, store } = useSession();
  const navigation = useNavigation();
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    // A call goes on under a chart that is opened over it.
    const isInCall = () => navigation.getState()?.routes.some(({ name }) => name === 'Call');
    return watchIdleness({ token, store, isInCall, onWarn: () => setShown(true) });
  }, [token, store, navigation]);

  if (!isShown) return null;
  // It stays until it is closed, so that a tap meant for it cannot land on the screen below.
  const close = () => setShown(false);
  return (
    <Sheet
      title={t('Are you still there?')}
      onClose={close}
      footer={<Button label={t('Stay signed in')} onPress={close} />}>
      <Text>{t('If nobody uses this screen, you will be signed out in a minute.')}</Text>
    </Sheet>
  );
}
