import { useMemo } from 'react';
import { View } from 'react-native';
import { encode } from 'uqr';

const MAX_WIDTH = 240;
// Scanners need this many empty modules around the code.
const QUIET_ZONE = 4;

const darkRunsOf = row => [...row.map(Number).join('').matchAll(/1+/g)];

// Black on white in the dark look too, since not every scanner reads the reverse.
export function QrCode({ text, label }) {
  const { data, size } = useMemo(() => encode(text, { border: QUIET_ZONE }), [text]);
  const unit = Math.floor(MAX_WIDTH / size);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center bg-white"
      style={{ width: size * unit, height: size * unit }}>
      {data.flatMap((row, y) =>
        darkRunsOf(row).map(({ 0: run, index: x }) => (
          <View
            key={`${x} ${y}`}
            className="absolute bg-black"
            style={{ left: x * unit, top: y * unit, width: run.length * unit, height: unit }}
          />
        )),
      )}
    </View>
  );
}
