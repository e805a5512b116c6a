import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { t } from '../../utils/i18n';

const LOOK_EVERY_MS = 100;
// Padding at a row's edge, which need not be on screen.
const EDGE = 12;

const scroller = {
  flex: '1 1 0',
  minHeight: 0,
  display: 'flex',
  flexDirection: 'column-reverse',
  overflowY: 'auto',
  outlineOffset: -2,
};

const placeOf = (box, key) => box.querySelector(`[data-row="${key}"]`)?.getBoundingClientRect();

// A row is seen once its top and its bottom have each been on screen, which suits a tall one too.
function useSeenRows(box, watchedKeys, onSeen) {
  const edges = useRef(new Set());
  const watched = watchedKeys.join();
  const report = useRef(onSeen);
  useEffect(() => {
    report.current = onSeen;
  });

  useEffect(() => {
    if (!watched) return;
    function isSeen(key) {
      const [view, row] = [box.current.getBoundingClientRect(), placeOf(box.current, key)];
      if (!row || view.height === 0) return false;
      for (const [edge, y] of Object.entries({ top: row.top + EDGE, bottom: row.bottom - EDGE })) {
        if (view.top <= y && y <= view.bottom) edges.current.add(key + edge);
      }
      return edges.current.has(`${key}top`) && edges.current.has(`${key}bottom`);
    }
    const look = () => box.current && report.current(watched.split(',').filter(isSeen));
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [box, watched]);
}

// An inverted FlatList would turn the arrow keys, text selection and reading order upside down.
// A reversed column starts at its bottom, where `scrollTop` is 0, and keeps all three.
export function BottomUpList(props) {
  const { ref, rows, renderRow, top, nearEnd, watchedKeys, onSeen, onAtEnd, onNearTop } = props;
  const box = useRef(null);
  const held = useRef(null);
  const atEnd = useRef(true);
  useSeenRows(box, watchedKeys, onSeen);

  function keepInPlace() {
    const row = held.current && box.current && placeOf(box.current, held.current.key);
    if (!row) return;
    box.current.scrollBy(0, row.top - box.current.getBoundingClientRect().top);
    held.current.scrollTop = box.current.scrollTop;
  }

  useImperativeHandle(ref, () => ({
    toEnd() {
      held.current = null;
      box.current.scrollTo(0, 0);
    },
    showRow(key) {
      held.current = { key };
      keepInPlace();
    },
  }));

  useEffect(() => {
    const resizes = new ResizeObserver(keepInPlace);
    resizes.observe(box.current);
    return () => resizes.disconnect();
  }, []);

  // Scroll anchoring would leave a new row below the fold, so a list at its end is scrolled to it.
  const newestKey = rows[0]?.key;
  useLayoutEffect(() => {
    held.current = null;
    if (atEnd.current) box.current.scrollTo(0, 0);
  }, [newestKey]);

  function onScroll() {
    const { scrollTop, scrollHeight, clientHeight } = box.current;
    if (held.current?.scrollTop !== scrollTop) held.current = null;
    atEnd.current = -scrollTop <= nearEnd;
    onAtEnd(atEnd.current);
    if (scrollHeight + scrollTop < 2 * clientHeight) onNearTop();
  }

  return (
    <div
      ref={box}
      role="log"
      aria-label={t('Messages')}
      tabIndex={0}
      style={scroller}
      onScroll={onScroll}>
      <View className="px-4 py-3">
        {top}
        {[...rows].reverse().map(row => (
          <View key={row.key} dataSet={{ row: row.key }}>
            {renderRow(row)}
          </View>
        ))}
      </View>
    </div>
  );
}
