import { useEffect, useRef, useState } from 'react';
import { JPEG } from '../../../../rules/files.js';
import { t } from '../../utils/i18n';
import { CameraScreen } from './CameraScreen';

// More than any webcam has, so each gives its best. Unasked, a browser gives 640 by 480, and
// expo-camera has no way to ask.
const BEST_SIZE = { width: { ideal: 8192 }, height: { ideal: 6144 } };

const VIEWFINDER = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

// On a phone or tablet the camera app has the focus, the flash and the full resolution.
export const prefersCameraApp = () => matchMedia('(pointer: coarse)').matches;

const openCamera = async facingMode =>
  navigator.mediaDevices.getUserMedia({ video: { ...BEST_SIZE, facingMode } });

const closeCamera = stream => stream?.getTracks().forEach(track => track.stop());

export function CameraCapture({ onPhoto, onClose, onUnavailable }) {
  const video = useRef(null);
  const [stream, setStream] = useState(null);
  const [stage, setStage] = useState('starting');
  const [facing, setFacing] = useState('environment');

  useEffect(() => {
    const opened = openCamera(facing).catch(() => setStage('unavailable'));
    opened.then(setStream);
    return () => void opened.then(closeCamera);
  }, [facing]);

  useEffect(() => {
    if (stream) video.current.srcObject = stream;
  }, [stream]);

  useEffect(() => {
    if (stage === 'unavailable') onUnavailable();
  }, [stage, onUnavailable]);

  function takePhoto() {
    setStage('taking');
    const { videoWidth: width, videoHeight: height } = video.current;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d').drawImage(video.current, 0, 0);
    canvas.toBlob(blob => onPhoto({ uri: URL.createObjectURL(blob) }), JPEG, 0.9);
  }

  function flip() {
    setStage('starting');
    setFacing(facing === 'user' ? 'environment' : 'user');
  }

  return (
    <CameraScreen stage={stage} onFlip={flip} onTake={takePhoto} onClose={onClose}>
      <video
        ref={video}
        aria-label={t('Viewfinder')}
        autoPlay
        playsInline
        muted
        style={VIEWFINDER}
        onPlaying={() => setStage('ready')}
      />
    </CameraScreen>
  );
}
