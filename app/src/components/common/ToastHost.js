import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppInView } from '../../hooks/useInView';
import { tones } from '../../theme/tones';
import { dismissToast, toasts } from '../../utils/toast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const readingTimeMs = ({ message, action }) => (action ? 7000 : 3000) + message.length * 50;

// The open screen and each overlay keep room for the toast in their layout. The topmost shows it.
export function ToastHost({ underOverlays, className }) {
  const id = useId();
  const current = useStore(toasts, state => (state.hosts.at(-1) === id ? state.current : null));

  useEffect(() => {
    toasts.setState(({ hosts }) => ({ hosts: underOverlays ? [id, ...hosts] : [...hosts, id] }));
    return () => toasts.setState(({ hosts }) => ({ hosts: hosts.filter(host => host !== id) }));
  }, [id, underOverlays]);

  return (
    <View role="status" className={className}>
      {current ? <Toast toast={current} /> : null}
    </View>
  );
}

function Toast({ toast }) {
  const { message, tone, action } = toast;
  const styles = tones[tone];
  const isInView = useAppInView();
  useAnnouncement(message);
  useEffect(() => {
    if (!isInView) return;
    toast.onShown?.();
    const timer = setTimeout(dismissToast, readingTimeMs(toast));
    return () => clearTimeout(timer);
  }, [toast, isInView]);

  function act() {
    dismissToast();
    action.onPress();
  }

  return (
    <View
      className={`mx-5 my-2 min-h-12 flex-row items-center gap-2.5 rounded-xl border border-edge px-4 ${styles.background}`}>
      <Icon name={styles.icon} color={styles.color} />
      <Text
        variant="label"
        maxFontSizeMultiplier={1.4}
        className={`flex-1 py-3 web:text-[length:min(0.875rem,5vw)] web:leading-snug ${styles.text}`}>
        {message}
      </Text>
      {action ? <Button variant="link" label={action.label} onPress={act} /> : null}
    </View>
  );
}
