import { useRef, useState } from 'react';
import { Image, View } from 'react-native';
import { fitInside, applyGesture, gestureBetween, INITIAL_VIEW } from '../../utils/zoom';
import { ZoomControls } from './ZoomControls';

const touchesOf = ({ nativeEvent }) =>
  Array.from(nativeEvent.touches, ({ pageX, pageY }) => ({ x: pageX, y: pageY }));

// Pinch and drag, with buttons for one hand, a mouse or a keyboard.
export function ZoomableImage({ uri, label, size }) {
  const [frame, setFrame] = useState(null);
  const [view, setView] = useState(INITIAL_VIEW);
  const touches = useRef([]);
  const picture = frame && fitInside(frame, size);

  const move = gesture =>
    picture && setView(before => applyGesture(before, gesture, frame, picture));

  function follow(event) {
    const now = touchesOf(event);
    move(gestureBetween(touches.current, now));
    touches.current = now;
  }

  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={event => void (touches.current = touchesOf(event))}
        onResponderMove={follow}
        className="flex-1 items-center justify-center overflow-hidden bg-black web:touch-none web:select-none">
        {picture ? (
          <Image
            source={{ uri }}
            resizeMethod="none"
            style={{ ...picture, transform, backgroundColor: 'white' }}
          />
        ) : null}
      </View>
      <ZoomControls scale={view.scale} onZoom={factor => move({ factor })} />
    </>
  );
}
