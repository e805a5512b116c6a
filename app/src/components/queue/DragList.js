// Its libraries are large, so it is loaded only by the desk, on demand.
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';
import { useOnline } from '../../hooks/useConnection';

const idOf = entry => entry.appointmentId;

export default function DragList({ entries, renderRow, onDrop }) {
  return (
    <GestureHandlerRootView style={{ flexGrow: 0 }}>
      <Sortable.Grid
        data={entries}
        keyExtractor={idOf}
        renderItem={({ item, index }) => renderRow(item, index, Sortable.Handle)}
        customHandle
        sortEnabled={useOnline()}
        dragActivationDelay={0}
        // A fast drag moves far before the first frame, which must not cancel it.
        dragActivationFailOffset={Infinity}
        activeItemScale={1.02}
        enableActiveItemSnap={false}
        inactiveItemOpacity={1}
        overDrag="vertical"
        onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && onDrop(key, toIndex)}
      />
    </GestureHandlerRootView>
  );
}
