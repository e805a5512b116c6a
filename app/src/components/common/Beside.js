import { Platform, useWindowDimensions, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

const NARROWEST_EMS = 6.5;

// Text beside a `picture`. When large text would break its words there, it moves under it.
export function Beside({ picture, top, className, children }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = Platform.OS === 'web' ? `${NARROWEST_EMS}rem` : NARROWEST_EMS * 16 * fontScale;
  return (
    <View
      className={twMerge(
        'flex-row flex-wrap gap-x-3 gap-y-1',
        top ? 'items-start' : 'items-center',
        className,
      )}>
      {picture}
      <View className="shrink grow" style={{ flexBasis }}>
        {children}
      </View>
    </View>
  );
}
