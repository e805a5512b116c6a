import { Platform, useWindowDimensions, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

const MIN_TEXT_EMS = 6.5;

// Text to the right of a `picture`. It wraps under the picture when large text leaves it too little
// room.
export function MediaRow({ picture, top, className, children }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = Platform.OS === 'web' ? `${MIN_TEXT_EMS}rem` : MIN_TEXT_EMS * 16 * fontScale;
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
