import { View } from 'react-native';
import { MediaRow, Card, Icon, Text } from '../common';

// One answer to a step. `children` go under the name and must hold no button.
// With `multiple` it is one of several that can be checked.
export function ChoiceCard({ left, title, subtitle, selected, multiple, children, ...props }) {
  const [on, off] = multiple
    ? ['check-box', 'check-box-outline-blank']
    : ['check-circle', 'chevron-right'];
  return (
    <Card
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      className={`border-2 p-3.5 ${selected ? 'border-brand' : 'border-card'}`}
      {...props}>
      <View className="flex-row items-center gap-3">
        <MediaRow picture={left} className="flex-1">
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="quiet">{subtitle}</Text> : null}
        </MediaRow>
        <Icon name={selected ? on : off} size={24} color={selected ? 'brand' : 'quiet'} />
      </View>
      {children}
    </Card>
  );
}

export function ChoiceList({ label, multiple, children }) {
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} className="gap-3">
      {children}
    </View>
  );
}
