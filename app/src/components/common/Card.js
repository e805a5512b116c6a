import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './Text';
import { Touchable } from './Touchable';

// With `onPress` the whole card is one button, and must hold no other.
export function Card({ title, action, className, children, ...props }) {
  const Box = props.onPress ? Touchable : View;
  return (
    <Box className={twMerge('gap-3 rounded-2xl bg-card p-4', className)} {...props}>
      {title ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
          <Text variant="heading" className="shrink">
            {title}
          </Text>
          {action}
        </View>
      ) : null}
      {children}
    </Box>
  );
}
