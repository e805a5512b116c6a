import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { View } from 'react-native';
import { textFonts } from './textFonts';

const fonts = { ...textFonts, ...MaterialIcons.font };

// A phone does not redraw text when a font arrives, so it waits for the fonts.
export const useCanDrawText = () => useFonts(fonts).some(Boolean);

export const Glyph = ({ name, size, color }) => (
  <View aria-hidden style={{ width: size, height: size }}>
    <MaterialIcons {...{ name, size, color }} style={{ lineHeight: size }} />
  </View>
);
