import { useEffect, useRef } from 'react';

function usePlayer(stream) {
  const player = useRef(null);
  useEffect(() => {
    player.current.srcObject = stream;
  }, [stream]);
  return player;
}

export function StreamView({ stream, label, mirror, inset }) {
  const style = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: inset ? 'cover' : 'contain',
    transform: mirror ? 'scaleX(-1)' : undefined,
  };
  return (
    <video ref={usePlayer(stream)} aria-label={label} autoPlay playsInline muted style={style} />
  );
}

export function StreamSound({ stream }) {
  return <audio ref={usePlayer(stream)} aria-hidden autoPlay />;
}
