import { View } from 'react-native';
import { useDeskWidth } from '../../hooks/useDeskWidth';

// Side by side at desk width, and one under the other on a phone.
export function Columns({ first, second }) {
  const isWide = useDeskWidth();
  return (
    <View className={isWide ? 'flex-row items-start gap-5' : 'gap-4'}>
      {first ? <View className={`gap-3 ${isWide ? 'w-2/5' : ''}`}>{first}</View> : null}
      {second ? <View className={`gap-3 ${isWide ? 'flex-1' : ''}`}>{second}</View> : null}
    </View>
  );
}
