import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

// The screen's gap below the space is moved inside it, so that an empty space takes no room.
const GAPS = { usual: ['-mb-4', 'gap-4'], dense: ['-mb-3', 'gap-3'] };

// Holds the notices above a list. It keeps its height while someone is at work in that list, so a
// notice that comes or goes cannot move the rows.
export function HeldSpace({ hold, isDense, children }) {
  const [outer, inner] = isDense ? GAPS.dense : GAPS.usual;
  const contentHeight = useRef(null);
  const [heldHeight, setHeldHeight] = useState(null);
  useEffect(
    () => hold.onWork(isAtWork => setHeldHeight(isAtWork ? contentHeight.current : null)),
    [hold],
  );
  return (
    <View
      testID="held-space"
      className={outer}
      style={heldHeight === null ? {} : { height: heldHeight, overflow: 'hidden' }}
      // In a browser, this attribute tells the row guard that the rows may have moved.
      dataSet={{ place: heldHeight }}
      onTouchStart={hold.release}>
      <View
        className={inner}
        onLayout={({ nativeEvent }) => void (contentHeight.current = nativeEvent.layout.height)}>
        {children}
        <View />
      </View>
    </View>
  );
}
