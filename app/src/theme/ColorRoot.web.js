import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { cssVariables } from './palettes';

// The variables go on the document, because dialogs are drawn outside the app's root.
export function ColorRoot({ scheme, children }) {
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    Object.entries(cssVariables(scheme)).forEach(entry => style.setProperty(...entry));
  }, [scheme]);

  return <View className="flex-1 bg-page">{children}</View>;
}
