import { useImperativeHandle, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';

// Leaves room for the hint or error under the field.
const BELOW_FIELD = 32;

// A ScrollView that brings the field being typed in back into view when the keyboard shrinks it.
// iOS does not do that for a field of several lines.
export function FormScroll({ ref, ...props }) {
  const scroller = useRef(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroller.current);

  function revealField({ nativeEvent: { layout } }) {
    const reveal = (_left, top, _width, height) => {
      const y = Math.min(top, top + height + BELOW_FIELD - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    };
    const content = scroller.current.getInnerViewRef();
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, reveal);
  }

  return (
    <ScrollView
      ref={scroller}
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
