import { lazy, startTransition, Suspense, useEffect, useMemo, useState } from 'react';
import { Loading } from '../common';
import { GripContext } from './Grip';

const matches = query => globalThis.matchMedia?.(query).matches;
const isMouseOnly = () => matches('(hover: hover)') && !matches('(any-pointer: coarse)');

const PlainList = ({ rows, renderRow }) => rows.map(renderRow);

// If the drag library fails to load, the rows' buttons can do all that dragging does.
const loadDragList = () => import('./DragList').catch(() => ({ default: PlainList }));
const DragList = lazy(loadDragList);

// Rows that can be dragged by their Grip. Draggable rows cost several times as much to draw, so
// with a mouse they stay plain until a grip is pointed at. Swapping them at any other moment could
// lose a click.
export function ReorderList(props) {
  const [isDraggable, setDraggable] = useState(() => !isMouseOnly());
  useEffect(() => void loadDragList(), []);
  const plainGrip = useMemo(
    () => ({ onPointerEnter: () => startTransition(() => setDraggable(true)) }),
    [],
  );

  const List = isDraggable ? DragList : PlainList;
  return (
    <GripContext value={plainGrip}>
      <Suspense fallback={<Loading />}>
        <List {...props} />
      </Suspense>
    </GripContext>
  );
}
