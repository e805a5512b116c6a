import { Image, View } from 'react-native';
import { tones } from '../../theme/tones';
import { initials } from '../../utils/initials';
import { Text } from './Text';

export function Avatar({ name, source, size = 44, tone = 'brand' }) {
  const circle = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={circle}
      className={`items-center justify-center overflow-hidden rounded-full ${tones[tone].background}`}>
      {source ? (
        <Image source={source} style={circle} />
      ) : (
        <Text
          variant="strong"
          allowFontScaling={false}
          className={tones[tone].text}
          style={{ fontSize: Math.round(size * 0.36), lineHeight: size }}>
          {initials(name)}
        </Text>
      )}
    </View>
  );
}
