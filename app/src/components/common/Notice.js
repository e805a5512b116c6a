import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { tones } from '../../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

// `children` go under the message: a button, say, or a phone link.
export function Notice({ tone = 'note', icon, title, message, className, children, ...props }) {
  const styles = tones[tone];
  return (
    <View
      className={twMerge('flex-row gap-2.5 rounded-lg p-3', styles.background, className)}
      {...props}>
      <Icon name={icon ?? styles.icon} color={styles.color} />
      <View className="flex-1 gap-1">
        {title ? <Text className={`font-semibold text-sm ${styles.text}`}>{title}</Text> : null}
        {message ? <Text className={`text-sm ${styles.text}`}>{message}</Text> : null}
        {children}
      </View>
    </View>
  );
}

export function ErrorNotice({ error, ...props }) {
  useAnnouncement(error?.message);
  return error ? <Notice role="alert" tone="bad" message={error.message} {...props} /> : null;
}
