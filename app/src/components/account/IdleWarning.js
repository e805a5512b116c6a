import { useIdleWarning } from '../../hooks/account/useIdleWarning';
import { t } from '../../utils/i18n';
import { Button, Sheet, Text } from '../common';

// It stays until it is closed, so that a tap meant for it cannot land on the screen below.
export function IdleWarning() {
  const [isShown, close] = useIdleWarning();
  if (!isShown) return null;
  return (
    <Sheet
      title={t('Are you still there?')}
      onClose={close}
      footer={<Button label={t('Stay signed in')} onPress={close} />}>
      <Text>{t('If nobody uses this screen, you will be signed out in a minute.')}</Text>
    </Sheet>
  );
}
