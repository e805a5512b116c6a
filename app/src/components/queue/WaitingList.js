import { Fragment, lazy, Suspense } from 'react';
import { View } from 'react-native';
import { useReorder } from '../../hooks/queue/useQueues';
import { ActionButton } from '../appointments/ActionButton';
import { Button, Loading } from '../common';
import { PositionBadge, RowSection, AppointmentRow } from './AppointmentRow';

const SMALL = { pill: true, variant: 'link', className: 'gap-1' };

const PlainList = ({ entries, renderRow }) =>
  entries.map((entry, index) => (
    <Fragment key={entry.appointmentId}>{renderRow(entry, index, badge => badge)}</Fragment>
  ));

// If the drag library fails to load, PlainList takes over: the buttons can do all that dragging
// does. PlainList is not the loading fallback, because swapping the rows would lose the focus or a
// click.
const DragList = lazy(() => import('./DragList').catch(() => ({ default: PlainList })));

// Those waiting for one doctor, as the desk reorders them.
export function WaitingList({ queue }) {
  const { entries, move, skip } = useReorder(queue);
  const waiting = entries.filter(entry => entry.status !== 'in_consult');
  const firstPosition = entries.length - waiting.length + 1;

  function renderRow(entry, index, withHandle) {
    const { appointmentId, appointment } = entry;
    const position = firstPosition + index;
    return (
      <AppointmentRow
        left={withHandle(<PositionBadge position={position} />)}
        appointment={appointment}
        entry={entry}>
        <View className="-my-1 -mr-2 shrink flex-row flex-wrap justify-end">
          <ActionButton
            appointment={appointment}
            action="undo-check-in"
            inList
            label="Undo"
            {...SMALL}
          />
          <Button
            label="Up"
            icon="arrow-upward"
            aria-label={`Move up: ${appointment.child.fullName}`}
            disabled={index === 0}
            onPress={() => move(appointmentId, position - 1)}
            {...SMALL}
          />
          <Button
            label="Skip"
            icon="arrow-downward"
            aria-label={`Skip: ${appointment.child.fullName}`}
            disabled={index === waiting.length - 1}
            onPress={() => skip(appointmentId)}
            {...SMALL}
          />
        </View>
      </AppointmentRow>
    );
  }

  return (
    <RowSection title="Waiting" count={waiting.length} level={3}>
      <Suspense fallback={<Loading />}>
        <DragList
          entries={waiting}
          renderRow={renderRow}
          onDrop={(id, index) => move(id, firstPosition + index)}
        />
      </Suspense>
    </RowSection>
  );
}
