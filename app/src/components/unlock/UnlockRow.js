import { useContext } from 'react';
import { UnlockContext } from '../../context/UnlockContext';
import { RowGroup, ToggleRow } from '../common';

export function UnlockRow() {
  const gate = useContext(UnlockContext);
  if (!gate) return null;
  return (
    <RowGroup title="This device">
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
