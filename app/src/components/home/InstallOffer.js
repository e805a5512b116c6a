import { msg } from '../../../../rules/text.js';
import { useInstallation } from '../../hooks/useInstallation';
import { useSuggestion } from '../../hooks/useSuggestion';
import { t } from '../../utils/i18n';
import { Suggestion } from '../common';

const MESSAGES = {
  prompt: msg('Then it opens with one tap, even with no signal.'),
  share: msg(
    'Tap Share, then Add to Home Screen, and sign in there. Otherwise this browser signs you out after a week without use.',
  ),
};

export function InstallOffer() {
  const { way, install } = useInstallation();
  const [isOpen, close] = useSuggestion('install');
  if (!way || !isOpen) return null;

  return (
    <Suggestion
      icon="add-to-home-screen"
      title={t('Put the app on your home screen')}
      message={t(MESSAGES[way])}
      action={install && { label: t('Install'), onPress: install }}
      onClose={close}
    />
  );
}
