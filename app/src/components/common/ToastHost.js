import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { tones } from '../../theme/tones';
import { dismissToast, toasts } from '../../utils/toast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

// Clears the header, so that Back stays within reach.
const BELOW_HEADER = 76;

const readingTimeMs = ({ message, action }) => (action ? 7000 : 3000) + message.length * 50;

// A modal covers the root toast host, so each modal renders its own. Only the last one mounted
// shows the toast.
export function ToastHost() {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const current = useStore(toasts, state => (state.hosts.at(-1) === id ? state.current : null));

  useEffect(() => {
    toasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => toasts.setState(({ hosts }) => ({ hosts: hosts.filter(host => host !== id) }));
  }, [id]);

  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-0 z-50 items-center px-5"
      style={{ top: top + BELOW_HEADER }}>
      {current ? <Toast toast={current} /> : null}
    </View>
  );
}

function Toast({ toast }) {
  const { message, tone, action } = toast;
  const styles = tones[tone];
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(dismissToast, readingTimeMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    dismissToast();
    action.onPress();
  }

  return (
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className={`min-h-12 w-full max-w-lg flex-row items-center gap-2.5 rounded-xl border border-edge px-4 ${styles.background}`}>
      <Icon name={styles.icon} color={styles.color} />
      <Text variant="label" className={`flex-1 py-3 ${styles.text}`}>
        {message}
      </Text>
      {action ? <Button variant="link" label={action.label} onPress={act} /> : null}
    </View>
  );
}
