import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { Glyph } from '../../theme/fonts';
import { tones } from '../../theme/tones';

// Write `name` out in full somewhere in the source: the web build keeps only the icons it finds.
export function Icon({ name, size = 20, color = 'quiet' }) {
  const { colors } = useAppearance();
  return <Glyph name={name} size={size} color={colors[color] ?? color} />;
}

export function IconCircle({ name, tone = 'brand', size = 44 }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${tones[tone].background}`}
      style={{ width: size, height: size }}>
      <Icon name={name} size={Math.round(size / 2)} color={tones[tone].color} />
    </View>
  );
}
