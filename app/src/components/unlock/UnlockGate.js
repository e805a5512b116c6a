import { View } from 'react-native';
import { UnlockContext } from '../../context/UnlockContext';
import { useAppSwitcherCover } from '../../hooks/unlock/useAppSwitcherCover';
import { useUnlockGate } from '../../hooks/unlock/useUnlockGate';
import { BlankCover, LockCover } from './LockCover';

// The app stays mounted under the cover, so a draft or a call survives the lock.
export function UnlockGate({ children }) {
  const { enabled, setEnabled, locked, unlock } = useUnlockGate();
  const needsCover = useAppSwitcherCover(enabled);
  if (enabled === null) return null;

  return (
    <UnlockContext.Provider value={{ enabled, setEnabled, locked }}>
      <View aria-hidden={locked} collapsable={false} style={{ flex: 1, opacity: locked ? 0 : 1 }}>
        {children}
      </View>
      {locked ? <LockCover onUnlock={unlock} /> : null}
      {needsCover && !locked ? <BlankCover /> : null}
    </UnlockContext.Provider>
  );
}
