import { View } from 'react-native';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

// options: [{ value, label, count? }]
export function Segments({ label, options, value, onChange }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-xl bg-card p-1">
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`grow flex-row items-center justify-center gap-1.5 rounded-lg px-2 ${chosen ? 'bg-brand' : ''}`}>
            <Text variant="label" className={chosen ? 'text-on-brand' : 'text-quiet'}>
              {option.label}
            </Text>
            <CountBadge count={option.count} />
          </Touchable>
        );
      })}
    </View>
  );
}
