import { View } from 'react-native';
import { bindToForm } from './Field';
import { ListRow } from '../common/ListRow';

// The whole row is the switch, so the target is the row and not a 30-point knob.
export const ToggleRow = bindToForm(function ToggleRow({ value, onChange, error, ...row }) {
  return (
    <ListRow
      {...row}
      subtitle={error ?? row.subtitle}
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      right={
        <View className={`w-12 rounded-full p-1 ${value ? 'items-end bg-brand' : 'bg-edge'}`}>
          <View className="h-5 w-5 rounded-full bg-white" />
        </View>
      }
    />
  );
});
