import { useContext } from 'react';
import { Platform } from 'react-native';
import { msg } from '../../../../rules/text.js';
import { UnlockContext } from '../../context/UnlockContext';
import { t } from '../../utils/i18n';
import { RowGroup } from '../common';
import { ToggleRow } from '../inputs';

const FOOTNOTE = Platform.select({
  ios: msg('This also hides the app in the app switcher.'),
  default: msg('This also hides the app in the app switcher, and blocks screenshots.'),
});

export function UnlockRow() {
  const gate = useContext(UnlockContext);
  if (!gate) return null;
  return (
    <RowGroup title={t('This device')} footnote={t(FOOTNOTE)}>
      <ToggleRow
        icon="fingerprint"
        title={t('Ask to unlock')}
        subtitle={t('Face, fingerprint or passcode, each time you open the app')}
        value={gate.enabled}
        onChange={gate.setEnabled}
      />
    </RowGroup>
  );
}
