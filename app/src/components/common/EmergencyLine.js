import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { PhoneLink } from './PhoneLink';
import { Text } from './Text';

export function EmergencyLine({ phone, className }) {
  return (
    <View className={twMerge('flex-row flex-wrap items-center justify-center gap-x-2', className)}>
      <Text variant="caption" className="shrink text-center">
        {phone ? 'Not for emergencies. Clinic:' : 'Not for emergencies.'}
      </Text>
      <PhoneLink phone={phone} />
    </View>
  );
}
