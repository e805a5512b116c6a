import { useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';

// Rows, given newest first and drawn from the bottom up, so the list opens at its end with no
// scrolling. `top` stands above the oldest. Within `nearEnd` points it counts as at its end.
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
