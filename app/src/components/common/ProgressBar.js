import { View } from 'react-native';
import { Text } from './Text';

// `share` runs from 0 to 1. `label` stands above the bar, and `name` is what a screen reader calls it.
export function ProgressBar({ name, label, share, className = '' }) {
  const percent = Math.round(share * 100);
  return (
    <View className={`gap-2 ${className}`}>
      <Text variant="label">{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={name}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-inset">
        <View className="h-2 bg-brand" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
