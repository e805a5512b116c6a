import { View } from 'react-native';
import { usePractice } from '../../hooks/account/usePractice';
import { IconCircle, Screen, Text } from '../common';
import { LanguageChoice } from '../settings/LanguageChoice';
import { PracticeLinks } from './PracticeLinks';

export function AuthFrame({ icon = 'child-care', title, subtitle, children }) {
  const { name } = usePractice();
  return (
    <Screen className="max-w-md justify-center py-8">
      <View className="mb-3 items-center gap-2">
        <IconCircle name={icon} size={72} />
        {name ? (
          <Text variant="strong" className="text-center">
            {name}
          </Text>
        ) : null}
        <Text
          variant="display"
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={1.3}
          className="mt-2 text-center web:text-[length:min(1.875rem,12vw)] web:leading-tight">
          {title}
        </Text>
        <Text className="text-center text-quiet">{subtitle}</Text>
      </View>
      {children}
      <View className="w-60 self-center">
        <LanguageChoice />
      </View>
      <PracticeLinks />
    </Screen>
  );
}
