import { act, renderHook } from '@testing-library/react-native';
import { noteOwnChange } from '../../utils/ownChanges';
import { PAUSE_MS } from './hold';
import { useHeldList } from './useHeldList';

const MOUSE = { nativeEvent: { pointerType: 'mouse' } };

beforeEach(() => jest.useFakeTimers());

// A list is written as words. A word's first letter is its id, and brackets mark one that is gone.
function show(words, options) {
  const itemsOf = text => text.split(' ').map(word => ({ id: word[0], word }));
  const { result, rerender } = renderHook(
    ({ text, scope }) => useHeldList(itemsOf(text), { ...options, scope }),
    { initialProps: { text: words } },
  );
  const wordOf = ({ item, isGone }) => (isGone ? `(${item.word})` : item.word);
  return {
    hold: result.current.hold,
    becomes: (text, scope) => rerender({ text, scope }),
    shown: () => result.current.rows.map(wordOf).join(' '),
  };
}

test('a list that nobody is working in follows its data', () => {
  const list = show('a b c');
  list.becomes('d c a');
  expect(list.shown()).toBe('d c a');
});

test.each([
  ['pauses', () => jest.advanceTimersByTime(PAUSE_MS)],
  ['leaves', hold => hold.props.onPointerLeave()],
  ['makes a change', noteOwnChange],
])('rows keep their places, with live contents, until the person %s', (_name, end) => {
  const list = show('a b c');
  list.hold.props.onPointerMove(MOUSE);
  list.becomes('d c2 a');
  expect(list.shown()).toBe('a (b) c2');
  act(() => void end(list.hold));
  expect(list.shown()).toBe('d c2 a');
});

test('a lifted finger still holds the list, and a drag holds it however long it takes', () => {
  const list = show('a b');
  list.hold.props.onTouchStart();
  list.hold.props.onPointerLeave();
  list.becomes('b a');
  expect(list.shown()).toBe('a b');
  list.hold.setDragging(true);
  act(() => jest.advanceTimersByTime(3 * PAUSE_MS));
  expect(list.shown()).toBe('a b');
  act(() => list.hold.setDragging(false));
  expect(list.shown()).toBe('b a');
});

test('a further page shows at once, and another search starts afresh', () => {
  const list = show('a b', { growsAtEnd: true });
  list.hold.props.onKeyDownCapture();
  list.becomes('c b a d');
  expect(list.shown()).toBe('a b c d');
  list.becomes('d a', 'search');
  expect(list.shown()).toBe('d a');
});
