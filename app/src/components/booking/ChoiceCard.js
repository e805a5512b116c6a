import { View } from 'react-native';
import { MediaRow, Card, Icon, Text } from '../common';

// One answer to a step. `children` go under the name and must hold no button.
export function ChoiceCard({ left, title, subtitle, selected, children, ...props }) {
  return (
    <Card
      role="radio"
      aria-checked={selected}
      className={`border-2 p-3.5 ${selected ? 'border-brand' : 'border-card'}`}
      {...props}>
      <View className="flex-row items-center gap-3">
        <MediaRow picture={left} className="flex-1">
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="quiet">{subtitle}</Text> : null}
        </MediaRow>
        <Icon
          name={selected ? 'check-circle' : 'chevron-right'}
          size={24}
          color={selected ? 'brand' : 'quiet'}
        />
      </View>
      {children}
    </Card>
  );
}

export function ChoiceList({ label, children }) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-3">
      {children}
    </View>
  );
}
