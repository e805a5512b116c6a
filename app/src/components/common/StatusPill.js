import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { tones } from '../../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

export function StatusPill({ label, tone = 'brand', icon, className }) {
  const { background, text, color } = tones[tone];
  return (
    <View
      className={twMerge(
        'max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1',
        background,
        className,
      )}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      <Text className={`shrink font-semibold text-xs ${text}`}>{label}</Text>
    </View>
  );
}
