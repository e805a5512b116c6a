import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { ActionButton } from '../appointments/ActionButton';
import { Text } from '../common';
import { AppointmentSummary } from './AppointmentSummary';

export function PositionBadge({ position }) {
  return (
    <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-inset px-1">
      <Text variant="label">{position}</Text>
    </View>
  );
}

// Of the `actions` listed, only those allowed at this moment get a button.
export function AppointmentRow({ left, actions = [], className, children, ...summary }) {
  return (
    <View
      className={twMerge(
        'flex-row items-center gap-3 border-t border-line bg-card py-2',
        className,
      )}>
      {left}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
        <AppointmentSummary {...summary} />
        {children}
        {actions.map(action => (
          <ActionButton key={action} appointment={summary.appointment} action={action} inList />
        ))}
      </View>
    </View>
  );
}

export function RowSection({ title, count, level = 2, children }) {
  if (count === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <Text variant="heading" aria-level={level} className="pb-2 text-sm text-quiet">
        {title} · {count}
      </Text>
      {children}
    </View>
  );
}
