// Its libraries are large, so it is loaded only by the desk, on demand.
import { useEffect, useReducer, useRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';
import { useOnline } from '../../hooks/useConnection';
import { GripContext } from './Grip';

const GRIP = { Handle: Sortable.Handle };

const keyOf = row => row.key;

// `onDrop(key, toIndex)` returns whether it takes the move.
export default function DragList({ rows, renderRow, hold, onDrop }) {
  // The library keeps a row where it was dropped, so after a refusal it starts afresh.
  const [refusals, refuse] = useReducer(count => count + 1, 0);
  const isDragging = useRef(false);
  useEffect(() => () => void (isDragging.current && hold.setDragging(false)), [hold]);

  function setDragging(value) {
    isDragging.current = value;
    hold.setDragging(value);
  }

  function end({ key, fromIndex, toIndex }) {
    if (fromIndex !== toIndex && !onDrop(key, toIndex)) refuse();
    setDragging(false);
  }

  return (
    <GripContext value={GRIP}>
      <GestureHandlerRootView style={{ flexGrow: 0 }}>
        <Sortable.Grid
          key={refusals}
          data={rows}
          keyExtractor={keyOf}
          renderItem={({ item, index }) => renderRow(item, index)}
          customHandle
          sortEnabled={useOnline()}
          dragActivationDelay={0}
          // A fast drag moves far before the first frame, which must not cancel it.
          dragActivationFailOffset={Infinity}
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          inactiveItemOpacity={1}
          overDrag="vertical"
          onDragStart={() => setDragging(true)}
          onDragEnd={end}
        />
      </GestureHandlerRootView>
    </GripContext>
  );
}
