import { View } from 'react-native';
import { Button, Text } from '../common';

export function AuthSwitch({ question, label, onPress }) {
  return (
    <View className="flex-row flex-wrap items-center justify-center">
      <Text variant="quiet">{question}</Text>
      <Button variant="link" label={label} onPress={onPress} />
    </View>
  );
}
