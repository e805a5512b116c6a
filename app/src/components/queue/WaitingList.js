import { Fragment, lazy, Suspense } from 'react';
import { View } from 'react-native';
import { useReorder } from '../../hooks/queue/useQueues';
import { Button, Loading } from '../common';
import { StepButton } from '../visits/StepButton';
import { PlaceNumber, RowSection, VisitRow } from './VisitRow';

const SMALL = { pill: true, variant: 'link', className: 'gap-1' };

const PlainList = ({ entries, renderRow }) =>
  entries.map((entry, index) => (
    <Fragment key={entry.appointmentId}>{renderRow(entry, index, place => place)}</Fragment>
  ));

// The buttons do all that dragging does, so the list works if that code fails to load. It is not
// shown meanwhile: swapping its rows for new ones would lose the focus, or a click under way.
const DragList = lazy(() => import('./DragList').catch(() => ({ default: PlainList })));

// Those waiting for one doctor, as the desk reorders them.
export function WaitingList({ queue }) {
  const { entries, move, skip } = useReorder(queue);
  const waiting = entries.filter(entry => entry.status !== 'in_consult');
  const firstPlace = entries.length - waiting.length + 1;

  function renderRow(entry, index, grip) {
    const { appointmentId, appointment: visit } = entry;
    const position = firstPlace + index;
    return (
      <VisitRow left={grip(<PlaceNumber position={position} />)} visit={visit} entry={entry}>
        <View className="-my-1 -mr-2 shrink flex-row flex-wrap justify-end">
          <StepButton visit={visit} action="undo-check-in" inList label="Undo" {...SMALL} />
          <Button
            label="Up"
            icon="arrow-upward"
            aria-label={`Move up: ${visit.child.fullName}`}
            disabled={index === 0}
            onPress={() => move(appointmentId, position - 1)}
            {...SMALL}
          />
          <Button
            label="Skip"
            icon="arrow-downward"
            aria-label={`Skip: ${visit.child.fullName}`}
            disabled={index === waiting.length - 1}
            onPress={() => skip(appointmentId)}
            {...SMALL}
          />
        </View>
      </VisitRow>
    );
  }

  return (
    <RowSection title="Waiting" count={waiting.length} level={3}>
      <Suspense fallback={<Loading />}>
        <DragList
          entries={waiting}
          renderRow={renderRow}
          onDrop={(id, index) => move(id, firstPlace + index)}
        />
      </Suspense>
    </RowSection>
  );
}
