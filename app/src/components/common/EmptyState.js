import { View } from 'react-native';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Text } from './Text';

// action: a Button's props
export function EmptyState({ icon = 'inbox', tone, message, action }) {
  return (
    <View className="items-center gap-4 px-4 py-10">
      <IconCircle name={icon} tone={tone} size={64} />
      <Text className="max-w-sm text-center text-quiet">{message}</Text>
      {action ? <Button pill {...action} /> : null}
    </View>
  );
}
