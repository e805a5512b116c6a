import { Children } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon, IconCircle } from './Icon';
import { MediaRow } from './MediaRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ListRow({ title, subtitle, icon, tone, left, right, top, className, ...props }) {
  const Row = props.onPress ? Touchable : View;
  return (
    <Row
      className={twMerge('min-h-14 flex-row items-center gap-3 px-4 py-3', className)}
      {...props}>
      <MediaRow
        top={top}
        picture={icon ? <IconCircle name={icon} tone={tone} size={36} /> : left}
        className="flex-1">
        <Text variant="strong" className={tone === 'bad' ? 'text-bad' : ''}>
          {title}
        </Text>
        {subtitle ? <Text variant="quiet">{subtitle}</Text> : null}
      </MediaRow>
      {right === undefined && props.onPress ? <Icon name="chevron-right" size={24} /> : right}
    </Row>
  );
}

export function RowGroup({ title, footnote, children }) {
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="heading" className="px-1 text-sm text-quiet">
          {title}
        </Text>
      ) : null}
      <View className="rounded-2xl bg-card">
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-line' : ''}>
            {row}
          </View>
        ))}
      </View>
      {footnote ? (
        <Text variant="quiet" className="px-1">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
