import { View } from 'react-native';
import { VisitPhotosButton } from '../booking/VisitPhotos';
import { Text } from '../common';
import { memoRow } from '../lists/memoRow';
import { RowStepButton } from '../trips/DeskTrips';
import { AppointmentSummary } from './AppointmentSummary';

function PositionBadge({ position }) {
  return (
    <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-inset px-1">
      <Text variant="label">{position}</Text>
    </View>
  );
}

// A row's position and buttons change more often than its summary.
const Summary = memoRow(AppointmentSummary);

// Of the `actions` listed, only those allowed at this moment get a button.
export const AppointmentRow = memoRow(function AppointmentRow({ position, actions, ...summary }) {
  return (
    <View className="flex-row items-center gap-3 border-t border-line bg-card py-2">
      {position ? <PositionBadge position={position} /> : null}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2 gap-y-1">
        <Summary {...summary} />
        <VisitPhotosButton appointment={summary.appointment} />
        {actions.map(action => (
          <RowStepButton key={action} appointment={summary.appointment} action={action} />
        ))}
      </View>
    </View>
  );
});

export function RowSection({ title, count, children }) {
  return (
    <View role="group" aria-label={title}>
      <Text variant="heading" className="pb-2 text-sm text-quiet">
        {title} · {count}
      </Text>
      {children}
    </View>
  );
}
