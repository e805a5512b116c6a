import { useContext } from 'react';
import { Platform } from 'react-native';
import { UnlockContext } from '../../context/UnlockContext';
import { RowGroup } from '../common';
import { ToggleRow } from '../inputs';

const FOOTNOTE = Platform.select({
  ios: 'This also hides the app in the app switcher.',
  default: 'This also hides the app in the app switcher, and blocks screenshots.',
});

export function UnlockRow() {
  const gate = useContext(UnlockContext);
  if (!gate) return null;
  return (
    <RowGroup title="This device" footnote={FOOTNOTE}>
      <ToggleRow
        icon="fingerprint"
        title="Ask to unlock"
        subtitle="Face, fingerprint or passcode, each time you open the app"
        value={gate.enabled}
        onChange={gate.setEnabled}
      />
    </RowGroup>
  );
}
