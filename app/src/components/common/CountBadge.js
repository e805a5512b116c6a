import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './Text';

export function CountBadge({ count, className }) {
  if (!count) return null;
  return (
    <View
      className={twMerge(
        'min-h-5 min-w-5 items-center justify-center rounded-full bg-bad px-1.5',
        className,
      )}>
      <Text
        maxFontSizeMultiplier={1.2}
        className="font-semibold text-xs text-on-brand web:text-[length:min(0.75rem,14px)] web:leading-snug">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
