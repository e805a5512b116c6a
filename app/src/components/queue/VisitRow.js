import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from '../common';
import { StepButton } from '../visits/StepButton';
import { VisitSummary } from './VisitSummary';

export function PlaceNumber({ position }) {
  return (
    <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-inset px-1">
      <Text variant="label">{position}</Text>
    </View>
  );
}

// `steps` are the actions to offer, of which only those that are allowed now get a button.
export function VisitRow({ left, steps = [], className, children, ...summary }) {
  return (
    <View
      className={twMerge(
        'flex-row items-center gap-3 border-t border-line bg-card py-2',
        className,
      )}>
      {left}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
        <VisitSummary {...summary} />
        {children}
        {steps.map(action => (
          <StepButton key={action} visit={summary.visit} action={action} inList />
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
