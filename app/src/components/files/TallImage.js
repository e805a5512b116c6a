import { useState } from 'react';
import { Image, ScrollView, useWindowDimensions } from 'react-native';
import { ZoomControls } from './ZoomControls';

const MAX_READING_WIDTH = 540;

// Fitted whole, a long screenshot would be a thread. It opens as wide as a phone, and scrolls.
export function TallImage({ uri, label, size }) {
  const [scale, setScale] = useState(1);
  const width = Math.min(useWindowDimensions().width, MAX_READING_WIDTH) * scale;
  const height = (width * size.height) / size.width;
  return (
    <>
      <ScrollView tabIndex={0} className="flex-1 bg-black">
        <ScrollView horizontal tabIndex={0} contentContainerClassName="grow justify-center">
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMethod="none"
            style={{ width, height, backgroundColor: 'white' }}
          />
        </ScrollView>
      </ScrollView>
      <ZoomControls scale={scale} onZoom={factor => setScale(scale * factor)} />
    </>
  );
}
