import { vars } from 'nativewind';
import { useEffect } from 'react';
import { Appearance, View } from 'react-native';
import { cssVariables } from './palettes';

const variables = { light: vars(cssVariables('light')), dark: vars(cssVariables('dark')) };

export function ColorRoot({ choice, scheme, children }) {
  // The keyboard, pickers and alerts follow the choice too.
  useEffect(() => {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

  return (
    <View style={variables[scheme]} className="flex-1">
      <View className="flex-1 bg-page">{children}</View>
    </View>
  );
}
