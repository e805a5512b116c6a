import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { t } from '../../utils/i18n';

// A row counts once it shows whole, or fills half of the list, for a moment.
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 50, minimumViewTime: 150 };
const MEASURE_MS = 100;
const MAX_SCROLL_TRIES = 20;

// Takes `rows` newest first and draws them from the bottom up, so the list opens at its end. `top`
// is drawn above the oldest row. `nearEnd` is the distance, in points, that still counts as the
// end. `onSeen` gets those of `watchedKeys` that are on screen. `showRow(key)` brings a row to the
// top, and holds it there until the person scrolls.
export function BottomUpList(props) {
  const { ref, rows, renderRow, top, nearEnd, watchedKeys, onSeen, onAtEnd, onNearTop } = props;
  const list = useRef(null);
  const held = useRef(null);
  const [visibleKeys, setVisibleKeys] = useState([]);
  const newestKey = rows[0]?.key;

  function keepInPlace() {
    const isCurrent = held.current && held.current.newestKey === newestKey;
    const index = isCurrent ? rows.findIndex(({ key }) => key === held.current.key) : -1;
    if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
  }

  // A row that is not drawn yet has no place. Scrolling towards it has it drawn.
  function approach({ index, averageItemLength }) {
    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    if (held.current.tries++ < MAX_SCROLL_TRIES) setTimeout(keepInPlace, MEASURE_MS);
  }

  useImperativeHandle(ref, () => ({
    toEnd() {
      held.current = null;
      list.current.scrollToOffset({ offset: 0, animated: false });
    },
    showRow(key) {
      held.current = { key, newestKey, tries: 0 };
      keepInPlace();
    },
  }));

  const onViewable = useCallback(
    ({ viewableItems }) => setVisibleKeys(viewableItems.map(({ key }) => key)),
    [],
  );
  useEffect(() => {
    const seen = watchedKeys.filter(key => visibleKeys.includes(key));
    if (seen.length > 0) onSeen(seen);
  });

  return (
    <FlatList
      ref={list}
      inverted
      aria-label={t('Messages')}
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={20}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: nearEnd }}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={onViewable}
      onLayout={keepInPlace}
      onContentSizeChange={keepInPlace}
      onScrollToIndexFailed={approach}
      onScrollBeginDrag={() => (held.current = null)}
      onScroll={({ nativeEvent }) => onAtEnd(nativeEvent.contentOffset.y <= nearEnd)}
      onEndReached={onNearTop}
      ListFooterComponent={top}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 12 }}
    />
  );
}
