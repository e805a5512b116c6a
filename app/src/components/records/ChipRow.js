import { ScrollView, View } from 'react-native';
import { Chip } from '../common';

// One choice among chips that run off the side of the screen. options: [{ value, label, icon? }]
export function ChipRow({ label, options, value, onChange }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-5 grow-0">
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-5">
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
