import { useEffect, useRef, useState } from 'react';
import { Image, View } from 'react-native';
import { fitInside, MAX_SCALE, applyGesture, gestureBetween, INITIAL_VIEW } from '../../utils/zoom';
import { IconButton, Text } from '../common';

const touchesOf = ({ nativeEvent }) =>
  Array.from(nativeEvent.touches, ({ pageX, pageY }) => ({ x: pageX, y: pageY }));

// Pinch and drag, with buttons for one hand, a mouse or a keyboard.
export function ZoomableImage({ uri, label }) {
  const [frame, setFrame] = useState(null);
  const [size, setSize] = useState(null);
  const [view, setView] = useState(INITIAL_VIEW);
  const touches = useRef([]);
  const picture = frame && size && fitInside(frame, size);

  useEffect(() => {
    Image.getSize(uri, (width, height) => setSize({ width, height }));
  }, [uri]);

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
      <View className="flex-row items-center justify-center gap-4 p-2">
        <IconButton
          icon="zoom-out"
          label="Zoom out"
          variant="secondary"
          disabled={view.scale === 1}
          onPress={() => move({ factor: 1 / 2 })}
        />
        <Text variant="label" className="min-w-14 text-center">
          {Math.round(view.scale * 100)}%
        </Text>
        <IconButton
          icon="zoom-in"
          label="Zoom in"
          variant="secondary"
          disabled={view.scale === MAX_SCALE}
          onPress={() => move({ factor: 2 })}
        />
      </View>
    </>
  );
}
