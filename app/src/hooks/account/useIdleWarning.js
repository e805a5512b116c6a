import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { watchIdleness } from '../../services/idleWatch';
import { useIsInCall } from '../calls/useIsInCall';

// Signs out a screen that was left open in a browser. Gives its warning's [isShown, close].
export function useIdleWarning() {
  const { token, store } = useSession();
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    const isInCall = useIsInCall.getState;
    return watchIdleness({ token, store, isInCall, onWarn: () => setShown(true) });
  }, [token, store]);

  return [isShown, () => setShown(false)];
}
