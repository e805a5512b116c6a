import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { watchIdleness } from '../../services/idleWatch';

// Signs out a screen that was left open in a browser. Gives its warning's [isShown, close].
export function useIdleWarning() {
  const { token, store } = useSession();
  const navigation = useNavigation();
  const [isShown, setShown] = useState(false);

  useEffect(() => {
    // A call goes on under a chart that is opened over it.
    const isInCall = () => navigation.getState()?.routes.some(({ name }) => name === 'Call');
    return watchIdleness({ token, store, isInCall, onWarn: () => setShown(true) });
  }, [token, store, navigation]);

  return [isShown, () => setShown(false)];
}
