import { Fragment, lazy, Suspense } from 'react';
import { View } from 'react-native';
import { useReorder } from '../../hooks/queue/useQueues';
import { IconButton } from '../common';
import { StepButton } from '../visits/StepButton';
import { PlaceNumber, RowSection, VisitRow } from './VisitRow';

const PlainList = ({ entries, renderRow }) =>
  entries.map((entry, index) => (
    <Fragment key={entry.appointmentId}>{renderRow(entry, index, place => place)}</Fragment>
  ));

// The buttons do all that dragging does, so the list works before that code loads, or without it.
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
        <View className="-mr-2 flex-row flex-wrap">
          <StepButton visit={visit} action="undo-check-in" inList iconOnly />
          <IconButton
            icon="arrow-upward"
            label={`Move up: ${visit.child.fullName}`}
            color="link"
            disabled={index === 0}
            onPress={() => move(appointmentId, position - 1)}
          />
          <IconButton
            icon="arrow-downward"
            label={`Skip: ${visit.child.fullName}`}
            color="link"
            disabled={index === waiting.length - 1}
            onPress={() => skip(appointmentId)}
          />
        </View>
      </VisitRow>
    );
  }

  const list = { entries: waiting, renderRow };
  return (
    <RowSection title="Waiting" count={waiting.length} level={3}>
      <Suspense fallback={<PlainList {...list} />}>
        <DragList {...list} onDrop={(id, index) => move(id, firstPlace + index)} />
      </Suspense>
    </RowSection>
  );
}
