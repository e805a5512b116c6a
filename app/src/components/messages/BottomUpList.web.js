import { Fragment, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

const scroller = {
  flex: '1 1 0',
  minHeight: 0,
  display: 'flex',
  flexDirection: 'column-reverse',
  overflowY: 'auto',
  outlineOffset: -2,
};

// An inverted FlatList would turn the arrow keys, text selection and reading order upside down.
// A reversed column starts at its bottom, where `scrollTop` is 0, and keeps all three.
export function BottomUpList({ ref, rows, renderRow, top, nearEnd, onAtEnd, onNearTop }) {
  const box = useRef(null);
  useImperativeHandle(ref, () => ({ toEnd: () => box.current.scrollTo(0, 0) }));

  // Scroll anchoring would leave a new row below the fold, so a list at its end is scrolled to it.
  const atEnd = useRef(true);
  const newestKey = rows[0]?.key;
  useLayoutEffect(() => {
    if (atEnd.current) box.current.scrollTo(0, 0);
  }, [newestKey]);

  function onScroll() {
    const { scrollTop, scrollHeight, clientHeight } = box.current;
    atEnd.current = -scrollTop <= nearEnd;
    onAtEnd(atEnd.current);
    if (scrollHeight + scrollTop < 2 * clientHeight) onNearTop();
  }

  return (
    <div
      ref={box}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      style={scroller}
      onScroll={onScroll}>
      <View className="px-4 py-3">
        {top}
        {[...rows].reverse().map(row => (
          <Fragment key={row.key}>{renderRow(row)}</Fragment>
        ))}
      </View>
    </div>
  );
}
