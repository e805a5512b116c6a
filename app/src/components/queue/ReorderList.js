import { Fragment, lazy, startTransition, Suspense, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Icon, Loading } from '../common';

const matches = query => globalThis.matchMedia?.(query).matches;
const isMouseOnly = () => matches('(hover: hover)') && !matches('(any-pointer: coarse)');

const PlainList = ({ entries, renderRow }) =>
  entries.map((entry, index) => (
    <Fragment key={entry.appointmentId}>{renderRow(entry, index, Fragment)}</Fragment>
  ));

// If the drag library fails to load, the rows' buttons can do all that dragging does.
const loadDragList = () => import('./DragList').catch(() => ({ default: PlainList }));
const DragList = lazy(loadDragList);

// Rows that can be dragged by a grip. `renderRow(entry, index, withGrip)` says where the grip goes.
// Draggable rows cost several times as much to draw, so with a mouse they stay plain until a grip
// is pointed at. Swapping them at any other moment could lose a click or the focus.
export function ReorderList({ entries, renderRow, onDrop }) {
  const [isDraggable, setDraggable] = useState(() => !isMouseOnly());
  useEffect(() => void loadDragList(), []);

  const renderWithGrip = (entry, index, Handle) =>
    renderRow(entry, index, badge => (
      <Handle>
        <View
          testID="grip"
          onPointerEnter={() => startTransition(() => setDraggable(true))}
          className="min-h-11 flex-row items-center web:cursor-grab">
          <Icon name="drag-indicator" />
          {badge}
        </View>
      </Handle>
    ));

  const List = isDraggable ? DragList : PlainList;
  return (
    <Suspense fallback={<Loading />}>
      <List entries={entries} renderRow={renderWithGrip} onDrop={onDrop} />
    </Suspense>
  );
}
