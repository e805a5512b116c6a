import { useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';

// Takes `rows` newest first and draws them from the bottom up, so the list opens at its end. `top`
// is drawn above the oldest row. `nearEnd` is the distance, in points, that still counts as the
// end.
export function BottomUpList({ ref, rows, renderRow, top, nearEnd, onAtEnd, onNearTop }) {
  const list = useRef(null);
  useImperativeHandle(ref, () => ({
    toEnd: () => list.current.scrollToOffset({ offset: 0, animated: false }),
  }));

  return (
    <FlatList
      ref={list}
      inverted
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={20}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: nearEnd }}
      onScroll={({ nativeEvent }) => onAtEnd(nativeEvent.contentOffset.y <= nearEnd)}
      onEndReached={onNearTop}
      ListFooterComponent={top}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 py-3"
    />
  );
}
