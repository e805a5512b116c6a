import { View } from 'react-native';
import { IconCircle, Screen, Text } from '../common';
import { LanguageChoice } from '../settings/LanguageChoice';

export function AuthFrame({ icon = 'child-care', title, subtitle, children }) {
  return (
    <Screen className="max-w-md justify-center py-8">
      <View className="mb-3 items-center gap-2">
        <IconCircle name={icon} size={72} />
        <Text variant="display" role="heading" aria-level={1} className="mt-2 text-center">
          {title}
        </Text>
        <Text className="text-center text-quiet">{subtitle}</Text>
      </View>
      {children}
      <View className="w-60 self-center">
        <LanguageChoice />
      </View>
    </Screen>
  );
}
